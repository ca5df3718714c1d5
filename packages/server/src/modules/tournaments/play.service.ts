import {
  applyDrawChange,
  callableMatches,
  courtCallProblem,
  drawChangeEffects,
  drawChangeProblem,
  freeCourts,
  readScoreReport,
  type CourtCallProblem,
  type DrawChange,
  type DrawChangeProblem,
  type DrawEffects,
  type ScoreReportProblem,
} from '@hanekumi/shared';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { hashToken } from '../../utils/secrets';
import { loadDraws, storeDraw, type DrawnDivision } from './draws.service';
import { announceChange, withTournament } from './tournamentQueries';

export type PlayProblem =
  DrawChangeProblem | CourtCallProblem | ScoreReportProblem | 'alreadyScored';

export interface TypedScore {
  divisionId: string;
  match: number;
  games: string;
}

/** What a correction would do. Sending `approval` back applies it, if it would still do just this. */
export interface Correction {
  effects: DrawEffects;
  approval: string;
}

/** `edit` replaces the draws that it changes. They are stored unless it answers with a refusal. */
function editDraws<Refusal>(
  db: Database,
  tournamentId: string,
  edit: (divisions: DrawnDivision[], courts: number) => Refusal | null,
): Promise<Refusal | null> {
  return withTournament(db, tournamentId, async (tx, tournament) => {
    const divisions = await loadDraws(tx, tournamentId);
    const stored = new Map(divisions.map(({ id, draw }) => [id, draw]));
    const refusal = edit(divisions, tournament.courts);
    const changed = divisions.filter(({ id, draw }) => draw !== stored.get(id));
    if (refusal !== null || changed.length === 0) return refusal;

    for (const { id, draw } of changed) await storeDraw(tx, id, draw, stored.get(id));
    await announceChange(
      tx,
      tournament,
      changed.map(({ id }) => id),
    );
    return null;
  });
}

function recordScore(
  divisions: DrawnDivision[],
  { divisionId, match, games }: TypedScore,
): PlayProblem | null {
  const division = divisions.find(({ id }) => id === divisionId);
  if (!division) return 'notInDraw';
  if (division.draw.matches[match - 1]?.score) return 'alreadyScored';
  const read = readScoreReport({ outcome: 'played', games }, division.rule);
  if ('problem' in read) return read.problem;

  const change = { type: 'score', match, score: read.score } as const;
  const problem = drawChangeProblem(division.draw, change);
  if (!problem) division.draw = applyDrawChange(division.draw, change);
  return problem;
}

function fillCourts(divisions: DrawnDivision[], courts: number): void {
  const availableCourts = freeCourts(divisions, courts);
  const callable = callableMatches(divisions, availableCourts.length);
  for (const court of availableCourts) {
    const next = callable.shift();
    if (!next) return;
    const { division, match } = next;
    division.draw = applyDrawChange(division.draw, { type: 'call', match: match.number, court });
  }
}

/** All or nothing: a refusal gives each score's problem, or null for a sound one, in order. */
export function recordScores(
  db: Database,
  tournamentId: string,
  scores: TypedScore[],
  { callNext }: { callNext: boolean },
): Promise<(PlayProblem | null)[] | null> {
  return editDraws(db, tournamentId, (divisions, courts) => {
    const problems = scores.map((score) => recordScore(divisions, score));
    if (problems.some(Boolean)) return problems;
    if (callNext) fillCourts(divisions, courts);
    return null;
  });
}

/** Null means done. A change that rewrites a result is first answered with what it would affect. */
export function changeDraw(
  db: Database,
  { id: divisionId, tournamentId }: { id: string; tournamentId: string },
  change: DrawChange,
  approved?: unknown,
): Promise<{ problem: PlayProblem } | Correction | null> {
  return editDraws(db, tournamentId, (divisions) => {
    const division = firstRow(divisions.filter(({ id }) => id === divisionId));
    const match = 'match' in change ? division.draw.matches[change.match - 1] : undefined;
    const problem =
      drawChangeProblem(division.draw, change) ??
      (match && change.type === 'call'
        ? courtCallProblem(divisions, { division, match }, change.court)
        : null);
    if (problem) return { problem };

    if (match?.score || change.type === 'winLot') {
      const effects = drawChangeEffects(division.draw, change);
      const approval = hashToken(JSON.stringify([match, change, effects]));
      if (approval !== approved) return { effects, approval };
    }
    division.draw = applyDrawChange(division.draw, change);
    return null;
  });
}
