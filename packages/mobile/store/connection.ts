import { create } from 'zustand';

/** `unreachable`: the phone has a network, but our server does not answer on it. */
export type ConnectionState = 'online' | 'offline' | 'unreachable';

export const useConnection = create<{ state: ConnectionState }>(() => ({ state: 'online' }));

export function useIsOffline(): boolean {
  return useConnection(({ state }) => state !== 'online');
}
