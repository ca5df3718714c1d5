import type { ExpoConfig } from 'expo/config';
import type { WidgetName } from '../widgets/widgetContent';

interface GalleryEntry {
  name: WidgetName;
  label: string;
  description: string;
  size: 'small' | 'medium';
}

// Neither plugin localises the widget gallery, so each text holds both languages.
const galleryEntries: GalleryEntry[] = [
  {
    name: 'NextEvent',
    label: '次の予定 / Next event',
    description: '次の予定と自分の出欠 / Your next event and answer',
    size: 'small',
  },
  {
    name: 'QuickActions',
    label: 'クイック操作 / Quick actions',
    description: 'よく使う10の機能 / Ten tools, one tap away',
    size: 'medium',
  },
  {
    name: 'Restring',
    label: '張り替え / Restring',
    description: '張り替えからの日数 / Days since the last restring',
    size: 'small',
  },
  {
    name: 'MonthMatches',
    label: '今月の試合 / Matches',
    description: '今月の試合数と勝敗 / Matches played this month',
    size: 'small',
  },
];

const iosFamilies = { small: 'systemSmall', medium: 'systemMedium' };
const androidWidths = {
  small: { minWidth: '110dp', targetCellWidth: 2 },
  medium: { minWidth: '250dp', targetCellWidth: 4 },
};

/** Android's minimum. It bounds how late a widget rolls over after midnight. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60_000;

const ICON_FONT_PATH =
  './../../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

export function buildWidgetPlugins(appId: string): NonNullable<ExpoConfig['plugins']> {
  const iosWidgets = galleryEntries.map(({ name, label, description, size }) => ({
    name,
    displayName: label,
    description,
    ios: { supportedFamilies: [iosFamilies[size]], contentMarginsDisabled: true },
  }));
  const androidWidgets = galleryEntries.map(({ size, ...entry }) => ({
    ...entry,
    ...androidWidths[size],
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  }));
  return [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: iosWidgets,
      },
    ],
    ['react-native-android-widget', { fonts: [ICON_FONT_PATH], widgets: androidWidgets }],
  ];
}
