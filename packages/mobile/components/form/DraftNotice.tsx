import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftControls } from '../../hooks/useSchemaForm';
import { Notice } from '../ui';

export function DraftNotice({ form }: { form: DraftControls }): ReactElement | null {
  const { t } = useTranslation(['system', 'common']);
  if (!form.draftRestored) return null;
  return (
    <Notice
      icon="history"
      message={t('draftRestored')}
      action={{ label: t('common:discard'), onPress: form.discardDraft }}
    />
  );
}
