import type { ExpoConfig } from 'expo/config';
import 'tsx/cjs';
import { borrowedAppConfig } from './mobile/borrowedAppConfig';

export default { ...borrowedAppConfig, name: 'Hanekumi Dev' } satisfies ExpoConfig;
