import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { api } from './api/api';

export function reportCrash(error: Error): void {
  console.error(error);
  const body = {
    message: String(error).slice(0, 500),
    stack: error.stack?.slice(0, 4000) ?? '',
    platform: Platform.OS,
    version: Constants.expoConfig?.version ?? '',
  };
  // A report that cannot be sent is not worth a second one.
  void Promise.allSettled([api.reportCrash({ body })]);
}
