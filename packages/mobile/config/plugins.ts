import type { ExpoConfig } from 'expo/config';
import { palettes } from '../constants/palettes';
import { iconShortcuts } from '../constants/quickActions';
import type { BuildSettings } from './buildSettings';
import { buildWidgetPlugins } from './widgetPlugins';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** `false` removes a permission that the plugin adds by default. */
const permissionPlugins: Plugins = [
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-calendar', { remindersPermission: false }],
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-image-picker', { microphonePermission: false }],
  [
    'expo-location',
    {
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-media-library', { granularPermissions: [] }],
  ['expo-secure-store', { faceIDPermission: false }],
];

const splashScreen = {
  image: './assets/splash-icon.png',
  imageWidth: 120,
  backgroundColor: palettes.light.page,
  dark: { backgroundColor: palettes.dark.page },
};

const shortcutIcons = Object.fromEntries(
  iconShortcuts.map(({ id }) => [
    `shortcut_${id}`,
    { foregroundImage: `./assets/shortcuts/${id}.png`, backgroundColor: palettes.light.brandTint },
  ]),
);

export function buildPlugins({ APP_ID, ANDROID_MAPS_API_KEY }: BuildSettings): Plugins {
  return [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palettes.light.brand }],
    ['expo-quick-actions', { androidIcons: shortcutIcons }],
    ['expo-splash-screen', splashScreen],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
    ...permissionPlugins,
    ...buildWidgetPlugins(APP_ID),
  ];
}
