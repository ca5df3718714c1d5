import express from 'express';

// Files in these folders have their content's hash in their name.
const HASHED_FOLDERS = /^\/(_expo|assets)\//;

/** Serves the browser build. Any page address gets its one HTML file, which routes by itself. */
export function webApp(folder: string): express.Router {
  const hashedFiles = express.static(folder, { immutable: true, maxAge: '1y' });
  return express
    .Router()
    .get(HASHED_FOLDERS, hashedFiles)
    .use(express.static(folder))
    .get(/^\/(?!api\/)[^.]*$/, (_request, response) => {
      response.sendFile('index.html', { root: folder });
    });
}
