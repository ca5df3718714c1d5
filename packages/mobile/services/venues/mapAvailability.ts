import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map view crashes an Android app that was built without ANDROID_MAPS_API_KEY. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}
