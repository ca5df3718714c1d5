import { ApiError, type PaymentOutcome } from '@hanekumi/shared';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';
import type { EntryRow } from './tournamentQueries';
import { divisions, entries, tournaments } from './tournaments.tables';

/** Null takes a payment back: a slip of the operator's, or a refund. */
export function recordPayment(
  db: Database,
  entryId: string,
  paidBy: EntryRow['paidBy'],
): Promise<void> {
  return db.transaction(async (tx) => {
    const isEntry = eq(entries.id, entryId);
    const entry = firstRow(await tx.select().from(entries).where(isEntry).for('update'));
    const activeStatus = paidBy ? 'paid' : 'submitted';
    const status = entry.status === 'cancelled' ? entry.status : activeStatus;
    await tx.update(entries).set({ paidBy, status }).where(isEntry);
  });
}

/** The entry stays locked while the gateway works, so a second tap cannot pay it twice. */
export function payEntry(
  { db, logger, paymentGateway }: Dependencies,
  userId: string,
  entryId: string,
): Promise<PaymentOutcome> {
  return db.transaction(async (tx) => {
    const { status, feeYen } = firstRow(
      await tx
        .select({ status: entries.status, feeYen: tournaments.feeYen })
        .from(entries)
        .innerJoin(divisions, eq(divisions.id, entries.divisionId))
        .innerJoin(tournaments, eq(tournaments.id, divisions.tournamentId))
        .where(and(eq(entries.id, entryId), eq(entries.userId, userId)))
        .for('update', { of: entries }),
    );
    if (status === 'paid') return 'paid';
    if (status === 'cancelled' || !feeYen) throw new ApiError('nothing_to_pay');
    if (!paymentGateway) throw new ApiError('payment_unavailable');

    const outcome = await paymentGateway.pay(entryId).catch((error: unknown) => {
      logger.error('Payment gateway failed', { entryId, ...loggable(error) });
      return 'failed' as const;
    });
    if (outcome === 'paid') await recordPayment(tx, entryId, 'gateway');
    return outcome;
  });
}
