import { widgetHost } from '../widgets/widgetHost';
import { createHttpBackend } from './api/httpBackend';
import { serverUrl } from './api/serverUrl';
import { systemCalendar } from './calendar/systemCalendar';
import { deviceLocation } from './location/deviceLocation';
import { feedPushChannel } from './notifications/feedPushChannel';
import type { AppParts } from './parts';
import { tokenStore } from './session/tokenStore';

export const deviceParts: AppParts = {
  backend: createHttpBackend(serverUrl),
  calendar: systemCalendar,
  location: deviceLocation,
  pushChannel: feedPushChannel,
  tokenStore,
  widgets: widgetHost,
};
