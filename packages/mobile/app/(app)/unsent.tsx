import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedWriteCard } from '../../components/outbox/QueuedWriteCard';
import { EmptyState, Screen, VirtualList } from '../../components/ui';
import { useOutbox } from '../../store/outbox';

export default function UnsentScreen(): ReactElement {
  const { t } = useTranslation('system', { keyPrefix: 'unsent' });
  const { writes } = useOutbox();
  return (
    <Screen title={t('title')} fill>
      {writes.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          tone="good"
          title={t('none')}
          message={t('noneHint')}
        />
      ) : (
        <VirtualList
          look="cards"
          items={writes}
          keyOf={({ id }) => id}
          renderItem={(write) => <QueuedWriteCard write={write} />}
        />
      )}
    </Screen>
  );
}
