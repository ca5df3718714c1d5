import { getPlayerName, placeInRound, type PairingSession } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventSessionId } from '../../hooks/pairings/useEventSessionId';
import { usePairingSession } from '../../hooks/pairings/usePairingSession';
import type { LoadedSession } from '../../services/pairings/localSessions';
import { formatAssignment, formatPair } from '../../services/pairings/planText';
import { useAccount } from '../../store/session';
import { QueryView } from '../data/QueryView';
import { Card, Icon, Row, Stack, Text } from '../ui';
import { OtherSessionNotice } from './OtherSessionNotice';

function CurrentAssignment({ session }: { session: PairingSession }): ReactElement {
  const { t } = useTranslation('pairings');
  const { id: userId } = useAccount();
  const { playedRounds: roundIndex, rounds, participants } = session;
  if (roundIndex === rounds) return <Text variant="subheading">{t('allPlayed')}</Text>;
  if (!participants.some(({ id }) => id === userId)) {
    return <Text variant="subheading">{t('roundOf', { round: roundIndex + 1, rounds })}</Text>;
  }

  const assignment = placeInRound(session, roundIndex, userId);
  return (
    <>
      <Text variant="heading" aria-live="polite">
        {formatAssignment(session, roundIndex, userId)}
      </Text>
      {assignment.kind === 'court' && (
        <Text>
          {t('mine.against', {
            opponents: formatPair(assignment.opponents.map((id) => getPlayerName(session, id))),
          })}
        </Text>
      )}
      {roundIndex + 1 < rounds && (
        <Text variant="small" tone="secondary">
          {formatAssignment(session, roundIndex + 1, userId)}
        </Text>
      )}
    </>
  );
}

function SessionCard({ loaded }: { loaded: LoadedSession }): ReactElement {
  const { t } = useTranslation('pairings');
  const { id, session, syncState } = loaded;
  return (
    <Card tone="brand" testID="event-pairings" onPress={() => router.push(`/pairings/${id}`)}>
      <Row>
        <Stack gap="xs" grow>
          <Text variant="label" tone="brand">
            {syncState === 'synced' ? t('title') : `${t('title')} · ${t(`syncState.${syncState}`)}`}
          </Text>
          <CurrentAssignment session={session} />
        </Stack>
        <Icon name="chevron-right" tone="brand" />
      </Row>
    </Card>
  );
}

function SessionSummary(props: { sessionId: string; eventId: string }): ReactElement {
  return (
    <QueryView query={usePairingSession(props.sessionId)} compact>
      {(loaded) => (
        <>
          <SessionCard loaded={loaded} />
          <OtherSessionNotice loaded={loaded} eventId={props.eventId} />
        </>
      )}
    </QueryView>
  );
}

/** The user's court in the current and the next round. Renders nothing until pairings exist. */
export function EventPairingsCard({ eventId }: { eventId: string }): ReactElement | null {
  const sessionId = useEventSessionId(eventId);
  return sessionId ? <SessionSummary sessionId={sessionId} eventId={eventId} /> : null;
}
