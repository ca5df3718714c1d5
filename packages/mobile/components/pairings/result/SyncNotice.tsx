import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerSessionId } from '../../../hooks/pairings/useEventSessionId';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { Notice } from '../../ui';

/** Two organisers can each create a session for one event. Members see the one saved last. */
function SupersededNotice(props: { sessionId: string; eventId: string }): ReactElement | null {
  const { t } = useTranslation('pairings');
  const currentId = useServerSessionId(props.eventId);
  if (!currentId || currentId === props.sessionId) return null;
  return (
    <Notice
      tone="caution"
      message={t('superseded.message')}
      action={{ label: t('superseded.open'), onPress: () => router.push(`/pairings/${currentId}`) }}
    />
  );
}

/** Explains why members do not see this version of the session, if they do not. */
export function SyncNotice({ loaded }: { loaded: LoadedSession }): ReactElement | null {
  const { t } = useTranslation(['pairings', 'errors', 'system']);
  const { id, session, syncState, error } = loaded;
  if (syncState === 'conflict') {
    return (
      <Notice
        tone="danger"
        message={t('conflict.notice')}
        action={{
          label: t('conflict.title'),
          onPress: () => router.push(`/pairings/${id}/conflict`),
        }}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        message={t(`errors:${error.code}`)}
        action={{ label: t('system:unsent.review'), onPress: () => router.push('/unsent') }}
      />
    );
  }
  return session.event && <SupersededNotice sessionId={id} eventId={session.event.id} />;
}
