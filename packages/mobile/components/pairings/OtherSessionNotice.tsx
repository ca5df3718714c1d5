import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventPairings } from '../../hooks/pairings/useEventSessionId';
import type { LoadedSession } from '../../services/pairings/localSessions';
import { Notice, Stack } from '../ui';

interface OtherSessionNoticeProps {
  loaded: LoadedSession;
  eventId: string;
  /** Adds a margin, and opens the active session in the wall view. */
  isOnWall?: boolean;
}

/** Warns that members see another session of the event, or that one awaits an admin's choice. */
export function OtherSessionNotice(props: OtherSessionNoticeProps): ReactElement | null {
  const { t } = useTranslation('pairings', { keyPrefix: 'otherSession' });
  const { id, canEdit, syncState } = props.loaded;
  const { sessionId: activeId, pendingIds } = useEventPairings(props.eventId);
  const isActive = id === activeId;
  const candidateId = isActive ? pendingIds[0] : id;
  if (!activeId || !candidateId) return null;

  const canChoose = canEdit && syncState !== 'unsaved';
  const openActiveSession = (): void =>
    props.isOnWall
      ? router.replace(`/pairings/${activeId}/wall`)
      : router.push(`/pairings/${activeId}`);
  return (
    <Stack padding={props.isOnWall ? 'lg' : 'none'}>
      <Notice
        tone="caution"
        message={t(isActive ? 'pendingNotice' : 'inactiveNotice')}
        action={
          canChoose
            ? { label: t('choose'), onPress: () => router.push(`/pairings/${candidateId}/choose`) }
            : { label: t('open'), onPress: openActiveSession }
        }
      />
    </Stack>
  );
}
