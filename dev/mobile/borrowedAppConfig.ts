import { appConfig } from '@hanekumi/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

/** The real app's configuration, with its file paths as seen from `dev/` or `test/`. */
export const borrowedAppConfig = JSON.parse(
  JSON.stringify(appConfig).replaceAll('"./', '"../packages/mobile/'),
) as ExpoConfig;
