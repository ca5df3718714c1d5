import {
  BREAK_SECONDS,
  DEFAULT_SCORING_RULE,
  languageSchema,
  matchLogSchema,
  newMatchLog,
  replayMatch,
  withRally,
  type MatchLog,
  type PartnerIndex,
  type ScoreSide,
} from '@hanekumi/shared';
import { z } from 'zod';
import { deviceStore } from './deviceStore';

const pair = z.tuple([z.string(), z.string()]);

export const useScoreboard = deviceStore(
  'scoreboard',
  z.object({
    log: matchLogSchema,
    names: z.tuple([pair, pair]),
    /** Null follows the app's language. */
    callLanguage: languageSchema.nullable(),
    breakStartedAt: z.number().nullable(),
  }),
  {
    log: newMatchLog(DEFAULT_SCORING_RULE, true),
    names: [
      ['', ''],
      ['', ''],
    ],
    callLanguage: null,
    breakStartedAt: null,
  },
);

/** Any change to the match also ends a break. */
export function changeMatch(change: (log: MatchLog) => MatchLog): void {
  useScoreboard.setState(({ log }) => ({ log: change(log), breakStartedAt: null }));
}

export function scoreRally(winner: ScoreSide): void {
  const before = useScoreboard.getState().log;
  // A quick second tap can arrive before the targets are disabled.
  if (replayMatch(before).gameOver) return;
  const log = withRally(before, winner);
  useScoreboard.setState({
    log,
    breakStartedAt: replayMatch(log).phase in BREAK_SECONDS ? Date.now() : null,
  });
}

export function endBreak(): void {
  useScoreboard.setState({ breakStartedAt: null });
}

export function namePlayer(side: ScoreSide, index: PartnerIndex, name: string): void {
  useScoreboard.setState(({ names: [a, b] }) => {
    const names: [typeof a, typeof b] = [[...a], [...b]];
    names[side][index] = name;
    return { names };
  });
}

export function clearPlayerNames(): void {
  useScoreboard.setState({ names: useScoreboard.getInitialState().names });
}

/** Removes the names and the score, and keeps the rule. */
export function clearScoreboard(): void {
  clearPlayerNames();
  changeMatch(({ rule, doubles }) => newMatchLog(rule, doubles));
}
