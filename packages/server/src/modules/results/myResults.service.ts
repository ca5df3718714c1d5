import { looseNameKey, resultNameKeys, type MyResult } from '@hanekumi/shared';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow, prepared } from '../../db/queries';
import { getAccount } from '../accounts/accounts.service';
import { tournaments } from '../tournaments/tournaments.tables';
import { resultAnswers, results, type ResultPlayer } from './results.tables';

const MAX_RESULTS = 1000;

const matchingResults = prepared('matching_results', (db) => {
  const userId = sql.placeholder('userId');
  const isMyAnswer = eq(resultAnswers.userId, userId);
  const answered = db.select({ id: resultAnswers.resultId }).from(resultAnswers).where(isMyAnswer);
  const { id, tournamentId, division, kind, placement, players } = results;
  // PostgreSQL overestimates a name's matches, and for a plain join would read every tournament.
  const tournament = db
    .select({ name: tournaments.name, date: tournaments.date })
    .from(tournaments)
    .where(eq(tournaments.id, tournamentId))
    .limit(1)
    .as('tournament');
  return db
    .select({
      ...{ id, tournamentId, division, kind, placement, players },
      tournamentName: tournament.name,
      date: tournament.date,
      answeredAs: resultAnswers.matchedName,
      confirmed: resultAnswers.confirmed,
    })
    .from(results)
    .crossJoinLateral(tournament)
    .leftJoin(resultAnswers, and(isMyAnswer, eq(resultAnswers.resultId, id)))
    .where(
      or(
        sql`${results.playerKeys} && ${sql.placeholder('nameKeys')}`,
        eq(results.userId, userId),
        sql`${id} = any(array${answered})`,
      ),
    )
    .orderBy(desc(tournament.date), division, id)
    .limit(MAX_RESULTS);
});

function findPlayer(players: ResultPlayer[], nameKeys: string[]): ResultPlayer | undefined {
  return players.find(({ name }) => nameKeys.includes(looseNameKey(name)));
}

/** Names are matched on reading, so someone who signs up or renames later still gets theirs. */
export async function listMyResults(db: Database, userId: string): Promise<MyResult[]> {
  const nameKeys = resultNameKeys(await getAccount(db, userId));
  const rows = await matchingResults(db).execute({ userId, nameKeys });
  return rows.map(({ players, answeredAs, ...result }) => {
    const me =
      findPlayer(players, answeredAs ? [looseNameKey(answeredAs)] : nameKeys) ?? firstRow(players);
    const partners = players.filter((player) => player !== me).map(({ name }) => name);
    return { ...result, matchedName: me.name, club: me.club, prefecture: me.prefecture, partners };
  });
}

/** `confirmed: null` takes an answer back. */
export async function answerResultMatch(
  db: Database,
  userId: string,
  resultId: string,
  confirmed: boolean | null,
): Promise<void> {
  const offered = await listMyResults(db, userId);
  const { matchedName } = firstRow(offered.filter(({ id }) => id === resultId));
  await db
    .insert(resultAnswers)
    .values({ userId, resultId, matchedName, confirmed })
    .onConflictDoUpdate({
      target: [resultAnswers.userId, resultAnswers.resultId],
      set: { confirmed },
    });
}
