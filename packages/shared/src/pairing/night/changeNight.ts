import { playersOfGames } from '../games';
import type { NightAbsence, NightSetup, PairingNight, PairingOptions } from '../types';
import { makeRounds } from './makeRounds';
import { tidyNightSetup, withParticipants } from './nightSetup';
import { restingInRound } from './presence';

/**
 * Remakes the rounds from `fromRound` on, never a played one, for a changed setup. A player new to
 * it is a late arrival, and one missing from it has gone home.
 */
export async function changeNight(
  night: PairingNight,
  wanted: NightSetup,
  options: PairingOptions,
  fromRound = 0,
): Promise<PairingNight> {
  const from = Math.min(Math.max(fromRound, night.playedRounds), night.rounds);
  const changed = withSetupFrom(night, from, tidyNightSetup(wanted));
  const { result: kept, rounds } = changed;
  if (rounds === from) return changed;
  const spared = from === 0 ? [] : restingInRound(changed, from - 1).map((player) => player.id);
  const coming = await makeRounds(changed, { from, count: rounds - from, kept, spared }, options);
  return { ...changed, result: [...kept, ...coming] };
}

/** The night as it was before `round`, with a new setup and no games yet for the rest. */
function withSetupFrom(night: PairingNight, round: number, setup: NightSetup): PairingNight {
  const result = night.result.slice(0, round);
  const staying = new Set(setup.participants.map((player) => player.id));
  const listed = new Set([...staying, ...playersOfGames(result.flat())]);
  const isListed = (entry: { participantId: string }): boolean => listed.has(entry.participantId);
  // A pair that a departure has parted stays on record, so that its games do not count as repeats.
  const paired = new Set(setup.fixedPairs.flat());
  const partedPairs = night.fixedPairs.filter(
    (pair) =>
      pair.some((id) => !staying.has(id)) && pair.every((id) => listed.has(id) && !paired.has(id)),
  );
  return {
    ...setup,
    participants: withParticipants(night, setup.participants).participants.filter(({ id }) =>
      listed.has(id),
    ),
    rounds: Math.max(setup.rounds, round),
    fixedPairs: [...setup.fixedPairs, ...partedPairs],
    rests: [
      ...night.rests.filter((rest) => rest.round < round && isListed(rest)),
      ...setup.rests.filter((rest) => rest.round >= round),
    ],
    absences: absencesFrom(night, round, staying).filter(isListed),
    playedRounds: night.playedRounds,
    result,
  };
}

/** The same absences before `round`, and from then on exactly those of whoever is not staying. */
function absencesFrom(night: PairingNight, round: number, staying: Set<string>): NightAbsence[] {
  const known = new Set(night.participants.map((player) => player.id));
  const isOver = ({ until }: NightAbsence): boolean => until !== null && until < round;
  const awaySince = new Map(
    night.absences
      .flatMap((absence) =>
        isOver(absence) ? [] : [[absence.participantId, absence.from] as const],
      )
      .reverse(),
  );
  const current = [...new Set([...known, ...staying])].flatMap((participantId): NightAbsence[] => {
    const since = known.has(participantId) ? awaySince.get(participantId) : 0;
    const from = Math.min(since ?? round, round);
    if (!staying.has(participantId)) return [{ participantId, from, until: null }];
    return from < round || since === 0 ? [{ participantId, from, until: round }] : [];
  });
  return [...night.absences.filter(isOver), ...current];
}
