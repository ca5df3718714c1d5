/** The routes behind sign-in that mails, shared links, widgets and shortcuts point to. */
const PROTECTED_ROUTES = [
  'account',
  'costs',
  'events',
  'friends',
  'groups',
  'matches',
  'notification-settings',
  'pairings',
  'rackets',
  'tournaments',
  'videos',
];

/** An `http(s)` origin, or the app's own scheme, which has no host. */
const URL_PREFIX = /^(https?:\/\/[^/]+|\w+:)\/*/;

/** The app path in `url`, or null if it does not name a route behind sign-in. */
export function getProtectedPath(url: string): string | null {
  const path = url.replace(URL_PREFIX, '/');
  const [, route = ''] = path.split(/[/?]/);
  return PROTECTED_ROUTES.includes(route) ? path : null;
}
