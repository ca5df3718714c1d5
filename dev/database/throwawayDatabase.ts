import { randomBytes } from 'node:crypto';
import { connectionAdvice } from './connectionAdvice';
import {
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  dropDatabase,
  siblingDatabaseUrl,
} from './localServer';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database beside the development one, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `hanekumi_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url).catch((error: unknown) => {
    throw new Error(connectionAdvice(error, url));
  });
  return { url, drop: () => dropDatabase(url) };
}
