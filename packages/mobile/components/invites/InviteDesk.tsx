import type { Invite } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormat } from '../../hooks/useFormat';
import { useShownInvite } from '../../hooks/invites/useShownInvite';
import { errorText } from '../../services/errorText';
import { LINK_CARD_HEIGHT, LinkCard } from '../people/LinkCard';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  ErrorState,
  List,
  ListRow,
  Section,
  Sheet,
  Skeleton,
  Tag,
} from '../ui';
import { PlacesForm } from './PlacesForm';

interface InviteDeskProps {
  groupId: string;
  groupName: string;
  open: Invite[];
}

export function InviteDesk({ groupId, groupName, open }: InviteDeskProps): ReactElement {
  const { t } = useTranslation('invites');
  const format = useFormat();
  const shown = useShownInvite(groupId, open);
  const [askingPlaces, setAskingPlaces] = useState(false);
  const revocation = useApiMutation('revokeInvite', { refresh: ['listOpenInvites'] });

  const placesText = ({ places, placesLeft }: Invite): string =>
    places === 1 ? t('forOne') : t('placesLeft', { places, placesLeft });
  const expiryText = ({ expiresAt }: Invite): string =>
    t('validUntil', { time: format.dayTime(expiresAt) });

  async function revoke(inviteId: string): Promise<void> {
    const sure = await confirm({
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      destructive: true,
    });
    if (sure) revocation.mutate({ params: { groupId, inviteId } });
  }

  function renderShown(): ReactElement {
    const { invite, spent, creating, error } = shown;
    const skeleton = <Skeleton height={LINK_CARD_HEIGHT} />;
    if (creating) return skeleton;
    if (invite) {
      return (
        <LinkCard
          url={invite.url}
          title={placesText(invite)}
          caption={expiryText(invite)}
          greeting={t('greeting', { groupName })}
          onHandedOut={shown.noteHandedOut}
        />
      );
    }
    if (spent) {
      return (
        <Card style={{ minHeight: LINK_CARD_HEIGHT }}>
          <EmptyState
            icon="qrcode-remove"
            tone="neutral"
            title={t('expired')}
            message={t('spentHint')}
            action={{ label: t('fresh'), icon: 'refresh', onPress: () => shown.create(1) }}
          />
        </Card>
      );
    }
    return error ? (
      <ErrorState message={errorText(error)} onRetry={() => shown.create(1)} />
    ) : (
      skeleton
    );
  }

  return (
    <>
      {renderShown()}
      <List>
        <ListRow
          icon="account-plus-outline"
          title={t('nextPerson')}
          subtitle={t('nextPersonHint')}
          disabled={shown.creating}
          onPress={() => shown.create(1)}
        />
        <ListRow
          icon="account-group-outline"
          title={t('several')}
          subtitle={t('severalHint')}
          onPress={() => setAskingPlaces(true)}
        />
        <ListRow
          icon="account-heart-outline"
          title={t('fromFriends')}
          onPress={() => router.push(`/groups/${groupId}/add-friends`)}
        />
      </List>
      {open.length > 0 && (
        <Section title={t('open')}>
          <List>
            {open.map((invite) => (
              <ListRow
                key={invite.id}
                title={placesText(invite)}
                subtitle={expiryText(invite)}
                badges={invite.id === shown.invite?.id && <Tag label={t('shown')} tone="brand" />}
                onPress={() => shown.show(invite)}
                actions={
                  <Button
                    compact
                    variant="dangerText"
                    label={t('revoke')}
                    onPress={() => revoke(invite.id)}
                  />
                }
              />
            ))}
          </List>
        </Section>
      )}
      <Sheet title={t('several')} open={askingPlaces} onClose={() => setAskingPlaces(false)}>
        <PlacesForm
          onSubmit={(places) => {
            setAskingPlaces(false);
            shown.create(places);
          }}
        />
      </Sheet>
    </>
  );
}
