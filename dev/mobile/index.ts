import '@expo/metro-runtime';
import { createApp } from '@hanekumi/mobile/createApp';
import { deviceParts } from '@hanekumi/mobile/services/deviceParts';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(deviceParts));
