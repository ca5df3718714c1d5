import { z } from 'zod';
import { deviceStore } from './deviceStore';

const pendingSignInSchema = z.object({ email: z.string(), codeExpiresAt: z.number() });
const INITIAL_STATE = { email: '', codeExpiresAt: 0 };

/** The address awaiting a code. Persisted, since opening the mail app can terminate this one. */
export const usePendingSignIn = deviceStore('pending-sign-in', pendingSignInSchema, INITIAL_STATE);

/** Returns to the address form, and keeps `email` for correction. */
export function discardPendingCode(): void {
  usePendingSignIn.setState({ codeExpiresAt: 0 });
}

export function clearPendingSignIn(): void {
  usePendingSignIn.setState(INITIAL_STATE);
}
