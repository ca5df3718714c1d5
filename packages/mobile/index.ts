import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { deviceParts } from './services/deviceParts';
import { registerServiceWorker } from './services/serviceWorker';

registerServiceWorker();
registerRootComponent(createApp(deviceParts));
