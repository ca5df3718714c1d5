import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/connection';

/** What one module holds about a user. Each module with such data has a `.privacy.ts` file. */
export interface PersonalData {
  /** Its key in the exported file. */
  name: string;
  /** The tables that it answers for. A test fails if a table refers to users and none lists it. */
  tables: PgTable[];
  /** Plain JSON, with no secrets and nothing that is private to someone else. */
  export(db: Database, userId: string): Promise<unknown>;
  /**
   * Does what foreign keys cannot, in the transaction that deletes the account. Work outside the
   * database belongs in a job that is added here. Throwing an `ApiError` refuses the deletion.
   */
  beforeDeletion?(tx: Database, userId: string): Promise<void>;
}
