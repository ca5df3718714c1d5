import { isDeepStrictEqual } from 'node:util';
import {
  applyDrawChange,
  callableMatches,
  courtCallProblem,
  drawChangeEffects,
  drawChangeProblem,
  entrantsOfMatch,
  freeCourts,
  readScoreReport,
  type CourtCallProblem,
  type DivisionMatch,
  type DrawChange,
  type DrawChangeProblem,
  type DrawEffects,
  type LiveMatch,
  type ScoreReportProblem,
} from '@hanekumi/shared';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import { hashToken } from '../../utils/secrets';
import { loadDraws, storeDraw, type DrawnDivision } from './draws.service';
import { announceChange, withTournament } from './tournamentQueries';

export type PlayProblem =
  DrawChangeProblem | CourtCallProblem | ScoreReportProblem | 'alreadyScored' | 'sidesChanged';

/** A match as a page showed it. A correction or a swap can give the same number other entrants. */
export interface MatchReference {
  divisionId: string;
  match: number;
  sidesKey: string;
}

export interface TypedScore extends MatchReference {
  games: string;
}

/** What a correction would do. Sending `approval` back applies it, if it would still do just this. */
export interface Correction {
  effects: DrawEffects;
  approval: string;
}

export function getSidesKey(match: LiveMatch): string {
  return entrantsOfMatch(match).join(':');
}

export function getMatchReference({
  division,
  match,
}: DivisionMatch<{ id: string }>): MatchReference {
  return { divisionId: division.id, match: match.number, sidesKey: getSidesKey(match) };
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

function recordScore(divisions: DrawnDivision[], typed: TypedScore): PlayProblem | null {
  const division = divisions.find(({ id }) => id === typed.divisionId);
  const match = division?.draw.matches[typed.match - 1];
  if (!division || !match) return 'notInDraw';
  if (getSidesKey(match) !== typed.sidesKey) return 'sidesChanged';
  const read = readScoreReport({ outcome: 'played', games: typed.games }, division.rule);
  if ('problem' in read) return read.problem;
  // Two operators may enter the same score sheet.
  if (match.score) return isDeepStrictEqual(match.score, read.score) ? null : 'alreadyScored';

  const change = { type: 'score', match: match.number, score: read.score } as const;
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

/**
 * Null means done. A score needs the match's `expected.sidesKey`. A change that rewrites a result is
 * answered with what it would affect, until `expected.approval` matches.
 */
export function changeDraw(
  db: Database,
  { id: divisionId, tournamentId }: { id: string; tournamentId: string },
  change: DrawChange,
  expected: { sidesKey?: unknown; approval?: unknown },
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
    if (match && change.type === 'score' && getSidesKey(match) !== expected.sidesKey) {
      return { problem: 'sidesChanged' };
    }

    if (match?.score || change.type === 'clearLot') {
      const effects = drawChangeEffects(division.draw, change);
      const approval = hashToken(JSON.stringify([match, change, effects]));
      if (approval !== expected.approval) return { effects, approval };
    }
    division.draw = applyDrawChange(division.draw, change);
    return null;
  });
}
