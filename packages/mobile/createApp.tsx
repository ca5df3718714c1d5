import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';
import type { AppParts } from './services/parts';
import { startServices } from './services/startServices';

const routes = require.context('./app', true, /\.tsx$/);

/** The app, built on the outside parts that an entry point hands in. */
export function createApp(parts: AppParts): ComponentType {
  startServices(parts);
  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
