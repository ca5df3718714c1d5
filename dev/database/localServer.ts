import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, escapeLiteral } from 'pg';

// Where Linux packages and Homebrew put the socket. Through it, a stock server asks no password.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

const MISSING_DATABASE = '3D000';

/** `DATABASE_URL`, or else `hanekumi_dev` on the local server, as the current user. */
export function developmentDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPORT = '5432' } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socket ?? 'localhost';
  const user = PGUSER ?? userInfo().username;
  return `postgres:///hanekumi_dev?${new URLSearchParams({ host, user }).toString()}`;
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(url: string, statement: string): Promise<void> {
  return runStatement(siblingDatabaseUrl(url, 'postgres'), statement);
}

const getName = (url: string): string => new Client(url).database ?? '';
const quoteName = (url: string): string => escapeIdentifier(getName(url));

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'select');
  } catch (error) {
    if ((error as { code?: string }).code !== MISSING_DATABASE) throw error;
    await runMaintenanceStatement(
      url,
      `create database ${quoteName(url)} template template0 encoding 'UTF8'`,
    );
  }
}

export function allowConnections(url: string): Promise<void> {
  return runMaintenanceStatement(url, `alter database ${quoteName(url)} allow_connections true`);
}

/** Refuses new connections to the database at `url`, and terminates those of the current role. */
export async function refuseConnections(url: string): Promise<void> {
  await runMaintenanceStatement(url, `alter database ${quoteName(url)} allow_connections false`);
  await runMaintenanceStatement(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${escapeLiteral(getName(url))} and usename = current_user`,
  );
}

export async function dropDatabase(url: string): Promise<void> {
  // `drop ... with (force)` fails for a non-superuser while an autovacuum worker is connected.
  await refuseConnections(url);
  await runMaintenanceStatement(url, `drop database ${quoteName(url)}`);
}
