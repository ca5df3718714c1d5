import { ApiError } from '@hanekumi/shared';
import { sql, type SQL } from 'drizzle-orm';
import { getConnection, type Database } from './connection';

/** The first row; none means that the request named something that does not exist. */
export function firstRow<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new ApiError('not_found');
  return rows[0];
}

/**
 * PostgreSQL assumes that an optional filter matches almost no rows, and so sorts every match
 * instead of reading an ordered index up to the limit. It assumes half the rows for this form.
 */
export function hideSelectivity(condition: SQL | undefined): SQL {
  return sql`coalesce(${condition}, false)`;
}

/** Builds and plans a frequent query once. Building its SQL can cost more than running it. */
export function prepared<Statement>(
  name: string,
  build: (db: Database) => { prepare(name: string): Statement },
): (db: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (db) => {
    const connection = getConnection(db);
    const statement = statements.get(connection) ?? build(connection).prepare(name);
    statements.set(connection, statement);
    return statement;
  };
}
