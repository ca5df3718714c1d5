import type { SavedPairing } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { cacheActiveSession } from '../../../services/pairings/sessionCache';
import { QueryView } from '../../data/QueryView';
import { Button, EmptyState, Notice, Row, Screen, toast } from '../../ui';
import { VersionComparison } from './VersionComparison';

interface SessionChoiceProps {
  eventId: string;
  active: SavedPairing;
  candidate: SavedPairing;
}

const openSession = (sessionId: string): void => router.dismissTo(`/pairings/${sessionId}`);

function SessionChoice({ eventId, active, candidate }: SessionChoiceProps): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'otherSession' });
  const activation = useApiMutation('activatePairingSession', {
    onSuccess: async (_, { params }) => {
      await cacheActiveSession(eventId, params.sessionId);
      toast.success(t('isActive'));
      openSession(params.sessionId);
    },
  });

  const renderButton = ({ id }: SavedPairing, label: string): ReactElement => (
    <Button
      grow
      variant={id === active.id ? 'outline' : 'filled'}
      label={label}
      disabled={activation.isPending}
      busy={activation.isPending && activation.variables.params.sessionId === id}
      onPress={() => activation.mutate({ params: { sessionId: id } })}
    />
  );

  return (
    <Screen
      title={t('choose')}
      footer={
        <Row align="stretch">
          {renderButton(active, t('keepActive'))}
          {renderButton(candidate, t('useCandidate'))}
        </Row>
      }
    >
      <Notice message={t('explanation')} />
      <VersionComparison
        first={{ ...active, title: t('activeTitle'), testID: 'active-version' }}
        second={{ ...candidate, title: t('candidateTitle'), testID: 'candidate-version' }}
      />
    </Screen>
  );
}

/** Compares the session `candidateId` with the active session of its event. */
export function SessionChooser({ candidateId }: { candidateId: string }): ReactElement {
  const { t } = useTranslation('pairings');
  const candidate = useApiQuery('getPairingSession', { params: { sessionId: candidateId } });
  const eventId = candidate.data?.session.event?.id ?? '';
  const eventPairings = useApiQuery(
    'findEventPairings',
    { params: { eventId } },
    { enabled: eventId !== '' },
  );
  const activeId = eventPairings.data?.sessionId ?? candidateId;
  const active = useApiQuery('getPairingSession', { params: { sessionId: activeId } });
  if (candidate.data?.canEdit && active.data && activeId !== candidateId) {
    return <SessionChoice eventId={eventId} active={active.data} candidate={candidate.data} />;
  }

  const queries = eventId === '' ? [candidate] : [eventPairings, active];
  const incompleteQuery = queries.find(({ data }) => data === undefined);
  return (
    <Screen title={t('otherSession.choose')}>
      {incompleteQuery ? (
        <QueryView<unknown> query={incompleteQuery}>{() => null}</QueryView>
      ) : (
        <EmptyState
          icon="check"
          tone="good"
          title={t('otherSession.noChoice')}
          action={{ label: t('open'), onPress: () => openSession(activeId) }}
        />
      )}
    </Screen>
  );
}
