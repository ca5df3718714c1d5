const calendarText = {
  en: 'Hanekumi adds the events you are attending to your calendar, and updates or removes them when they change.',
  ja: '参加する予定をカレンダーに追加し、変更や中止があれば更新するために使用します。',
};

const en = {
  NSCalendarsUsageDescription: calendarText.en,
  NSCalendarsFullAccessUsageDescription: calendarText.en,
  NSCameraUsageDescription: 'The camera scans the QR code of a group invite or a friend.',
  NSLocationWhenInUseUsageDescription:
    'Your location finds the temperature for the shuttle guide, and the venues near you.',
  NSPhotoLibraryUsageDescription: 'Hanekumi reads the match video that you choose to cut.',
  NSPhotoLibraryAddUsageDescription: 'Hanekumi saves your cut match video to the photo library.',
};

const ja: typeof en = {
  NSCalendarsUsageDescription: calendarText.ja,
  NSCalendarsFullAccessUsageDescription: calendarText.ja,
  NSCameraUsageDescription: 'グループへの招待や友だち追加のQRコードを読み取るために使用します。',
  NSLocationWhenInUseUsageDescription:
    'シャトル番号の目安になる気温の取得と、近くの施設の表示に使用します。',
  NSPhotoLibraryUsageDescription: '選んだ試合の動画を、カットするために読み込みます。',
  NSPhotoLibraryAddUsageDescription: 'カットした試合の動画を写真に保存するために使用します。',
};

/** The texts of iOS's permission dialogs. Android's dialogs take no text from the app. */
export const iosPermissionTexts = { en, ja };

/** Declared by Expo's template or by a library, and unused by the app. */
export const blockedAndroidPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
