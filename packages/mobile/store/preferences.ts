import type { Language, TensionUnit } from '@hanekumi/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: 'system' | Language;
  theme: 'system' | 'light' | 'dark';
  tensionUnit: TensionUnit;
}

/** True once storage has been read, even if that failed and the defaults stand. */
export const usePreferencesLoaded = create<boolean>(() => false);

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system', tensionUnit: 'lb' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => usePreferencesLoaded.setState(true),
  }),
);

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}
