import Constants from 'expo-constants';

const configured = Constants.expoConfig?.extra?.serverUrl as string | undefined;

/** A browser build with no address set talks to the server that served it. */
export const serverUrl: string = configured ?? location.origin;
