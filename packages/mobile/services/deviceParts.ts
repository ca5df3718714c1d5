import { createHttpBackend } from './api/httpBackend';
import { serverUrl } from './api/serverUrl';
import { deviceLocation } from './location/deviceLocation';
import type { AppParts } from './parts';
import { tokenStore } from './session/tokenStore';

export const deviceParts: AppParts = {
  backend: createHttpBackend(serverUrl),
  location: deviceLocation,
  tokenStore,
};
