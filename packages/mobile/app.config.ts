import 'tsx/cjs';
import { APP_LINK_PATH_PREFIXES, APP_SCHEME } from '@hanekumi/shared/src/links/appLinks';
import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './config/buildSettings';
import { blockedAndroidPermissions, iosPermissionTexts } from './config/permissions';
import { buildPlugins } from './config/plugins';
import { withAsyncStorageSize } from './config/withAsyncStorageSize';
import { withServerUrlCheck } from './config/withServerUrlCheck';
import { palettes } from './constants/palettes';

const settings = readBuildSettings(process.env);
const linkOrigin = settings.APP_URL ?? settings.SERVER_URL;
// The systems verify links over https only.
const linkHosts = linkOrigin?.startsWith('https://') ? [new URL(linkOrigin).hostname] : [];

export const appConfig: ExpoConfig = {
  name: 'Hanekumi',
  slug: 'hanekumi',
  scheme: APP_SCHEME,
  version: '1.0.0',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.brand,
  locales: {
    en: { ios: iosPermissionTexts.en },
    ja: {
      ios: { CFBundleDisplayName: '羽組', ...iosPermissionTexts.ja },
      android: { app_name: '羽組' },
    },
  },
  ios: {
    bundleIdentifier: settings.APP_ID,
    appleTeamId: settings.APPLE_TEAM_ID,
    buildNumber: String(settings.BUILD_NUMBER),
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: iosPermissionTexts.en,
  },
  android: {
    package: settings.APP_ID,
    versionCode: settings.BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.brand,
    },
    blockedPermissions: blockedAndroidPermissions,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single' },
  plugins: buildPlugins(settings),
  extra: {
    serverUrl: settings.SERVER_URL,
    appUrl: settings.APP_URL,
    hasAndroidMapsKey: settings.ANDROID_MAPS_API_KEY !== undefined,
  },
};

// A plugin mutates its argument, and `dev/` and `test/` derive their configs from `appConfig`.
export default withServerUrlCheck(withAsyncStorageSize({ ...appConfig }), settings.SERVER_URL);
