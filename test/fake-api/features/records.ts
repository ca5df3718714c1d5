import { RECORD_CHANGES_PAGE, supersedes } from '@hanekumi/shared';

export const recordsFake = (world) => {
  let version = 0;
  /** In version order. */
  const states = new Map();
  const listStates = (userId) => [...states.values()].filter((state) => state.userId === userId);

  function change(userId, id, generation, record) {
    const key = `${userId}/${id}`;
    const held = states.get(key);
    if (!supersedes(generation, held)) return held;
    const state = { userId, id, generation, record, deleted: !record, version: ++version };
    states.delete(key);
    states.set(key, state);
    return state;
  }

  world.addRecords = (userId, ...records) =>
    records.forEach((record) => change(userId, record.id, record.generation, record));
  world.recordsOf = (userId) => listStates(userId).flatMap(({ record }) => record ?? []);

  return {
    listRecordChanges: ({ userId, query }) => {
      const later = listStates(userId).filter((state) => state.version > query.after);
      return {
        changes: later.slice(0, RECORD_CHANGES_PAGE),
        hasMore: later.length > RECORD_CHANGES_PAGE,
      };
    },
    saveRecord: ({ userId, body }) => change(userId, body.id, body.generation, body),
    deleteRecord: ({ userId, params, query }) =>
      change(userId, params.recordId, query.generation, null),
  };
};
