import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../services/errorText';
import { announceSyncMoment } from '../../services/syncMoments';
import { useReplica } from '../../store/records';
import { ErrorState } from '../ui';

/** Warns that lists and totals are partial, because this device's first pull has failed. */
export function PullFailure(): ReactElement | null {
  const { t } = useTranslation('records');
  const { complete, pullError } = useReplica();
  if (complete || !pullError) return null;
  return (
    <ErrorState
      compact
      title={t('incomplete')}
      message={errorText(pullError)}
      onRetry={announceSyncMoment}
    />
  );
}
