import { ApiError, includesRevisions, pairingHeadline } from '@hanekumi/shared';

export const pairingsFake = (world) => {
  world.pairings = new Map();
  const statusById = new Map();
  const listEventSessionIds = (eventId) =>
    [...world.pairings.values()]
      .filter(({ session }) => session.event && session.event.id === eventId)
      .map(({ id }) => id);

  function setStatus(id, status) {
    statusById.set(id, status);
    world.pairings.set(id, { ...world.pairings.get(id), isActive: status === 'active' });
  }

  world.savePairing = ({ params: { sessionId: id }, body: session, userId = world.me.id }) => {
    const savedBy = world.user(userId).displayName;
    world.pairings.set(id, {
      id,
      session,
      canEdit: true,
      savedAt: new Date().toISOString(),
      savedBy,
    });
    const hasOtherSession = listEventSessionIds(session.event?.id).length > 1;
    setStatus(id, statusById.get(id) ?? (hasOtherSession ? 'pending' : 'active'));
    return world.pairings.get(id);
  };
  const all = () => [...world.pairings.values()].reverse();

  return {
    listPairingSessions: () =>
      all().map((saved) => ({ ...saved, ...pairingHeadline(saved.session) })),
    findEventPairings: ({ params }) => {
      const ids = listEventSessionIds(params.eventId);
      return {
        sessionId: ids.find((id) => statusById.get(id) === 'active') ?? null,
        pendingIds: ids.filter((id) => statusById.get(id) === 'pending'),
      };
    },
    activatePairingSession: ({ params }) => {
      const { event } = world.pairings.get(params.sessionId).session;
      for (const id of listEventSessionIds(event.id)) setStatus(id, 'inactive');
      setStatus(params.sessionId, 'active');
    },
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
