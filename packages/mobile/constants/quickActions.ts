/**
 * The tiles of Home and of the home-screen widget, in order. `home:actions.<id>` names each.
 * `symbol` is the SF Symbol that replaces `icon` where iOS draws it.
 */
export const quickActions = [
  { id: 'pairings', icon: 'shuffle-variant', symbol: 'shuffle', href: '/pairings/new' },
  { id: 'scoreboard', icon: 'scoreboard-outline', symbol: '21.square', href: '/scoreboard' },
  { id: 'timer', icon: 'timer-outline', symbol: 'timer', href: '/timer' },
  { id: 'board', icon: 'strategy', symbol: 'sportscourt', href: '/board' },
  { id: 'shuttle', icon: 'badminton', symbol: 'thermometer.medium', href: '/shuttle' },
  { id: 'match', icon: 'clipboard-edit-outline', symbol: 'list.clipboard', href: '/matches/new' },
  { id: 'cost', icon: 'currency-jpy', symbol: 'yensign', href: '/costs/new' },
  { id: 'rackets', icon: 'badminton-racket', symbol: 'figure.badminton', href: '/rackets' },
  { id: 'handbook', icon: 'book-open-variant', symbol: 'book', href: '/handbook' },
  { id: 'video', icon: 'movie-open-outline', symbol: 'film', href: '/videos' },
] as const;

/** The quick actions that a long press on the app's icon offers. */
export const iconShortcuts = quickActions.filter(({ id }) =>
  ['pairings', 'timer', 'board', 'match'].includes(id),
);
