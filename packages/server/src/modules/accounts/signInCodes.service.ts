import { randomInt } from 'node:crypto';
import {
  ApiError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type Language,
  type Session,
} from '@hanekumi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { now } from '../../db/columns';
import type { Database } from '../../db/connection';
import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';
import { keyedHash } from '../../utils/secrets';
import { spendLimit } from '../limits/limits.service';
import { findOrCreateAccount } from './accounts.service';
import { signInCodes } from './accounts.tables';
import { openSession } from './sessions.service';
import { signInMail } from './signInMail';

const MAX_TRIES = 5;
const CODES_IN_A_ROW = { calls: 5, seconds: 15 * 60 };
const CODES_A_DAY = { calls: 20, seconds: 24 * 60 * 60 };

/** Mails a new code at once, outside the job queue. It replaces any earlier code. */
export async function sendSignInCode(
  { db, mailer, settings, logger }: Dependencies,
  email: string,
  language: Language,
): Promise<void> {
  await spendLimit(db, `codes-in-a-row:${email}`, CODES_IN_A_ROW);
  await spendLimit(db, `codes-a-day:${email}`, CODES_A_DAY);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const fresh = {
    codeHash: keyedHash(settings.SIGNING_SECRET, `${email}:${code}`),
    tries: 0,
    expiresAt: addMinutes(new Date(), SIGN_IN_CODE_MINUTES).toISOString(),
  };
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });

  try {
    await mailer.send({ to: email, ...signInMail[language](code) });
  } catch (error) {
    logger.error('A sign-in code could not be mailed', loggable(error));
    throw new ApiError('mail_failed');
  }
}

export async function signInWithCode(
  { db, settings }: Dependencies,
  email: string,
  code: string,
): Promise<Session> {
  const forAddress = eq(signInCodes.email, email);
  // The try is counted first and in one statement, so that parallel guesses get no extra ones.
  const counted = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, now)));
  if (!counted.rowCount) throw new ApiError('code_expired');

  const codeHash = keyedHash(settings.SIGNING_SECRET, `${email}:${code}`);
  return db.transaction(async (tx) => {
    const used = await tx
      .delete(signInCodes)
      .where(and(forAddress, eq(signInCodes.codeHash, codeHash)));
    if (!used.rowCount) throw new ApiError('code_wrong');
    return openSession(tx, await findOrCreateAccount(tx, email));
  });
}

export async function deleteExpiredCodes(db: Database): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
}
