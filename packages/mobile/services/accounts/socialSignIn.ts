import { ApiError, APP_SCHEME, type SignInProvider } from '@hanekumi/shared';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { api } from '../api/api';
import { signIn } from '../session/sessionLifecycle';

/** Resolves quietly if the person backs out. */
export async function signInWithProvider({
  issuer,
  clientId,
  redirectUri,
  authorizationEndpoint,
}: SignInProvider): Promise<void> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    usePKCE: true,
    // The server's callback reads the platform to know where to send the answer.
    state: `${Platform.OS}.${randomUUID()}`,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const visit = await openAuthSessionAsync(
    url,
    makeRedirectUri({ scheme: APP_SCHEME, path: 'sign-in-return' }),
  );
  if (visit.type !== 'success') return;

  const answer = request.parseReturnUrl(visit.url);
  if (answer.type === 'error' && answer.params.error === 'access_denied') return;
  const code = answer.type === 'success' && answer.params.code;
  if (!code || !request.codeVerifier) throw new ApiError('social_sign_in_failed');
  const { codeVerifier } = request;
  await signIn(
    await api.createSession({ body: { method: 'social', issuer, code, codeVerifier, nonce } }),
  );
}
