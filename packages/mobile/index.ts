import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { deviceParts } from './services/deviceParts';

registerRootComponent(createApp(deviceParts));
