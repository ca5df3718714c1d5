/** The tiles of Home and of the home-screen widget, in order. `home:actions.<id>` names each. */
export const quickActions = [
  { id: 'pairings', icon: 'shuffle-variant', href: '/pairings/new' },
  { id: 'scoreboard', icon: 'scoreboard-outline', href: '/scoreboard' },
  { id: 'timer', icon: 'timer-outline', href: '/timer' },
  { id: 'board', icon: 'strategy', href: '/board' },
  { id: 'shuttle', icon: 'badminton', href: '/shuttle' },
  { id: 'match', icon: 'clipboard-edit-outline', href: '/matches/new' },
  { id: 'cost', icon: 'currency-jpy', href: '/costs/new' },
  { id: 'rackets', icon: 'tennis', href: '/rackets' },
  { id: 'handbook', icon: 'book-open-variant', href: '/handbook' },
  { id: 'video', icon: 'movie-open-outline', href: '/videos' },
] as const;
