import { realAdapters } from './adapters/realAdapters';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import type { Dependencies } from './dependencies';
import { createLogger, loggable } from './logger';
import { readSettings, SettingsError } from './settings';

const SHUTDOWN_DEADLINE_MS = 5000;

/** Starts a process's work, and returns the function that drains it. */
type Start = (dependencies: Dependencies) => Promise<() => Promise<unknown>>;

const logger = createLogger();

async function runUntilSignalled(start: Start): Promise<void> {
  const settings = readSettings(process.env);
  const db = connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(db);
  const drain = await start({ settings, logger, db, ...realAdapters(settings) });

  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS).unref();
  await drain();
  await db.$client.end();
}

/** The life of a production process: settings, migrations, real adapters, then a drained exit. */
export function runProcess(start: Start): void {
  runUntilSignalled(start).catch((error: unknown) => {
    if (error instanceof SettingsError) console.error(error.message);
    else logger.error('The process failed', loggable(error));
    process.exit(1);
  });
}
