export const eventsErrorTexts = {
  event_ends_before_start: 'The end must come after the start.',
  event_too_long: 'An event can last 14 days at most.',
  answer_deadline_after_start: 'The deadline must come before the start.',
  too_many_events: 'There can be 400 upcoming events at most. Delete some first.',
  event_cancelled: 'This event was cancelled.',
  answers_closed: 'The deadline has passed. Ask an admin to change your answer.',
  roster_full: 'A roster holds 300 people at most.',
};
