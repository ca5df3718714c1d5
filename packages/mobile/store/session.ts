import type { Account, Session } from '@hanekumi/shared';
import { createContext, useContext } from 'react';
import { create } from 'zustand';

interface SessionState {
  /** False until the device's storage has been read. */
  restored: boolean;
  session: Session | null;
  /** The server refused the last token. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  restored: false,
  session: null,
  expired: false,
}));

/** The session once storage has been read, for code that runs without a screen. */
export function restoredSession(): Promise<Session | null> {
  return new Promise((resolve) => {
    const check = ({ restored, session }: SessionState): void => {
      if (!restored) return;
      unsubscribe();
      resolve(session);
    };
    const unsubscribe = useSession.subscribe(check);
    check(useSession.getState());
  });
}

/** A context, so that a screen keeps its account through the render in which it is signed out. */
export const AccountContext = createContext<Account | null>(null);

/** The signed-in user, on a screen that needs one. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('This screen needs an account');
  return account;
}
