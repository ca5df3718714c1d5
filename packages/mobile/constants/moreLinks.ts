/** The rows of the More tab. `more:sections.<id>` and `more:links.<id>` name them. */
export const moreSections = [
  {
    id: 'records',
    links: [
      { id: 'matches', icon: 'clipboard-text-outline', href: '/matches' },
      { id: 'rackets', icon: 'badminton-racket', href: '/rackets' },
      { id: 'costs', icon: 'currency-jpy', href: '/costs' },
      { id: 'pairings', icon: 'shuffle-variant', href: '/pairings' },
      { id: 'videos', icon: 'movie-open-outline', href: '/videos' },
    ],
  },
  {
    id: 'tools',
    links: [
      { id: 'scoreboard', icon: 'scoreboard-outline', href: '/scoreboard' },
      { id: 'timer', icon: 'timer-outline', href: '/timer' },
      { id: 'board', icon: 'strategy', href: '/board' },
      { id: 'drills', icon: 'run-fast', href: '/drills' },
      { id: 'shuttle', icon: 'badminton', href: '/shuttle' },
      { id: 'handbook', icon: 'book-open-variant', href: '/handbook' },
    ],
  },
  {
    id: 'tournaments',
    links: [
      { id: 'tournaments', icon: 'trophy-outline', href: '/tournaments' },
      { id: 'history', icon: 'chart-bar', href: '/history' },
      { id: 'ranking', icon: 'podium', href: '/ranking' },
      { id: 'map', icon: 'map-marker-outline', href: '/map' },
    ],
  },
  {
    id: 'account',
    links: [
      { id: 'friends', icon: 'account-multiple-outline', href: '/friends' },
      { id: 'scan', icon: 'qrcode-scan', href: '/scan' },
      { id: 'inbox', icon: 'bell-outline', href: '/inbox' },
      { id: 'unsent', icon: 'cloud-upload-outline', href: '/unsent' },
      { id: 'settings', icon: 'cog-outline', href: '/settings' },
      { id: 'account', icon: 'shield-account-outline', href: '/account' },
    ],
  },
] as const;
