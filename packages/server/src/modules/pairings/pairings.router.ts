import type { pairingEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import {
  activatePairingSession,
  deletePairingSession,
  savePairingSession,
} from './pairings.service';
import { findEventPairings, getPairingSession, listPairingSessions } from './pairingViews.service';

export const pairingRouter: Router<typeof pairingEndpoints> = {
  listPairingSessions: ({ db }, { userId }) => listPairingSessions(db, userId),
  getPairingSession: ({ db }, { userId, params }) =>
    getPairingSession(db, params.sessionId, userId),
  findEventPairings: ({ db }, { userId, params }) => findEventPairings(db, params.eventId, userId),
  savePairingSession: ({ db }, { userId, params, body }) =>
    savePairingSession(db, params.sessionId, userId, body),
  activatePairingSession: ({ db }, { userId, params }) =>
    activatePairingSession(db, params.sessionId, userId),
  deletePairingSession: ({ db }, { userId, params }) =>
    deletePairingSession(db, params.sessionId, userId),
};
