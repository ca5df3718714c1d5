import type {
  NightSetup,
  PairingNight,
  PairingParticipant,
  PairingSetup,
  PairingTeam,
} from '../types';
import { presentInRound } from './presence';

/** Drops the wishes that name a player or a round which the setup no longer has. */
export function tidyNightSetup({
  participants,
  courts,
  rounds,
  mode,
  fixedPairs,
  rests,
  mayRestTwice,
}: NightSetup): NightSetup {
  const ids = new Set(participants.map((player) => player.id));
  return {
    participants,
    courts,
    rounds,
    mode,
    mayRestTwice: mayRestTwice && isAboutHalfResting({ participants, courts }),
    fixedPairs: fixedPairs.filter((pair) => pair.every((id) => ids.has(id))),
    rests: rests.filter(({ participantId, round }) => ids.has(participantId) && round < rounds),
  };
}

/** The setup of those who are there in a round: by default, those who stay to the end. */
export function setupOfNight(night: PairingNight, round = night.rounds): NightSetup {
  return tidyNightSetup({ ...night, participants: presentInRound(night, round) });
}

export function fixedMateOf({ fixedPairs }: NightSetup, id: string): string | null {
  return fixedPairs.find((pair) => pair.includes(id))?.find((other) => other !== id) ?? null;
}

/** Gives a player a fixed partner, or none. The earlier pairs of both end. */
export function withFixedMate(setup: NightSetup, id: string, mate: string | null): NightSetup {
  const others = setup.fixedPairs.filter((pair) => !pair.some((one) => one === id || one === mate));
  return { ...setup, fixedPairs: mate === null ? others : [...others, [id, mate]] };
}

/** Restores the fixed pairs of `night` whose missing player `next` adds to `previous`. */
export function restoreFixedPairs(
  night: PairingNight,
  previous: NightSetup,
  next: NightSetup,
): NightSetup {
  const hasPair = ({ participants }: NightSetup, pair: PairingTeam): boolean =>
    pair.every((id) => participants.some((player) => player.id === id));
  const restoredPairs = night.fixedPairs.filter(
    (pair) =>
      !hasPair(previous, pair) && hasPair(next, pair) && !pair.some((id) => fixedMateOf(next, id)),
  );
  return { ...next, fixedPairs: [...next.fixedPairs, ...restoredPairs] };
}

/** The player who can never play, because all the others are in fixed pairs. */
export function findPartnerlessPlayer(setup: NightSetup): PairingParticipant | undefined {
  const singles = setup.participants.filter(({ id }) => !fixedMateOf(setup, id));
  return singles.length === 1 && setup.fixedPairs.length > 0 ? singles[0] : undefined;
}

export function restRoundsOf({ rests }: NightSetup, id: string): number[] {
  return rests
    .flatMap((rest) => (rest.participantId === id ? rest.round : []))
    .sort((a, b) => a - b);
}

export function withRestToggled(
  setup: NightSetup,
  participantId: string,
  round: number,
): NightSetup {
  const others = setup.rests.filter(
    (rest) => rest.participantId !== participantId || rest.round !== round,
  );
  const wasAsked = others.length < setup.rests.length;
  return { ...setup, rests: wasAsked ? others : [...others, { participantId, round }] };
}

/** Adds players, or updates in place those who are listed already. */
export function withParticipants(setup: NightSetup, players: PairingParticipant[]): NightSetup {
  const byId = new Map([...setup.participants, ...players].map((player) => [player.id, player]));
  return { ...setup, participants: [...byId.values()] };
}

export function withoutParticipant(setup: NightSetup, id: string): NightSetup {
  return tidyNightSetup({
    ...setup,
    participants: setup.participants.filter((player) => player.id !== id),
  });
}

type Headcount = Pick<PairingSetup, 'participants' | 'courts'>;

/** Avoiding consecutive rests then splits the players into two groups that seldom or never meet. */
export function isAboutHalfResting({ participants, courts }: Headcount): boolean {
  const restingSurplus = participants.length - 8 * courts;
  return restingSurplus >= -1 && restingSurplus <= 2;
}

/** How a round divides when nobody has asked to rest. */
export function roundShape({ participants, courts }: Headcount): {
  courts: number;
  playing: number;
  resting: number;
} {
  const used = Math.min(courts, Math.floor(participants.length / 4));
  return { courts: used, playing: 4 * used, resting: participants.length - 4 * used };
}
