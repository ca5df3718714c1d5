import { Client } from 'pg';

/** One sentence that says what to do about a failure to reach or create the database. */
export function connectionAdvice(error: unknown, url: string): string {
  const { code, message } = error as { code?: string; message: string };
  const { host, port, user, database } = new Client(url);

  if (code === '28P01' || /password/i.test(message)) {
    return `PostgreSQL refused the password for "${user}": put the right role and password in DATABASE_URL (postgres://USER:PASSWORD@HOST/${database}).`;
  }
  if (code === '28000') {
    return `PostgreSQL has no role "${user}" that you may use: create it with \`sudo -u postgres createuser --createdb ${user}\`, or set DATABASE_URL.`;
  }
  if (code === '42501') {
    return `The role "${user}" may not create databases: run \`sudo -u postgres psql -c 'alter role "${user}" createdb'\`.`;
  }
  if (code?.startsWith('E') || /timeout/i.test(message)) {
    return `PostgreSQL is not answering at ${host}:${port}: start it, or set DATABASE_URL to a server that is running.`;
  }
  return `PostgreSQL said "${message}": check DATABASE_URL.`;
}
