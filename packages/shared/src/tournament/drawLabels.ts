import type { Language } from '../api/fields';
import type { ScoringRule } from '../scoring';
import type { DrawSide, LiveMatch } from './draw';

const en = {
  kinds: { singles: 'Singles', doubles: 'Doubles', mixed: 'Mixed' },
  rounds: {
    league: 'League',
    round1: 'Round 1',
    round2: 'Round 2',
    round3: 'Round 3',
    round4: 'Round 4',
    round5: 'Round 5',
    round6: 'Round 6',
    quarterfinal: 'Quarter-final',
    semifinal: 'Semi-final',
    thirdPlace: 'Third place',
    final: 'Final',
  },
  outcomes: {
    walkover: 'Walkover',
    retired: 'Retired',
    withdrawn: 'Withdrawn',
    cancelled: 'Not played',
  },
  reasons: {
    wins: 'On wins',
    headToHead: 'On head-to-head',
    games: 'On games',
    points: 'On points',
    lot: 'By lot',
    tied: 'Tied',
    withdrawn: 'Withdrawn',
  },
  pairJoiner: ' / ',
  league: (name: string) => `League ${name}`,
  court: (court: number | null) => `Court ${court}`,
  match: (number: number) => `Match ${number}`,
  winnerOf: (number: number) => `Winner of match ${number}`,
  loserOf: (number: number) => `Loser of match ${number}`,
  leaguePlace: (name: string, place: number) => `League ${name}, no. ${place}`,
  rule: ({ points, cap, bestOf }: ScoringRule) =>
    `${bestOf === 1 ? 'One game' : 'Best of 3'} to ${points}${cap === points ? ', no setting' : ''}`,
};

const ja: typeof en = {
  kinds: { singles: 'シングルス', doubles: 'ダブルス', mixed: 'ミックス' },
  rounds: {
    league: 'リーグ',
    round1: '1回戦',
    round2: '2回戦',
    round3: '3回戦',
    round4: '4回戦',
    round5: '5回戦',
    round6: '6回戦',
    quarterfinal: '準々決勝',
    semifinal: '準決勝',
    thirdPlace: '3位決定戦',
    final: '決勝',
  },
  outcomes: { walkover: '棄権', retired: '途中棄権', withdrawn: '欠場', cancelled: '中止' },
  reasons: {
    wins: '勝ち数',
    headToHead: '直接対決',
    games: '得失ゲーム差',
    points: '得失点差',
    lot: '抽選',
    tied: '同率',
    withdrawn: '欠場',
  },
  pairJoiner: '・',
  league: (name) => `${name}リーグ`,
  court: (court) => `第${court}コート`,
  match: (number) => `第${number}試合`,
  winnerOf: (number) => `第${number}試合の勝者`,
  loserOf: (number) => `第${number}試合の敗者`,
  leaguePlace: (name, place) => `${name}リーグ${place}位`,
  rule: ({ points, cap, bestOf }) =>
    `${points}点${bestOf}ゲーム${cap === points ? '（延長なし）' : ''}`,
};

/** The words of a draw, which must read the same on the printed sheet and in the app. */
export const drawWords: Record<Language, typeof en> = { en, ja };

interface NamedEntrants {
  entrants: Record<string, { players: string[] }>;
}

/** The entrant's names, or where the entrant will come from. */
export function sideLabel(
  { entrants }: NamedEntrants,
  { entrantId, from }: DrawSide,
  language: Language,
): string {
  const words = drawWords[language];
  if (entrantId || !from) return entrants[entrantId ?? '']?.players.join(words.pairJoiner) ?? '';
  if ('league' in from) return words.leaguePlace(from.league, from.place);
  return 'winnerOf' in from ? words.winnerOf(from.winnerOf) : words.loserOf(from.loserOf);
}

export function liveMatchLabel({ number, round, league }: LiveMatch, language: Language): string {
  const words = drawWords[language];
  return `${league ? words.league(league) : words.rounds[round]} · ${words.match(number)}`;
}

/** A bracket's column names the round, but the third-place match shares the final's column. */
export function getBracketBoxLabel(match: LiveMatch, language: Language): string {
  return match.round === 'thirdPlace'
    ? liveMatchLabel(match, language)
    : drawWords[language].match(match.number);
}

/** Empty for a match that was played to its end, or not yet. */
export function outcomeLabel({ score }: Pick<LiveMatch, 'score'>, language: Language): string {
  return score && score.outcome !== 'played' ? drawWords[language].outcomes[score.outcome] : '';
}

export function signedDifference({ won, lost }: { won: number; lost: number }): string {
  return won > lost ? `+${won - lost}` : `${won - lost}`.replace('-', '−');
}
