import fc from 'fast-check';
import {
  canAdoptRule,
  checkMatchScore,
  isPossibleGameScore,
  newMatchLog,
  replayMatch,
  SCORING_PRESETS,
  scoringRuleSchema,
  umpireCall,
  withLastStepUndone,
  withNextGame,
  withPartnersSwapped,
  withRally,
} from '.';

const TO_21 = SCORING_PRESETS['3x21'];
const TO_15 = SCORING_PRESETS['3x15'];
const NAMES = [
  ['Aoi', 'Ben'],
  ['Chie', 'Dai'],
];
const NO_NAMES = [
  ['', ''],
  ['', ''],
];

/** A and B win a rally; a slash starts the next game. */
function play(steps, rule = TO_21, doubles = true) {
  return [...steps].reduce(
    (log, step) => (step === '/' ? withNextGame(log) : withRally(log, step === 'A' ? 0 : 1)),
    newMatchLog(rule, doubles),
  );
}
const level = (points) => 'AB'.repeat(points);
const gameTo = (side) => side.repeat(21);
const ONE_GAME_ALL = `${gameTo('A')}/${gameTo('B')}/`;

describe('score checks', () => {
  test.each([
    [[21, 19], true],
    [[21, 20], true],
    [[22, 19], false],
    [[30, 28], true],
    [[30, 29], true],
    [[30, 27], false],
    [[30, 30], false],
    [[31, 29], false],
    [[-1, 3], false],
    [[1.5, 3], false],
  ])('%j can happen in a game to 21: %s', (score, possible) => {
    expect(isPossibleGameScore(score, TO_21)).toBe(possible);
  });

  test('a faulty match score names the game at fault', () => {
    const won = [21, 3];
    expect(checkMatchScore([won, won, won], TO_21)).toMatchObject({
      problem: 'gameAfterMatch',
      gameIndex: 2,
    });
    expect(checkMatchScore([[20, 3], won], TO_21)).toMatchObject({
      problem: 'unfinishedGame',
      gameIndex: 0,
    });
    expect(checkMatchScore([won], TO_15)).toMatchObject({
      problem: 'impossibleGame',
      gameIndex: 0,
    });
  });

  test('a cap below the points is refused', () => {
    expect(scoringRuleSchema.safeParse({ points: 21, cap: 20, bestOf: 1 }).success).toBe(false);
  });
});

describe('replay', () => {
  test('a point at 20 all gives game point, served from the left', () => {
    expect(replayMatch(play(`${level(20)}A`))).toMatchObject({
      stakes: ['game', null],
      serve: { side: 0, court: 'left' },
    });
  });

  test('the doubles service passes round all four players', () => {
    const services = ['', 'A', 'AB', 'ABA', 'ABAB', 'ABABB', 'ABABBA'].map((steps) => {
      const { side, server, receiver } = replayMatch(play(steps)).serve;
      return NAMES[side][server][0] + NAMES[1 - side][receiver][0];
    });
    expect(services).toEqual(['AC', 'AD', 'DA', 'BC', 'CB', 'CA', 'AC']);
  });

  test('the winners of a game choose who serves first in the next', () => {
    const log = withPartnersSwapped(play(`${gameTo('B')}/`), 1);
    expect(replayMatch(log)).toMatchObject({ serve: { side: 1, server: 1 }, leftSide: 1 });
  });

  test('ends change at the interval of a deciding game only, and only once', () => {
    const at = (steps, rule) => replayMatch(play(steps, rule));
    expect(at('A'.repeat(11))).toMatchObject({ phase: 'interval', changeEnds: false, leftSide: 0 });
    expect(at(`${ONE_GAME_ALL}${level(10)}A`)).toMatchObject({ changeEnds: true, leftSide: 1 });
    expect(at(`${ONE_GAME_ALL}${level(11)}`)).toMatchObject({ phase: 'playing', leftSide: 1 });
    expect(at('B'.repeat(8), { ...TO_15, bestOf: 1 })).toMatchObject({ changeEnds: true });
  });

  test('without setting, both sides hold match point when level', () => {
    const log = play(level(14), { points: 15, cap: 15, bestOf: 1 });
    expect(replayMatch(log).stakes).toEqual(['match', 'match']);
  });

  test('a match keeps its score under a new rule only while no game could have ended', () => {
    expect(canAdoptRule(play(level(14)), TO_15)).toBe(true);
    expect(canAdoptRule(play('B'.repeat(16)), TO_15)).toBe(false);
    expect(canAdoptRule(play(`${gameTo('A')}/`), TO_15)).toBe(false);
  });

  test('under any rule, play agrees with the score check and undo retraces every step', () => {
    const rules = fc
      .tuple(fc.integer({ min: 5, max: 21 }), fc.nat(9), fc.constantFrom(1, 3))
      .map(([points, extra, bestOf]) => ({ points, cap: points + extra, bestOf }));
    fc.assert(
      fc.property(rules, fc.infiniteStream(fc.constantFrom(0, 1)), (rule, winners) => {
        let log = newMatchLog(rule, true);
        let state = replayMatch(log);
        while (state.phase !== 'matchOver') {
          const next =
            state.phase === 'betweenGames'
              ? withNextGame(log)
              : withRally(log, winners.next().value);
          expect(withLastStepUndone(next)).toEqual(log);
          log = next;
          state = replayMatch(log);
        }
        expect(checkMatchScore(state.finishedGames, rule)).toEqual({
          status: 'finished',
          winner: state.serve.side,
          gamesWon: state.gamesWon,
        });
      }),
      { numRuns: 40 },
    );
  });
});

describe('umpire calls', () => {
  const call = (log, context) =>
    umpireCall(log, { names: NAMES, language: 'en', breakSecondsLeft: 60, ...context });

  test.each([
    [
      'On my right, Chie and Dai. On my left, Aoi and Ben. Aoi to serve to Chie. Love all, play',
      '',
    ],
    ['Service over, 1–love', 'B'],
    ['Service over, 1 all', 'AB'],
    ['20 game point love', 'A'.repeat(20)],
    ['Service over, 21–20', `${level(20)}A`],
    ['Service over, 29 game point all', level(29)],
    ['Game. First game won by Aoi and Ben, 21–love', gameTo('A')],
    ['Second game, love all, play', `${gameTo('A')}/`],
    ['Game. Second game won by Chie and Dai, 21–love. One game all', ONE_GAME_ALL.slice(0, -1)],
    ['Service over, 11–10, interval, change ends', `${ONE_GAME_ALL}${level(10)}A`],
    ['Game. Match won by Chie and Dai, love–21, 21–love, 21–1', `${ONE_GAME_ALL}A${gameTo('B')}`],
  ])('%s', (words, steps) => {
    expect(call(play(steps))).toBe(words);
  });

  test('an interval is warned at 20 seconds and ends with the score', () => {
    const log = play(`B${'A'.repeat(11)}`);
    expect(call(log, { breakSecondsLeft: 20 })).toBe('20 seconds, 20 seconds');
    expect(call(log, { breakSecondsLeft: 0 })).toBe('11–1, play');
  });

  test('singles names one player a side, and unnamed sides go by letter', () => {
    expect(call(play('', TO_21, false))).toContain('On my left, Aoi. Aoi to serve. Love');
    expect(call(play(''), { names: NO_NAMES })).toBe('Love all, play');
    expect(call(play(gameTo('B')), { names: NO_NAMES })).toContain('won by B,');
  });

  test('Japanese spells the numbers out', () => {
    expect(call(play(`${level(17)}BBB`), { language: 'ja' })).toBe(
      'トゥエンティ ゲームポイント セブンティーン',
    );
    expect(call(play(level(23)), { language: 'ja' })).toBe(
      'サービスオーバー、トゥエンティスリー オール',
    );
  });
});
