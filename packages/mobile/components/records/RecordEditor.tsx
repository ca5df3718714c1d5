import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../services/goBack';
import { Button, IconButton, Screen } from '../ui';

interface RecordEditorProps {
  title: string;
  subtitle?: string;
  saving: boolean;
  onSave: () => unknown;
  /** Resolves to whether the record is gone. A new record has none. */
  onDelete?: () => Promise<boolean>;
  children: ReactNode;
}

export function RecordEditor({
  saving,
  onSave,
  onDelete,
  ...screen
}: RecordEditorProps): ReactElement {
  const { t } = useTranslation();
  const remove = async (): Promise<void> => {
    if (await onDelete?.()) goBack();
  };
  return (
    <Screen
      {...screen}
      actions={
        onDelete && <IconButton icon="trash-can-outline" label={t('delete')} onPress={remove} />
      }
      footer={<Button label={t('save')} busy={saving} onPress={onSave} />}
    />
  );
}
