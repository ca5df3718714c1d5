import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../ui';
import { NoRecords } from './NoRecords';

/** The screen for an address that names no record. */
export function RecordGone({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('records');
  return (
    <Screen title={title}>
      <NoRecords icon="file-search-outline" title={t('gone')} message={t('goneHint')} />
    </Screen>
  );
}
