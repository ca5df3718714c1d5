import type { PairingConflict, PairingNight, PairingSession } from '@hanekumi/shared';
import { useOutbox, type WriteSubject } from '../../store/outbox';
import { i18n } from '../i18n';
import { discardWrite, queueWrite } from '../outbox/outbox';
import type { LoadedSession } from './localSessions';
import { createNextRevisions } from './revisionClock';
import { cacheSavedSession } from './sessionCache';
import { removeSessionDraft, storeSessionDraft } from './sessionDrafts';

const getOutboxKey = (sessionId: string): string => `pairing:${sessionId}`;

function createWriteSubject(sessionId: string, { event }: PairingSession): WriteSubject {
  return {
    key: getOutboxKey(sessionId),
    label: event ? i18n.t('pairings:titleFor', { title: event.title }) : i18n.t('pairings:title'),
    href: `/pairings/${sessionId}`,
  };
}

function queueSave(sessionId: string, session: PairingSession): Promise<void> {
  const request = { params: { sessionId }, body: session };
  return queueWrite('savePairingSession', request, createWriteSubject(sessionId, session));
}

/** Moves an unsaved session from the drafts to the outbox. */
export async function saveSession({ id, session }: LoadedSession): Promise<void> {
  await queueSave(id, session);
  await removeSessionDraft({ id, session });
}

/**
 * Stores `night` as the successor of `base`. If another organiser has edited the session since
 * `base` was loaded, the server responds with a conflict.
 */
export async function updateSession(
  base: LoadedSession,
  night: PairingNight,
): Promise<PairingSession> {
  const { event, createdAt, revisions } = base.session;
  const session = { ...night, event, createdAt, revisions: createNextRevisions(revisions) };
  if (base.syncState === 'unsaved') await storeSessionDraft({ id: base.id, session });
  else await queueSave(base.id, session);
  return session;
}

export function deleteSession({ id, session, syncState }: LoadedSession): Promise<void> {
  if (syncState === 'unsaved') return removeSessionDraft({ id, session });
  const request = { params: { sessionId: id } };
  return queueWrite('deletePairingSession', request, createWriteSubject(id, session));
}

/** Resends the local version, marked as made with knowledge of the server's event and version. */
export function keepLocalVersion(
  { id, session }: LoadedSession,
  { event, saved }: PairingConflict,
): Promise<void> {
  const revisions = createNextRevisions(session.revisions, saved?.session.revisions ?? []);
  return queueSave(id, { ...session, event, revisions });
}

export async function discardLocalVersion(
  { id }: LoadedSession,
  { saved }: PairingConflict,
): Promise<void> {
  if (saved) await cacheSavedSession(saved);
  const writes = useOutbox.getState().writes.filter(({ key }) => key === getOutboxKey(id));
  await Promise.all(writes.map((write) => discardWrite(write.id)));
}
