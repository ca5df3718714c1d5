import { api } from '../api/api';
import { currentLanguage } from '../i18n';
import { signIn } from '../session/sessionLifecycle';

export function requestCode(email: string): Promise<void> {
  return api.requestSignInCode({ body: { email, language: currentLanguage() } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await signIn(await api.createSession({ body: { email, code } }));
}
