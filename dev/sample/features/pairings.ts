import { randomUUID } from 'node:crypto';
import {
  attendanceSheet,
  participantFor,
  startNight,
  toPairedEvent,
  type PairingParticipant,
} from '@hanekumi/shared';
import type { SampleLoader } from '../sampleClub';

const ROUNDS = 8;

/** The last two practices were paired and played. Today's is left for the organiser to make. */
export const pairingsSample: SampleLoader = async ({ group, organiser: { api } }) => {
  const guest: PairingParticipant = {
    id: randomUUID(),
    name: '森田 航',
    gender: 'm',
    level: 4,
    guest: true,
  };
  const past = await api.listRecentEvents({ params: { groupId: group.id } });
  for (const [seed, { id: eventId }] of past.slice(0, 2).entries()) {
    const { event, people, answers } = await api.getEvent({ params: { eventId } });
    const members = attendanceSheet(people, answers).attending.map((person) =>
      participantFor(person, []),
    );
    const night = await startNight(
      {
        participants: [...members, guest],
        courts: event.courts,
        rounds: ROUNDS,
        mode: 'any',
        fixedPairs: [],
        rests: [],
        mayRestTwice: true,
      },
      { seed },
    );
    await api.savePairingSession({
      params: { sessionId: randomUUID() },
      body: {
        ...night,
        playedRounds: ROUNDS,
        event: toPairedEvent(event),
        createdAt: event.start,
        revisions: [{ writer: randomUUID(), edit: 1 }],
      },
    });
  }
};
