import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '../constants/palettes';
import { usePreferences } from '../store/preferences';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

const light: Theme = { scheme: 'light', colors: palettes.light };
const dark: Theme = { scheme: 'dark', colors: palettes.dark };

export const ThemeContext = createContext(light);

/** Works out the theme for the root, so that only one component listens to the system. */
export function usePreferredTheme(): Theme {
  const system = useColorScheme();
  const chosen = usePreferences((preferences) => preferences.theme);
  return (chosen === 'system' ? system : chosen) === 'dark' ? dark : light;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
