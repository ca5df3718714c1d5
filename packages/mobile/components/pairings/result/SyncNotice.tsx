import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadedSession } from '../../../services/pairings/localSessions';
import { Notice } from '../../ui';
import { OtherSessionNotice } from '../OtherSessionNotice';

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
  return session.event && <OtherSessionNotice loaded={loaded} eventId={session.event.id} />;
}
