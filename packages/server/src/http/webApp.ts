import path from 'node:path';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import type { Settings } from '../settings';

/** Paths that the server answers itself. Every other page path is a route of the browser build. */
export const SERVER_PATH_PATTERN = /^\/(api|admin|auth|privacy|\.well-known)([/?]|$)/;

// The file names in these directories contain a content hash.
const IMMUTABLE_PATH_PATTERN = /^\/(_expo|assets)\//;

/** Serves the browser build. Any route path gets index.html, and the client routes from there. */
export function createWebAppRoutes({ WEB_DIR, APP_URL, PUBLIC_URL }: Settings): express.Router {
  const root = path.resolve(WEB_DIR);
  const serveImmutableFiles = serveCompressed(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { immutable: true, maxAge: '1y' },
  });
  return express
    .Router()
    .get(IMMUTABLE_PATH_PATTERN, serveImmutableFiles)
    .use(express.static(root))
    .get(/^[^.]*$/, (request, response, next) => {
      if (SERVER_PATH_PATTERN.test(request.path)) next();
      else if (APP_URL !== PUBLIC_URL) response.redirect(APP_URL + request.originalUrl);
      else response.sendFile('index.html', { root });
    });
}
