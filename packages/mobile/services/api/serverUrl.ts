import Constants from 'expo-constants';
import { Platform } from 'react-native';

function readServerUrl(): string {
  const configuredUrl = Constants.expoConfig?.extra?.serverUrl as string | undefined;
  if (configuredUrl) return configuredUrl;
  // A browser build without SERVER_URL calls the server that served it.
  if (Platform.OS === 'web') return globalThis.location.origin;
  throw new Error('SERVER_URL was not set when this app was built.');
}

export const serverUrl = readServerUrl();
