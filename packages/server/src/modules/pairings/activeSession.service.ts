// Each function needs the event's lock, which keeps exactly one of its sessions active.
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { pairingSessions, type SessionStatus } from './pairings.tables';

async function hasActiveSession(tx: Database, eventId: string): Promise<boolean> {
  const isActive = and(eq(pairingSessions.eventId, eventId), eq(pairingSessions.status, 'active'));
  return (await tx.$count(pairingSessions, isActive)) > 0;
}

async function markActive(tx: Database, sessionId: string): Promise<void> {
  await tx
    .update(pairingSessions)
    .set({ status: 'active' })
    .where(eq(pairingSessions.id, sessionId));
}

/** A new session never replaces the one that members already see. */
export async function getInitialStatus(tx: Database, eventId: string): Promise<SessionStatus> {
  return (await hasActiveSession(tx, eventId)) ? 'pending' : 'active';
}

export async function setActiveSession(
  tx: Database,
  eventId: string,
  sessionId: string,
): Promise<void> {
  await tx
    .update(pairingSessions)
    .set({ status: 'inactive' })
    .where(eq(pairingSessions.eventId, eventId));
  await markActive(tx, sessionId);
}

/** If the event has no active session, activates the one that was saved last. */
export async function ensureActiveSession(tx: Database, eventId: string): Promise<void> {
  if (await hasActiveSession(tx, eventId)) return;
  const [latest] = await tx
    .select({ id: pairingSessions.id })
    .from(pairingSessions)
    .where(eq(pairingSessions.eventId, eventId))
    .orderBy(desc(pairingSessions.savedAt))
    .limit(1);
  if (latest) await markActive(tx, latest.id);
}
