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

function readAppUrl(): string {
  if (Platform.OS === 'web') return globalThis.location.origin;
  return (Constants.expoConfig?.extra?.appUrl as string | undefined) ?? serverUrl;
}

/** The origin of links that open the app. It differs from `serverUrl` if `APP_URL` is set. */
export const appUrl = readAppUrl();
