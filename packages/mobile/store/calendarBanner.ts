import { create } from 'zustand';
import { userStorage } from '../services/storage/userStorage';

const storage = userStorage<true>('calendar');

/** Whether the banner about the refused calendar permission is showing. */
export const useCalendarBanner = create<boolean>(() => false);

/** Shows the banner, unless it has ever been shown on this device. */
export async function raiseCalendarBanner(): Promise<void> {
  if (await storage.read('bannerShown')) return;
  useCalendarBanner.setState(true);
  await storage.write('bannerShown', true);
}

export function dismissCalendarBanner(): void {
  useCalendarBanner.setState(false);
}
