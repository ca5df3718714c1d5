import '@expo/metro-runtime';
import { createApp } from '@hanekumi/mobile/createApp';
import { deviceParts } from '@hanekumi/mobile/services/deviceParts';
import { registerRootComponent } from 'expo';
import { localPushChannel } from './localPushChannel';

registerRootComponent(createApp({ ...deviceParts, pushChannel: localPushChannel }));
