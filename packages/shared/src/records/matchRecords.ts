import type { RecordOf } from '../contract/records';
import { nameKey } from '../japan';

type Match = RecordOf<'match'>;
export type MatchOutcome = 'won' | 'lost' | 'drawn';

/** More games wins. One game all is a draw, as is a level game that ended on time. */
export function matchOutcome(scores: Match['scores']): MatchOutcome | null {
  if (scores.length === 0) return null;
  const lead = scores.reduce((games, score) => games + Math.sign(score[0] - score[1]), 0);
  if (lead === 0) return 'drawn';
  return lead > 0 ? 'won' : 'lost';
}

export function joinOpponents(names: readonly string[]): string {
  return names.filter(Boolean).join(' / ');
}

export function splitOpponents(opponents: string): string[] {
  return opponents
    .split(/[/／]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

export type MatchTally = Record<MatchOutcome | 'played', number>;

const noMatches = (): MatchTally => ({ played: 0, won: 0, lost: 0, drawn: 0 });

function count(tally: MatchTally, { scores }: Match): MatchTally {
  const outcome = matchOutcome(scores);
  tally.played += 1;
  if (outcome) tally[outcome] += 1;
  return tally;
}

export function tallyMatches(matches: readonly Match[]): MatchTally {
  return matches.reduce(count, noMatches());
}

export type PersonTally = MatchTally & { name: string };
export type MatchRole = 'partner' | 'opponent';

/** My results with or against each person, most played first, under their latest spelling. */
export function tallyByPerson(matches: readonly Match[], role: MatchRole): PersonTally[] {
  const people = new Map<string, PersonTally>();
  // The same few names recur in thousands of matches, so each is normalised once.
  const keysByName = new Map<string, string>();
  for (const match of matches) {
    for (const name of role === 'partner' ? [match.partner] : splitOpponents(match.opponents)) {
      if (!name) continue;
      const key = keysByName.get(name) ?? nameKey(name);
      keysByName.set(name, key);
      const tally = people.get(key) ?? { name, ...noMatches() };
      people.set(key, tally);
      count(tally, match);
    }
  }
  return [...people.values()].sort((a, b) => b.played - a.played);
}
