import { MAX_MESSAGE_LENGTH, messageBodySchema } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../services/errorText';
import { queueWrite } from '../../services/outbox/outbox';
import { useIsOffline } from '../../store/connection';
import { clearDraft, readDraft, saveDraft } from '../../store/drafts';
import { IconButton, Row, Text } from '../ui';
import { GrowingInput } from './GrowingInput';

const COUNTER_FROM = MAX_MESSAGE_LENGTH - 100;

export function ChatComposer({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const offline = useIsOffline();
  const draft = `chat:${groupId}`;
  const [text, setText] = useState(() => readDraft<string>(draft) ?? '');
  const body = messageBodySchema.safeParse(text).data;
  const length = [...text.trim()].length;

  function change(next: string): void {
    setText(next);
    if (next) saveDraft(draft, next);
    else clearDraft(draft);
  }

  // The outbox resends under the same id, so a signal lost on the way neither loses nor doubles it.
  async function send(): Promise<void> {
    if (!body) return;
    const messageId = randomUUID();
    change('');
    try {
      await queueWrite(
        'sendMessage',
        { params: { groupId, messageId }, body: { body } },
        { key: `message:${messageId}`, label: body },
      );
    } catch (error) {
      setText(body);
      toastError(error);
    }
  }

  return (
    <>
      {length >= COUNTER_FROM && (
        <Text variant="caption" tone={body ? 'secondary' : 'danger'} align="right" digits>
          {t(body ? 'length' : 'tooLong', { length, max: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end">
        <GrowingInput
          label={t('message')}
          placeholder={t(offline ? 'needsNetwork' : 'message')}
          editable={!offline}
          value={text}
          onChange={change}
        />
        <IconButton
          icon="send"
          label={t('send')}
          variant="filled"
          tone="brand"
          disabled={offline || !body}
          onPress={send}
        />
      </Row>
    </>
  );
}
