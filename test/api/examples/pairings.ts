import { pairingRequest } from '../../pairing/sessions';
import { nightSetup } from '../../pairing/setups';
import { addEvent } from '../addEvent';

const firstSave = async ({ owner, group }) =>
  pairingRequest(await addEvent(owner, group), nightSetup('mmff', 1, 1));

async function savedSession(world) {
  const request = await firstSave(world);
  await world.owner.api.savePairingSession(request);
  return { params: request.params };
}

export const pairingExamples = {
  listPairingSessions: () => ({}),
  getPairingSession: savedSession,
  findEventPairings: async ({ owner, group }) => ({
    params: { eventId: (await addEvent(owner, group)).id },
  }),
  savePairingSession: firstSave,
  activatePairingSession: savedSession,
  deletePairingSession: savedSession,
};
