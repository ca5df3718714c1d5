import '@expo/metro-runtime';
import { createApp } from '@hanekumi/mobile/createApp';
import { deviceParts } from '@hanekumi/mobile/services/deviceParts';
import { registerRootComponent } from 'expo';
import { createRecorders } from '../app/testParts';

const recorders = createRecorders();
Object.assign(window, { recorders });

registerRootComponent(createApp({ ...deviceParts, ...recorders }));
