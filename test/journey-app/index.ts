import '@expo/metro-runtime';
import { createApp } from '@hanekumi/mobile/createApp';
import { deviceParts } from '@hanekumi/mobile/services/deviceParts';
import { registerServiceWorker } from '@hanekumi/mobile/services/serviceWorker';
import { registerRootComponent } from 'expo';
import { createRecorders } from '../app/testParts';

const recorders = createRecorders();
Object.assign(window, { recorders });

// Precaching the build in every journey would slow them all, so a journey opts in.
if (location.hash === '#service-worker') registerServiceWorker();
registerRootComponent(createApp({ ...deviceParts, ...recorders }));
