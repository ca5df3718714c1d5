import type { RequestListener } from 'node:http';
import { appUrl } from '../addresses';

/** Shared event links point to the server, but in development Metro serves the browser build. */
export function redirectEventLinks(app: RequestListener): RequestListener {
  return (request, response) => {
    if (!request.url?.startsWith('/events/')) return app(request, response);
    response.writeHead(302, { location: appUrl + request.url }).end();
  };
}
