import { APP_SCHEME } from '@hanekumi/shared';
import express from 'express';
import { SIGN_IN_CALLBACK_PATH } from '../modules/accounts/socialSignIn.service';
import type { Settings } from '../settings';

/**
 * Providers redirect only to an https address, so this one passes their answer on to the app or
 * the browser build. The code in it is useless without the PKCE verifier, which the app kept.
 */
export function signInCallback({ APP_URL }: Settings): express.Router {
  return express.Router().get(SIGN_IN_CALLBACK_PATH, (request, response) => {
    const { search, searchParams } = new URL(request.url, APP_URL);
    const fromBrowser = searchParams.get('state')?.startsWith('web.');
    response.redirect(`${fromBrowser ? `${APP_URL}/` : `${APP_SCHEME}://`}sign-in-return${search}`);
  });
}
