import type { Account, Session } from '@hanekumi/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { parts } from '../parts';

const ACCOUNT_KEY = 'v1/account';

export async function readStoredSession(): Promise<Session | null> {
  const [token, account] = await Promise.all([
    parts().tokenStore.read(),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  return token && account ? { token, account: JSON.parse(account) as Account } : null;
}

export function storeAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function storeSession({ token, account }: Session): Promise<void> {
  // The token first: iOS keeps one through a reinstall, and it must never meet another's account.
  await parts().tokenStore.write(token);
  await storeAccount(account);
}

export async function clearStoredSession(): Promise<void> {
  await Promise.all([parts().tokenStore.clear(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}
