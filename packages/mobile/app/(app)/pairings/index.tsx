import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { SessionRow } from '../../../components/pairings/SessionRow';
import { Button, EmptyState, Screen, Skeleton, VirtualList } from '../../../components/ui';
import { useSessionList } from '../../../hooks/pairings/useSessionList';

export default function PairingListScreen(): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'list' });
  const query = useSessionList();
  return (
    <Screen
      fill
      title={t('title')}
      footer={<Button icon="plus" label={t('new')} onPress={() => router.push('/pairings/new')} />}
    >
      <QueryView query={query} skeleton={<Skeleton padded />}>
        {(items) => (
          <VirtualList
            items={items}
            keyOf={({ id }) => id}
            renderItem={(item) => <SessionRow item={item} />}
            empty={
              <EmptyState icon="shuffle-variant" title={t('empty')} message={t('emptyHint')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
