import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DISPLAY_FONT } from '../../constants/tokens';
import { ThemeContext, usePreferredTheme } from '../../hooks/useTheme';
import '../../services/i18n';
import { usePreferencesLoaded } from '../../store/preferences';
import { KeyboardProvider } from './keyboard';
import { OverlayHost } from './Overlay';

/** Everything that the primitives need around them. */
export function UiRoot({ children }: { children: ReactNode }): ReactElement | null {
  const theme = usePreferredTheme();
  const preferencesLoaded = usePreferencesLoaded();
  const [fontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Inter_700Bold });
  const [iconFontLoaded, iconFontError] = useFonts(MaterialCommunityIcons.font);
  // Only a browser redraws text when its font arrives, and only there is this font a large download.
  const canDrawIcons = Platform.OS === 'web' || iconFontLoaded || iconFontError !== null;
  const { page } = theme.colors;

  useEffect(() => void setBackgroundColorAsync(page), [page]);

  if (!preferencesLoaded || !(fontLoaded || fontError) || !canDrawIcons) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            {children}
            <OverlayHost />
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
