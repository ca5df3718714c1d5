import type { Backend } from './api/backend';
import type { DeviceCalendar } from './calendar/deviceCalendar';
import type { DeviceLocation } from './location/deviceLocation';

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
  tokenStore: TokenStore;
}

let handedIn: AppParts;

export function handInParts(appParts: AppParts): void {
  handedIn = appParts;
}

export function parts(): AppParts {
  return handedIn;
}
