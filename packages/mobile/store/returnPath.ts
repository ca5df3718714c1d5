import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Where to go once signed in. Stored, since fetching the code from a mail app can end this one. */
export const useReturnPath = create(
  persist<{ path: string | null }>(() => ({ path: null }), {
    name: 'return-path',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
