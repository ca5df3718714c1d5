import { nameKey, type PlayKind, type Prefecture } from '@hanekumi/shared';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { tournaments } from './tournaments.tables';

interface PastTournament {
  name: string;
  date: string;
  region: Prefecture | null;
  kinds: PlayKind[];
}

/** The id of the tournament that imported results belong to: the one of that name on that day. */
export async function findOrCreatePastTournament(
  db: Database,
  past: PastTournament,
): Promise<string> {
  const key = nameKey(past.name);
  const [known] = await db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(and(eq(tournaments.date, past.date), eq(tournaments.nameKey, key)))
    .limit(1);
  if (known) return known.id;

  const created = await db
    .insert(tournaments)
    .values({ ...past, nameKey: key })
    .returning({ id: tournaments.id });
  return firstRow(created).id;
}
