import { RECORD_CHANGES_PAGE, supersedes } from '@hanekumi/shared';

export const recordsFake = (world) => {
  let version = 0;
  let states = [];

  function change(userId, id, generation, record) {
    const held = states.find((state) => state.userId === userId && state.id === id);
    if (!supersedes(generation, held)) return held;
    const state = { userId, id, generation, record, deleted: !record, version: ++version };
    states = [...states.filter((other) => other !== held), state];
    return state;
  }

  world.addRecords = (userId, ...records) =>
    records.forEach((record) => change(userId, record.id, record.generation, record));
  world.recordsOf = (userId) =>
    states.flatMap((state) => (state.userId === userId && state.record) || []);

  return {
    listRecordChanges: ({ userId, query }) => {
      const later = states.filter(
        (state) => state.userId === userId && state.version > query.after,
      );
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
