import { SIGN_IN_CODE_MINUTES } from '@hanekumi/shared';
import { addMinutes } from 'date-fns/addMinutes';
import { usePendingSignIn } from '../../store/pendingSignIn';
import { api } from '../api/api';
import { currentLanguage } from '../i18n';
import { signIn } from '../session/sessionLifecycle';

export async function requestCode(email: string): Promise<void> {
  await api.requestSignInCode({ body: { email, language: currentLanguage() } });
  const codeExpiresAt = addMinutes(new Date(), SIGN_IN_CODE_MINUTES).getTime();
  usePendingSignIn.setState({ email, codeExpiresAt });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await signIn(await api.createSession({ body: { email, code } }));
}
