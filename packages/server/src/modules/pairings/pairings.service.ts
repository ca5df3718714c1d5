import {
  ApiError,
  includesRevisions,
  MAX_PAIRING_SESSIONS_PER_USER,
  pairingHeadline,
  toPairedEvent,
  type PairedEvent,
  type PairingConflict,
  type PairingSession,
  type SavedPairing,
} from '@hanekumi/shared';
import { and, eq, isNull } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisoryLock';
import { now } from '../../db/columns';
import { runInTransaction, type Database } from '../../db/connection';
import { lockEvent } from '../events/events.service';
import { ensureActiveSession, getInitialStatus, setActiveSession } from './activeSession.service';
import { anonymizeDeletedMembers } from './anonymizeParticipants';
import { pairingSessions } from './pairings.tables';
import { getPairingSession } from './pairingViews.service';

interface Stored {
  saved: SavedPairing;
  eventId: string | null;
}

/** Makes other writes of the session wait, even before it has a row to lock. */
async function lockToEdit(tx: Database, id: string, userId: string): Promise<Stored | null> {
  await acquireAdvisoryLock(tx, `pairing:${id}`);
  const [row] = await tx
    .select({ eventId: pairingSessions.eventId })
    .from(pairingSessions)
    .where(eq(pairingSessions.id, id));
  if (!row) return null;
  const saved = await getPairingSession(tx, id, userId);
  if (!saved.canEdit) throw new ApiError('forbidden');
  return { saved, eventId: row.eventId };
}

async function lockGroupEvent(tx: Database, eventId: string, userId: string): Promise<PairedEvent> {
  const event = await lockEvent(tx, eventId, userId);
  if (!event.groupId || !event.canEdit) throw new ApiError('forbidden');
  return toPairedEvent(event);
}

export function savePairingSession(
  db: Database,
  id: string,
  userId: string,
  sent: PairingSession,
): Promise<SavedPairing> {
  return runInTransaction(db, async (tx) => {
    const stored = await lockToEdit(tx, id, userId);
    const saved = stored?.saved ?? null;
    if (saved && includesRevisions(saved.session.revisions, sent.revisions)) return saved;

    // A session stays with the event that it was first saved for.
    const eventId = stored ? stored.eventId : (sent.event?.id ?? null);
    const event = eventId ? await lockGroupEvent(tx, eventId, userId) : null;
    const eventChanged = event && event.updatedAt !== sent.event?.updatedAt;
    const missedAnEdit = saved && !includesRevisions(sent.revisions, saved.session.revisions);
    if (eventChanged || missedAnEdit) {
      throw new ApiError('conflict', { details: { event, saved } satisfies PairingConflict });
    }

    if (!stored) await requireRoom(tx, userId);
    const status = !stored && eventId ? await getInitialStatus(tx, eventId) : undefined;
    const session = await anonymizeDeletedMembers(tx, id, { ...sent, event });
    const { groupName: _, ...headline } = pairingHeadline(session);
    const memberIds = session.participants.flatMap((player) => (player.guest ? [] : player.id));
    const columns = { session, ...headline, memberIds, savedAt: now, savedById: userId };
    await tx
      .insert(pairingSessions)
      .values({ id, ownerId: userId, eventId, status, ...columns })
      .onConflictDoUpdate({ target: pairingSessions.id, set: columns });
    return getPairingSession(tx, id, userId);
  });
}

async function requireRoom(tx: Database, userId: string): Promise<void> {
  const owned = await tx.$count(pairingSessions, eq(pairingSessions.ownerId, userId));
  if (owned >= MAX_PAIRING_SESSIONS_PER_USER) throw new ApiError('too_many_pairings');
}

export async function activatePairingSession(
  db: Database,
  id: string,
  userId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    const stored = await lockToEdit(tx, id, userId);
    if (!stored?.eventId) throw new ApiError('not_found');
    await lockEvent(tx, stored.eventId, userId);
    await setActiveSession(tx, stored.eventId, id);
  });
}

export async function deletePairingSession(
  db: Database,
  id: string,
  userId: string,
): Promise<void> {
  await runInTransaction(db, async (tx) => {
    const stored = await lockToEdit(tx, id, userId);
    if (!stored) return;
    if (stored.eventId) await lockEvent(tx, stored.eventId, userId);
    await tx.delete(pairingSessions).where(eq(pairingSessions.id, id));
    if (stored.eventId) await ensureActiveSession(tx, stored.eventId);
  });
}

/** Those whose event and owner are both gone, which nobody can see. */
export async function deleteOrphanedSessions(db: Database): Promise<void> {
  await db
    .delete(pairingSessions)
    .where(and(isNull(pairingSessions.eventId), isNull(pairingSessions.ownerId)));
}
