import { randomUUID } from 'node:crypto';
import { firstStagePairings, toPairedEvent } from '@hanekumi/shared';
import { nightSetup } from './setups';

/** The first save of a new session, for an event or for none. */
export function pairingRequest(event, setup = nightSetup('mmmmmffff', 2, 3)) {
  return {
    params: { sessionId: randomUUID() },
    body: {
      ...setup,
      absences: [],
      playedRounds: 0,
      result: firstStagePairings(setup, { seed: 1 }),
      event: event && toPairedEvent(event),
      createdAt: new Date().toISOString(),
      revisions: [{ writer: randomUUID(), edit: 1 }],
    },
  };
}
