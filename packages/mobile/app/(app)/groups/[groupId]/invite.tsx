import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../../components/data/QueryView';
import { InviteDesk } from '../../../../components/invites/InviteDesk';
import { Screen, Skeleton } from '../../../../components/ui';
import { LINK_CARD_HEIGHT } from '../../../../components/people/LinkCard';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useOfflineToast } from '../../../../hooks/useOfflineToast';

/** The admin watches the places go as people scan. */
const POLL_MS = 3000;

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation('invites');
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const groupName = useApiQuery('getGroup', { params: { groupId } }).data?.name ?? '';
  const query = useApiQuery(
    'listOpenInvites',
    { params: { groupId } },
    { refetchInterval: POLL_MS },
  );
  useOfflineToast();
  return (
    <Screen title={t('title')} subtitle={groupName} width="narrow">
      <QueryView query={query} skeleton={<Skeleton height={LINK_CARD_HEIGHT} />}>
        {(open) => <InviteDesk groupId={groupId} groupName={groupName} open={open} />}
      </QueryView>
    </Screen>
  );
}
