import { UNPLAYED_MATCH, type DrawEntrant, type DrawLeague, type LiveMatch } from './draw';

type Pairing = [string, string];

/** A to Z, then AA, AB and so on. */
function leagueName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : leagueName(Math.floor(index / 26) - 1) + letter;
}

/** Deals entrants in a snake, each passing over leagues that hold more of its own club. */
export function dealLeagues(entrants: readonly DrawEntrant[], count: number): DrawLeague[] {
  const leagues = Array.from({ length: count }, (): DrawEntrant[] => []);

  for (let row = 0; row * count < entrants.length; row++) {
    const waiting = row % 2 === 0 ? [...leagues] : [...leagues].reverse();
    for (const entrant of entrants.slice(row * count, (row + 1) * count)) {
      const clubmates = waiting.map(
        (members) => members.filter(({ club }) => club !== '' && club === entrant.club).length,
      );
      const [league] = waiting.splice(clubmates.indexOf(Math.min(...clubmates)), 1);
      league?.push(entrant);
    }
  }

  return leagues.map((members, index) => ({
    name: leagueName(index),
    entrantIds: members.map(({ id }) => id),
    lotWinnerIds: [],
  }));
}

/** The circle method: everyone meets once, and nobody plays twice in a round. */
function roundRobin(entrantIds: readonly string[]): Pairing[][] {
  const [pivot, ...ring] = entrantIds.length % 2 === 0 ? entrantIds : [...entrantIds, null];

  return ring.map((_, turn) => {
    const cut = ring.length - turn;
    const circle = [pivot, ...ring.slice(cut), ...ring.slice(0, cut)];
    return circle.slice(0, circle.length / 2).flatMap((first, seat): Pairing[] => {
      const second = circle[circle.length - 1 - seat];
      return first && second ? [[first, second]] : [];
    });
  });
}

/** Numbered round by round across the leagues, which gives everyone a rest between matches. */
export function leagueMatches(leagues: readonly DrawLeague[]): LiveMatch[] {
  return leagues
    .flatMap(({ name, entrantIds }) =>
      roundRobin(entrantIds).flatMap((pairings, turn) =>
        pairings.map((pairing) => ({ name, turn, pairing })),
      ),
    )
    .sort((a, b) => a.turn - b.turn)
    .map(({ name, pairing: [first, second] }, index) => ({
      number: index + 1,
      round: 'league',
      league: name,
      sides: [{ entrantId: first }, { entrantId: second }],
      ...UNPLAYED_MATCH,
    }));
}
