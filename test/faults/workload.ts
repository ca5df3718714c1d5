import { randomInt, randomUUID } from 'node:crypto';
import { aCost, deleteRequest, saveRequest } from '../api/recordBuilders';
import { pairingRequest } from '../pairing/sessions';

/**
 * Each write has a `key`, which names its row, and the `value` that the row must hold afterwards,
 * or null after a deletion. Values are unique, so a doubled write shows as a repeated value.
 */
export const STORED_ROWS_QUERY = `
  select id::text as key, memo as value from costs
  union all select id::text, body from chat_messages
  union all select event_id || ':' || person_id, note from attendance
  union all select id::text, session #>> '{revisions,0,writer}' from pairing_sessions`;

const pickRandom = (items) => items[randomInt(items.length)];

/** Returns a function that builds the next random write of `user`. */
export function createWorkload(user, group, events) {
  const costs = [];

  function buildCostSave(cost) {
    const memo = randomUUID();
    return {
      name: 'saveRecord',
      request: saveRequest({ ...cost, memo }),
      key: cost.id,
      value: memo,
    };
  }

  function buildCostCreation() {
    costs.push(aCost());
    return buildCostSave(costs.at(-1));
  }

  function buildCostDeletion() {
    const cost = costs.pop();
    return { name: 'deleteRecord', request: deleteRequest(cost), key: cost.id, value: null };
  }

  function buildMessage() {
    const [messageId, body] = [randomUUID(), randomUUID()];
    const request = { params: { groupId: group.id, messageId }, body: { body } };
    return { name: 'sendMessage', request, key: messageId, value: body };
  }

  function buildAnswer() {
    const [eventId, note] = [pickRandom(events).id, randomUUID()];
    const request = { params: { eventId }, body: { answer: pickRandom(['yes', 'no']), note } };
    return { name: 'answerEvent', request, key: `${eventId}:${user.id}`, value: note };
  }

  function buildPairingSession() {
    const request = pairingRequest(null);
    const value = request.body.revisions[0].writer;
    return { name: 'savePairingSession', request, key: request.params.sessionId, value };
  }

  return function buildWrite() {
    const percentile = randomInt(100);
    if (percentile < 45 || costs.length === 0) return buildCostCreation();
    if (percentile < 60) return buildCostSave(pickRandom(costs.slice(-3)));
    if (percentile < 65) return buildCostDeletion();
    if (percentile < 80) return buildMessage();
    return percentile < 95 ? buildAnswer() : buildPairingSession();
  };
}
