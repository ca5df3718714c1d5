import type { Logger } from 'winston';
import type { Mailer } from './adapters/mailer';
import type { Weather } from './adapters/weather';
import type { PooledDatabase } from './db/connection';
import type { Settings } from './settings';

/** The outside parts that an entry point chooses. */
export interface Adapters {
  mailer: Mailer;
  weather: Weather | null;
}

export interface Dependencies extends Adapters {
  settings: Settings;
  logger: Logger;
  db: PooledDatabase;
}
