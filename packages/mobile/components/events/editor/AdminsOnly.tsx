import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

export function AdminsOnly(): ReactElement {
  const { t } = useTranslation('eventEditor');
  return <EmptyState icon="lock-outline" tone="neutral" title={t('adminsOnly')} />;
}
