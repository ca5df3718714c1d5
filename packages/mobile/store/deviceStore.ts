import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { i18n } from '../services/i18n';
import { toast } from './toasts';

type Loaded<State> = State & { loaded: boolean };

const storage: StateStorage = {
  ...AsyncStorage,
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(() => toast.error(i18n.t('system:failure.storageFull'))),
};

/** State that outlives a restart and needs no account. Screens wait for `loaded`. */
export function deviceStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initial: NoInfer<State>,
): UseBoundStore<StoreApi<Loaded<State>>> {
  const store: UseBoundStore<StoreApi<Loaded<State>>> = create<Loaded<State>>()(
    persist((): Loaded<State> => ({ ...initial, loaded: false }), {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (stored, current) => ({ ...current, ...schema.safeParse(stored).data }),
      onRehydrateStorage: () => () => store.setState((state) => ({ ...state, loaded: true })),
    }),
  );
  return store;
}
