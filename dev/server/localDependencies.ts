import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMediaStore } from '@hanekumi/server/src/adapters/mediaStore';
import { connectDatabase } from '@hanekumi/server/src/db/connection';
import type { Dependencies } from '@hanekumi/server/src/dependencies';
import { createLogger } from '@hanekumi/server/src/logger';
import { readSettings } from '@hanekumi/server/src/settings';
import { randomToken } from '@hanekumi/server/src/utils/secrets';
import { createFfmpegCutter } from '@hanekumi/server/src/video/ffmpegCutter';
import { approvingGateway } from './approvingGateway';
import type { Mailbox } from './mailbox';
import { seasonalWeather } from './seasonalWeather';

/** The server's parts for development and tests: a real database, and stand-ins for the rest. */
export function localDependencies(
  environment: Record<string, string | undefined>,
  mailbox: Mailbox,
): Dependencies {
  const settings = readSettings({
    SIGNING_SECRET: randomToken(),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'hanekumi@example.com',
    ...environment,
    MEDIA_DIR: environment.MEDIA_DIR ?? mkdtempSync(path.join(tmpdir(), 'hanekumi-media-')),
  });
  const logger = createLogger('error');
  return {
    settings,
    logger,
    db: connectDatabase(settings.DATABASE_URL, logger),
    identityProviders: [],
    mailer: mailbox,
    mediaStore: createMediaStore(settings.MEDIA_DIR),
    paymentGateway: approvingGateway,
    videoCutter: createFfmpegCutter(settings.FFMPEG_PATH),
    weather: seasonalWeather,
  };
}
