import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../ui';

/** `onOpen` says whether the text was one of the app's links. */
export function PastedLinkField({ onOpen }: { onOpen: (text: string) => boolean }): ReactElement {
  const { t } = useTranslation('invites');
  const [text, setText] = useState('');
  const [refusedText, setRefusedText] = useState<string>();
  function open(): void {
    if (!onOpen(text)) setRefusedText(text);
  }
  return (
    <TextField
      label={t('scan.paste')}
      value={text}
      onChange={setText}
      error={text === refusedText ? t('scan.foreignLink') : undefined}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={open}
      trailing={
        <IconButton icon="arrow-right" tone="brand" label={t('scan.open')} onPress={open} />
      }
    />
  );
}
