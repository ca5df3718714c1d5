import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';
import { palettes } from '../../constants/palettes';
import { i18n } from '../i18n';
import type { DeviceCalendar, WrittenEntry } from './deviceCalendar';

async function writableCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android lists no entries of a hidden calendar, so one written there would be written again.
  return calendars.filter((each) => each.allowsModifications && each.isVisible !== false);
}

/** Android has no default calendar, and a phone with no account has none at all. */
async function calendarForNewEntries(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = await writableCalendars();
  const name = i18n.t('appName');
  return (
    calendars.find((each) => each.isPrimary) ??
    calendars[0] ??
    createCalendar({
      name,
      title: name,
      color: palettes.light.brand,
      source: { name, type: SourceType.LOCAL, isLocalAccount: true },
      ownerAccount: name,
      accessLevel: CalendarAccessLevel.OWNER,
    })
  );
}

function asWritten(event: ExpoCalendarEvent): WrittenEntry {
  return {
    title: event.title,
    startDate: new Date(event.startDate).toISOString(),
    endDate: new Date(event.endDate).toISOString(),
    location: event.location ?? '',
    notes: event.notes ?? '',
    update: (entry) => event.update(entry),
    remove: () => event.delete(),
  };
}

export const systemCalendar: DeviceCalendar | null = {
  permission: async () => (await getCalendarPermissions()).status,
  requestPermission: async () => (await requestCalendarPermissions()).status,
  async list(from, to) {
    const calendars = await writableCalendars();
    return calendars.length === 0 ? [] : (await listEvents(calendars, from, to)).map(asWritten);
  },
  async add(entry) {
    await (await calendarForNewEntries()).createEvent(entry);
  },
};
