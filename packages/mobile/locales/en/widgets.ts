export const widgets = {
  headings: { nextEvent: 'Next event', restring: 'Since restring', monthMatches: 'This month' },
  today: 'Today',
  tomorrow: 'Tomorrow',
  noEvents: 'No upcoming events',
  openCalendar: 'Open calendar',
  days_one: 'day',
  days_other: 'days',
  matches_one: 'match',
  matches_other: 'matches',
  signIn: 'Sign in to Hanekumi to see this',
  openToUpdate: 'Open Hanekumi to update',
};
