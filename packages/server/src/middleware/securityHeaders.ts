import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings';

/** JSON is never rendered as a page, so the API needs none of the page policies below. */
export const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

/** The browser may load from this server, and from the hosts that the settings name. */
export function securityHeaders({ MAP_TILE_URL }: Settings): RequestHandler {
  const tileHosts = MAP_TILE_URL?.replace('{s}', '*').match(/^https?:\/\/[^/]+/) ?? [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tileHosts],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // It would cut the sign-in pop-up off from the page that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'same-site' },
    // Tile servers ask for the origin; an invite's token is in the path, which stays private.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
