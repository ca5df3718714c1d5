import { nameKey } from '../japan';
import { entrantsOfMatch, hasAnyEntrant, hasBothSides, type Draw, type LiveMatch } from './draw';

interface DrawnDivision {
  draw: Draw;
  entrants: Record<string, { players: string[] }>;
}

export interface DivisionMatch<Division> {
  division: Division;
  match: LiveMatch;
}

export type CourtCallProblem = 'courtBusy' | 'playerBusy';

/** People go by name, because one person may be in the doubles and the mixed under two entries. */
export function peopleInMatch({ division, match }: DivisionMatch<DrawnDivision>): string[] {
  return entrantsOfMatch(match)
    .flatMap((entrantId) => division.entrants[entrantId]?.players ?? [])
    .map(nameKey);
}

/** Returns the matches that satisfy `predicate`, interleaved so that divisions progress at one rate. */
function listInOrderOfPlay<Division extends DrawnDivision>(
  divisions: readonly Division[],
  predicate: (match: LiveMatch) => boolean,
): DivisionMatch<Division>[] {
  const getProgress = ({ division, match }: DivisionMatch<Division>): number =>
    match.number / division.draw.matches.length;
  return divisions
    .flatMap((division) =>
      division.draw.matches.filter(predicate).map((match) => ({ division, match })),
    )
    .sort((a, b) => getProgress(a) - getProgress(b));
}

export function matchesOnCourt<Division extends DrawnDivision>(
  divisions: readonly Division[],
): DivisionMatch<Division>[] {
  return listInOrderOfPlay(divisions, ({ status }) => status === 'playing').sort(
    (a, b) => (a.match.court ?? 0) - (b.match.court ?? 0),
  );
}

export function freeCourts(divisions: readonly DrawnDivision[], courts: number): number[] {
  const taken = matchesOnCourt(divisions).map(({ match }) => match.court);
  return Array.from({ length: courts }, (_, index) => index + 1).filter(
    (court) => !taken.includes(court),
  );
}

export function waitingMatches<Division extends DrawnDivision>(
  divisions: readonly Division[],
): DivisionMatch<Division>[] {
  return listInOrderOfPlay(
    divisions,
    (match) => match.status === 'scheduled' && hasBothSides(match),
  );
}

/** Returns up to `limit` waiting matches that can all start now with nobody on two courts. */
export function callableMatches<Division extends DrawnDivision>(
  divisions: readonly Division[],
  limit: number,
): DivisionMatch<Division>[] {
  const busy = new Set(matchesOnCourt(divisions).flatMap(peopleInMatch));
  const callable: DivisionMatch<Division>[] = [];
  for (const waiting of waitingMatches(divisions)) {
    if (callable.length === limit) break;
    const people = peopleInMatch(waiting);
    if (people.some((person) => busy.has(person))) continue;
    people.forEach((person) => busy.add(person));
    callable.push(waiting);
  }
  return callable;
}

export function courtCallProblem(
  divisions: readonly DrawnDivision[],
  called: DivisionMatch<DrawnDivision>,
  court: number,
): CourtCallProblem | null {
  const others = matchesOnCourt(divisions).filter(({ match }) => match !== called.match);
  if (others.some(({ match }) => match.court === court)) return 'courtBusy';
  const busy = others.flatMap(peopleInMatch);
  return peopleInMatch(called).some((person) => busy.includes(person)) ? 'playerBusy' : null;
}

/** The match that one of these entrants is playing, or else the first still ahead of them. */
export function nextMatchOf<Division extends DrawnDivision>(
  divisions: readonly Division[],
  entrantIds: readonly string[],
): DivisionMatch<Division> | undefined {
  const ahead = listInOrderOfPlay(
    divisions,
    (match) => match.status !== 'finished' && hasAnyEntrant(match, entrantIds),
  );
  return ahead.find(({ match }) => match.status === 'playing') ?? ahead[0];
}

/** Counts the scheduled matches that precede `scheduledMatch` in the order of play. */
export function countMatchesAhead(
  divisions: readonly DrawnDivision[],
  scheduledMatch: LiveMatch,
): number {
  return listInOrderOfPlay(divisions, ({ status }) => status === 'scheduled').findIndex(
    ({ match }) => match === scheduledMatch,
  );
}
