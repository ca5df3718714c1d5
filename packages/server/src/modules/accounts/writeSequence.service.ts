import { ApiError, type SequenceMismatch } from '@hanekumi/shared';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { prepared } from '../../db/queries';
import { sessions } from './accounts.tables';

const incrementWriteSequence = prepared('increment_write_sequence', (db) =>
  db
    .update(sessions)
    .set({ writeSequence: sql`${sessions.writeSequence} + 1` })
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .returning({ expectedSequence: sql<number>`${sessions.writeSequence} - 1` }),
);

/**
 * Runs `write` only if `sequence` is the session's next number, so a request that the network
 * delayed cannot overwrite a later one. The session's row stays locked until `write` commits, and
 * a `write` that throws does not use up the number.
 */
export function runInSequence(
  db: Database,
  tokenHash: string,
  sequence: number,
  write: (tx: Database) => unknown,
): Promise<unknown> {
  return db.transaction(async (tx) => {
    const [session] = await incrementWriteSequence(tx).execute({ tokenHash });
    if (!session) throw new ApiError('unauthorized');
    if (sequence !== session.expectedSequence) {
      throw new ApiError('out_of_sequence', { details: session satisfies SequenceMismatch });
    }
    return write(tx);
  });
}
