import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { SessionListItem } from '../../services/pairings/localSessions';
import { ListRow, Text } from '../ui';
import { SyncStateTag } from './SyncStateTag';

export function SessionRow({ item }: { item: SessionListItem }): ReactElement {
  const { t } = useTranslation('pairings');
  const format = useFormat();
  return (
    <ListRow
      title={format.dayTime(item.heldAt)}
      subtitle={[item.title, item.groupName].filter(Boolean).join(' · ')}
      trailing={<SyncStateTag syncState={item.syncState} />}
      chevron={false}
      onPress={() => router.push(`/pairings/${item.id}`)}
    >
      <Text variant="small" tone="secondary">
        {t('playerCount', { count: item.players })} · {t('courtCount', { count: item.courts })}
      </Text>
      {!item.isActive && (
        <Text variant="small" tone="caution">
          {t('otherSession.inactive')}
        </Text>
      )}
    </ListRow>
  );
}
