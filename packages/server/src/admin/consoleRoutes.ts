import { ApiError } from '@hanekumi/shared';
import cookieParser from 'cookie-parser';
import express from 'express';
import multer from 'multer';
import type { Dependencies } from '../dependencies';
import { MAX_FILE_BYTES } from '../modules/imports/fileLimits';
import { assetRoutes } from './assets/assetRoutes';
import { consoleRequest, languageOf } from './consoleRequest';
import { consoleCookies } from './cookies';
import { sections } from './sections';
import { replySender } from './sendReply';
import { showFailure } from './showFailure';
import { requireOperator, signInRoutes } from './signIn/signInRoutes';

const readFields = express.urlencoded({ limit: '1mb', parameterLimit: 5000 });
const readUpload = multer({
  limits: { fileSize: MAX_FILE_BYTES, fields: 20 },
  defParamCharset: 'utf8',
}).single('file');

/** The operator's console: everything under /admin. */
export function consoleRoutes(dependencies: Dependencies): express.Router {
  const { db, settings, logger } = dependencies;
  const cookies = consoleCookies(settings);
  const menu = sections.flatMap(({ menu }) => menu ?? []).sort((a, b) => a.position - b.position);
  const send = replySender(cookies, menu, settings.PUBLIC_URL);
  const router = express.Router();

  router.use(assetRoutes(sections.flatMap(({ styles }) => styles ?? [])));
  router.use('/admin', cookieParser(settings.SIGNING_SECRET), readFields);
  router.use('/admin', (request, response, next) => {
    response.set('Cache-Control', 'no-store');
    if (request.query.language) cookies.set(response, 'language', languageOf(request));
    next();
  });
  router.use(signInRoutes(dependencies, cookies, send));

  // In this order, so that no stranger's upload is read and an upload's token can be checked.
  router.use('/admin', requireOperator(db), readUpload, cookies.csrf.doubleCsrfProtection);
  router.get('/admin', (_request, response) => response.redirect(menu[0]?.href ?? '/'));
  for (const [route, handle] of sections.flatMap(({ routes }) => Object.entries(routes))) {
    const [method, path = ''] = route.split(' ');
    router[method === 'GET' ? 'get' : 'post'](path, async (request, response) => {
      send(response, await handle(consoleRequest(dependencies, request)));
    });
  }

  router.use('/admin', () => {
    throw new ApiError('not_found');
  });
  router.use('/admin', showFailure(logger, cookies, send));
  return router;
}
