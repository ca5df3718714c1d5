import {
  ApiError,
  emailSchema,
  type Account,
  type Session,
  type SignInProvider,
  type SocialProof,
} from '@hanekumi/shared';
import { and, eq } from 'drizzle-orm';
import type { Identity } from '../../adapters/identityProvider';
import { acquireAdvisoryLock } from '../../db/advisoryLock';
import type { Database } from '../../db/connection';
import { firstRow } from '../../db/queries';
import type { Dependencies } from '../../dependencies';
import { loggable } from '../../logger';
import { findOrCreateAccount, getAccount } from './accounts.service';
import { identities } from './accounts.tables';
import { openSession } from './sessions.service';

export const SIGN_IN_CALLBACK_PATH = '/auth/callback';

/** A provider that does not answer is left out, so that it gets no dead button. */
export async function listProviders({
  identityProviders,
  settings,
  logger,
}: Dependencies): Promise<SignInProvider[]> {
  const redirectUri = settings.PUBLIC_URL + SIGN_IN_CALLBACK_PATH;
  const offers = identityProviders.map(async (provider) => {
    try {
      return [
        { ...provider, redirectUri, authorizationEndpoint: await provider.authorizationEndpoint() },
      ];
    } catch (error) {
      logger.warn('A sign-in provider is not answering', {
        issuer: provider.issuer,
        ...loggable(error),
      });
      return [];
    }
  });
  return (await Promise.all(offers)).flat();
}

async function accountOf(
  tx: Database,
  issuer: string,
  { subject, verifiedEmail }: Identity,
): Promise<Account> {
  // Without the lock, two simultaneous first sign-ins would both insert the identity.
  await acquireAdvisoryLock(tx, `identity:${issuer}:${subject}`);
  const [known] = await tx
    .select()
    .from(identities)
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
  if (known) return getAccount(tx, known.userId);
  // Only letter case is forgiven: a look-alike address that folds into someone's is not theirs.
  const email = verifiedEmail?.toLowerCase();
  const account = await findOrCreateAccount(
    tx,
    email && emailSchema.safeParse(email).data === email ? email : null,
  );
  await tx.insert(identities).values({ issuer, subject, userId: account.id });
  return account;
}

export async function signInWithProvider(
  { db, identityProviders, settings, logger }: Dependencies,
  { issuer, ...proof }: SocialProof,
): Promise<Session> {
  const identity = await firstRow(
    identityProviders.filter((provider) => provider.issuer === issuer),
  )
    .identify({ ...proof, redirectUri: settings.PUBLIC_URL + SIGN_IN_CALLBACK_PATH })
    .catch((error: unknown) => {
      logger.warn('A social sign-in was refused', { issuer, ...loggable(error) });
      throw new ApiError('social_sign_in_failed');
    });
  return db.transaction(async (tx) => openSession(tx, await accountOf(tx, issuer, identity)));
}
