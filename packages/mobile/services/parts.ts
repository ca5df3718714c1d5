import type { WidgetHost } from '../widgets/widgetContent';
import type { Backend } from './api/backend';
import type { DeviceCalendar } from './calendar/deviceCalendar';
import type { DeviceLocation } from './location/deviceLocation';
import type { PushChannel } from './notifications/pushChannel';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** The outside parts that an entry point chooses. */
export interface AppParts {
  backend: Backend;
  calendar: DeviceCalendar | null;
  location: DeviceLocation;
  pushChannel: PushChannel;
  tokenStore: TokenStore;
  widgets: WidgetHost | null;
}

let handedIn: AppParts;

export function handInParts(appParts: AppParts): void {
  handedIn = appParts;
}

export function parts(): AppParts {
  return handedIn;
}
