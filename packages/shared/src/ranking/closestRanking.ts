import type { Gender } from '../api/fields';
import { ageBrackets, seasonOf, type RankingChoice } from './seniorDivision';

/** The ranking to open on: the player's own doubles bracket, or the nearest that has results. */
export function closestRanking(
  withResults: readonly RankingChoice[],
  { birthYear, gender }: { birthYear: number | null; gender: Gender },
  today: string,
): RankingChoice {
  const season = seasonOf(today);
  const age = season - (birthYear ?? season);
  const ageBracket = ageBrackets.filter((bracket) => bracket <= age).pop() ?? ageBrackets[0];
  const discipline = gender === 'f' ? 'wd' : 'md';

  const distance = (other: RankingChoice): number =>
    Math.abs(other.ageBracket - ageBracket) + (other.discipline === discipline ? 0 : 1);
  const [closest] = [...withResults].sort((a, b) => distance(a) - distance(b));
  return closest ?? { season, ageBracket, discipline };
}
