import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hanekumi',
  slug: 'hanekumi',
  scheme: 'hanekumi',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
