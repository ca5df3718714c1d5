export const roster = {
  title: 'Roster',
  tag: 'Roster',
  add: 'Add to roster',
  edit: 'Edit roster entry',
  empty: 'For people without the app',
  emptyHint:
    'Add pupils or members with no smartphone. You answer for them, and they join pairings.',
  name: 'Name',
  saveAndAdd: 'Save and add another',
  saved: 'Saved {{name}}',
  remove: 'Remove from roster',
  removeQuestion: 'Remove {{name}}?',
  removeEffect: 'Their answers and past attendance are deleted too.',
};
