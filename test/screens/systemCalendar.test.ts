import { systemCalendar } from '@hanekumi/mobile/services/calendar/systemCalendar';
import { requireNativeModule } from 'expo-modules-core';
import { Platform } from 'react-native';

// expo-calendar's own JavaScript runs; only the Swift or Kotlin beneath it is replaced.
jest.unmock('expo-calendar');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const calendar = require('../app/nativeCalendar').createNativeCalendar();
  return {
    ...core,
    requireNativeModule: (name) =>
      name === 'CalendarNext' ? calendar : core.requireNativeModule(name),
  };
});

const native = requireNativeModule('CalendarNext');
const entry = {
  title: 'Practice',
  startDate: '2027-01-14T10:00:00.000Z',
  endDate: '2027-01-14T12:00:00.000Z',
  location: '',
  notes: 'A link',
};
const list = () => systemCalendar.list(new Date('2027-01-01'), new Date('2027-02-01'));
const onAndroid = Platform.OS === 'android';

test('asks for full access, since reading is what prevents duplicates', async () => {
  expect(await systemCalendar.permission()).toBe('undetermined');
  expect(await systemCalendar.requestPermission()).toBe('granted');
});

test('writes to the main calendar, then finds, changes and removes the entry', async () => {
  native.reset([
    { id: 'holidays', allowsModifications: false },
    { id: 'work' },
    { id: 'main', isPrimary: true },
  ]);
  await systemCalendar.add(entry);
  expect(native.events).toMatchObject([{ calendarId: 'main' }]);
  const [written] = await list();
  expect(written).toMatchObject(entry);

  await written.update({ ...entry, location: 'East Gym' });
  expect(await list()).toMatchObject([{ location: 'East Gym' }]);
  await written.remove();
  expect(await list()).toEqual([]);
});

if (onAndroid) {
  test('makes one local calendar on a phone whose only other is hidden', async () => {
    native.reset([{ id: 'main', isPrimary: true, isVisible: false }]);
    await systemCalendar.add(entry);
    await systemCalendar.add(entry);
    expect(native.calendars).toMatchObject([{}, { source: { isLocalAccount: true } }]);
    expect(await list()).toHaveLength(2);
  });
}
