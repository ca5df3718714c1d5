import { contract, createApi, hasErrorCode, type Transport } from '@hanekumi/shared';
import { useConnection } from '../../store/connection';
import { useSession } from '../../store/session';
import { recheckConnection } from '../connection';
import { parts } from '../parts';
import { createSignal } from '../signal';
import { NetworkError } from './backend';

const tokenRefused = createSignal();
export const onTokenRefused = tokenRefused.listen;

const currentToken = (): string | undefined => useSession.getState().session?.token;

export const callApi: Transport = async (name, request) => {
  const { state } = useConnection.getState();
  if (state === 'offline') throw new NetworkError('offline');
  const token = contract[name].access === 'public' ? undefined : currentToken();
  try {
    const response = await parts().backend(name, request, token);
    if (state === 'unreachable') recheckConnection();
    return response;
  } catch (error) {
    if (error instanceof NetworkError && state === 'online') recheckConnection();
    // A late refusal of an earlier token must not end the session that replaced it.
    if (hasErrorCode(error, 'unauthorized') && token && token === currentToken()) {
      await tokenRefused.emit();
    }
    throw error;
  }
};

export const api = createApi(callApi);
