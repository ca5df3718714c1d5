import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Fails `expo prebuild` unless `serverUrl` is https. A browser build runs no native mods. */
export const withServerUrlCheck: ConfigPlugin<string | undefined> = (config, serverUrl) => {
  function assertServerUrl<ModConfig>(modConfig: ModConfig): ModConfig {
    if (serverUrl?.startsWith('https://')) return modConfig;
    throw new Error(
      `A phone build needs an https:// SERVER_URL in packages/mobile/.env, but it is ${serverUrl ?? 'not set'}.`,
    );
  }
  return withAndroidManifest(withInfoPlist(config, assertServerUrl), assertServerUrl);
};
