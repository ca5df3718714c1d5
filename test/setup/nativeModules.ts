import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('@hanekumi/mobile/services/api/serverUrl', () => ({
  serverUrl: 'http://localhost',
  appUrl: 'https://club.example',
}));

// Reanimated's own mock leaves this hook out.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// Nothing is measured here, and FlashList draws no row until it is.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state = { isConnected: true, isInternetReachable: true };
  return {
    configure: jest.fn(),
    refresh: async () => state,
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      state = { isConnected, isInternetReachable: isConnected };
      listeners.forEach((listener) => listener(state));
    },
  };
});

jest.mock('expo-audio', () => {
  const player = { seekTo: async () => {}, play: jest.fn() };
  return { useAudioPlayer: () => player, setAudioModeAsync: async () => {} };
});

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const { Pressable, View } = require('react-native');
  const MapView = (props) => createElement(View, { ...props, testID: 'map' });
  return { __esModule: true, default: MapView, Marker: Pressable };
});

jest.mock('expo-widgets', () => {
  const widgets = {};
  const createWidget = (name, layout) => (widgets[name] = { layout, updateTimeline: jest.fn() });
  return { createWidget, widgets };
});
// Only the widget extension evaluates these modules.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

jest.mock('expo-quick-actions', () => ({
  __esModule: true,
  initial: undefined,
  setItems: jest.fn(async () => {}),
  addListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'hanekumi', extra: { hasAndroidMapsKey: true } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', currentTime: 0, addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: require('react-native').View };
});
jest.mock('expo-media-library', () => ({}));
