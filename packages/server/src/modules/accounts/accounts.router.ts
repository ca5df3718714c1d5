import type { accountEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { getAccount, saveLanguage, saveProfile } from './accounts.service';
import { revokeSession } from './sessions.service';
import { sendSignInCode, signInWithCode } from './signInCodes.service';
import { listProviders, signInWithProvider } from './socialSignIn.service';

export const accountRouter: Router<typeof accountEndpoints> = {
  requestSignInCode: (dependencies, { body }) =>
    sendSignInCode(dependencies, body.email, body.language),
  createSession: (dependencies, { body }) =>
    body.method === 'social'
      ? signInWithProvider(dependencies, body)
      : signInWithCode(dependencies, body.email, body.code),
  listSignInProviders: listProviders,
  deleteSession: ({ db }, { tokenHash }) => revokeSession(db, tokenHash),
  getAccount: ({ db }, { userId }) => getAccount(db, userId),
  saveProfile: ({ db }, { userId, body }) => saveProfile(db, userId, body),
  saveLanguage: ({ db }, { userId, body }) => saveLanguage(db, userId, body.language),
};
