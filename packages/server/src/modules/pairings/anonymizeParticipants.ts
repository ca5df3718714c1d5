import { DELETED_PLAYER_NAME, idSchema, type PairingSession } from '@hanekumi/shared';
import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { users } from '../accounts/accounts.tables';
import { rosterPeople } from '../roster/roster.tables';
import { pairingSessions } from './pairings.tables';

const ANONYMOUS_FIELDS = { name: DELETED_PLAYER_NAME, gender: 'unspecified' } as const;

export function anonymizeParticipants(session: PairingSession, userIds: string[]): PairingSession {
  const participants = session.participants.map((player) =>
    userIds.includes(player.id) ? { ...player, ...ANONYMOUS_FIELDS } : player,
  );
  return { ...session, participants };
}

/**
 * Anonymizes the members of a device's `session` that no longer exist. Members whose name is
 * already stored are not looked up: an account's deletion anonymizes the stored row itself, and
 * removal from a roster must not rename a player in the middle of a session.
 */
export async function anonymizeDeletedMembers(
  tx: Database,
  sessionId: string,
  session: PairingSession,
): Promise<PairingSession> {
  const namedIds = await lockNamedIds(tx, sessionId);
  const addedIds = session.participants
    .filter(({ id, guest }) => !guest && !namedIds.has(id) && idSchema.safeParse(id).success)
    .map(({ id }) => id);
  if (addedIds.length === 0) return session;

  const existingIds = await lockExistingIds(tx, addedIds);
  const deletedIds = addedIds.filter((id) => !existingIds.has(id));
  return anonymizeParticipants(session, deletedIds);
}

/** The row lock orders this save and a concurrent deletion of one of the returned accounts. */
async function lockNamedIds(tx: Database, sessionId: string): Promise<Set<string>> {
  const [row] = await tx
    .select({ session: pairingSessions.session })
    .from(pairingSessions)
    .where(eq(pairingSessions.id, sessionId))
    .for('update');
  const players = row?.session.participants ?? [];
  return new Set(players.filter(({ name }) => name !== DELETED_PLAYER_NAME).map(({ id }) => id));
}

/** The accounts and roster people among `ids`. Deleting one of the accounts waits for `tx`. */
async function lockExistingIds(tx: Database, ids: string[]): Promise<Set<string>> {
  const accounts = await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .for('key share');
  const people = await tx
    .select({ id: rosterPeople.id })
    .from(rosterPeople)
    .where(inArray(rosterPeople.id, ids));
  return new Set([...accounts, ...people].map(({ id }) => id));
}
