import { ApiError, includesRevisions, pairingHeadline } from '@hanekumi/shared';

export const pairingsFake = (world) => {
  world.pairings = new Map();
  world.savePairing = ({ params: { sessionId: id }, body: session, userId = world.me.id }) => {
    const savedBy = world.user(userId).displayName;
    world.pairings.set(id, {
      id,
      session,
      canEdit: true,
      savedAt: new Date().toISOString(),
      savedBy,
    });
    return world.pairings.get(id);
  };
  const all = () => [...world.pairings.values()].reverse();

  return {
    listPairingSessions: () =>
      all().map((saved) => ({ ...saved, ...pairingHeadline(saved.session) })),
    findEventPairings: ({ params }) => ({
      sessionId: all().find(({ session }) => session.event?.id === params.eventId)?.id ?? null,
    }),
    getPairingSession: ({ params }) => {
      if (!world.pairings.has(params.sessionId)) throw new ApiError('not_found');
      return world.pairings.get(params.sessionId);
    },
    savePairingSession: (call) => {
      const saved = world.pairings.get(call.params.sessionId);
      if (saved && !includesRevisions(call.body.revisions, saved.session.revisions)) {
        throw new ApiError('conflict', { details: { event: saved.session.event, saved } });
      }
      return world.savePairing(call);
    },
    deletePairingSession: ({ params }) => void world.pairings.delete(params.sessionId),
  };
};
