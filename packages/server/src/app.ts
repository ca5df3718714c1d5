import { API_PREFIX, ApiError } from '@hanekumi/shared';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { consoleRoutes } from './admin/consoleRoutes';
import type { Dependencies } from './dependencies';
import { createApiRoutes } from './http/apiRoutes';
import { createOpenApiRoutes } from './http/openApi';
import { createAppLinkRoutes } from './http/appLinkFiles';
import { signInCallback } from './http/signInCallback';
import { createWebAppRoutes } from './http/webApp';
import { answerErrors } from './middleware/answerErrors';
import { securityHeaders } from './middleware/securityHeaders';
import { VIDEO_FILES_PATH } from './modules/videos/signedUrls';
import { videoFileRoutes } from './modules/videos/videoFileRoutes';
import { createPrivacyPageRoutes } from './privacyPage/privacyPageRoutes';

export function createApp(dependencies: Dependencies): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.disable('x-powered-by');

  // Any origin may call: the API takes bearer tokens, which a browser never sends by itself.
  app.use(API_PREFIX, cors({ maxAge: 7200 }), createApiRoutes(dependencies));

  app.use(securityHeaders(settings));
  app.use(compression());
  app.use(VIDEO_FILES_PATH, videoFileRoutes(dependencies));
  app.use(API_PREFIX, createOpenApiRoutes());
  app.use(consoleRoutes(dependencies));
  app.use(signInCallback(settings));
  app.use(createAppLinkRoutes(settings));
  app.use(createPrivacyPageRoutes(settings));
  app.use(createWebAppRoutes(settings));

  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(answerErrors(logger));
  return app;
}
