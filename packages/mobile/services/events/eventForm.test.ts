import { idSchema } from '@hanekumi/shared';
import {
  blankEventForm,
  detailsOf,
  eventFormSchema,
  formOfEvent,
  formRepeating,
  getDefaultEventDay,
  movedEndTime,
  seriesDates,
  timesOf,
} from './eventForm';
import { daysOfEvent, usualEvent } from './schedule';

const SERIES = '3f2c1a9e-7b4d-4c1e-9a55-0123456789ab';
const form = (values = {}) => ({
  ...blankEventForm('2027-01-07', SERIES),
  title: 'Practice',
  ...values,
});
const eventOf = (values) => ({ id: values.day, ...detailsOf(values), ...timesOf(values) });
const local = (text) => new Date(text).toISOString();

test('a weekly series keeps its times and deadline, with ids that a second save repeats', () => {
  const values = form({ day: '2026-12-24', repeat: 'weekly', weeks: 3, deadlineDaysBefore: 2 });
  const dates = seriesDates(values);
  expect(dates[2]).toMatchObject({
    start: local('2027-01-07T19:00'),
    answerBy: local('2027-01-05T12:00'),
  });
  expect(new Set(dates.map(({ id }) => idSchema.parse(id))).size).toBe(3);
  expect(seriesDates({ ...values, weeks: 4 }).slice(0, 3)).toEqual(dates);
});

test('an event opens in the form as it was entered', () => {
  const values = form({ lengthInDays: 3, endTime: '00:00', deadlineDaysBefore: 5, capacity: 8 });
  expect(formOfEvent(eventOf(values), SERIES)).toEqual(values);
  expect(daysOfEvent(eventOf(values))).toEqual(['2027-01-07', '2027-01-08']);
});

test.each([
  [{ endTime: '19:00' }, 'endTime'],
  [{ deadlineDaysBefore: 0, deadlineTime: '19:30' }, 'deadlineTime'],
  [{ day: '' }, 'day'],
  [{ startTime: '' }, 'startTime'],
])('%j is refused at %s', (values, field) => {
  expect(eventFormSchema.safeParse(form(values)).error.issues[0].path).toEqual([field]);
});

test('a new event follows the regular practice rather than a one-off', () => {
  const usual = usualEvent([
    eventOf(form({ day: '2027-01-07' })),
    eventOf(form({ day: '2027-01-14' })),
    eventOf(form({ day: '2027-01-30', title: 'Party' })),
  ]);
  expect(formRepeating(usual, '2027-01-08', SERIES).day).toBe('2027-01-21');
  expect(formRepeating(usual, '2027-03-02', SERIES).day).toBe('2027-03-04');
});

test.each([
  ['13:30', '15:30'],
  ['23:00', '23:59'],
  ['', '21:00'],
])('moving a two-hour event to %j ends it at %s', (start, end) => {
  expect(movedEndTime('19:00', '21:00', start)).toBe(end);
});

test.each([
  ['2027-01-31T18:59', '2027-01-31'],
  ['2027-01-31T22:30', '2027-02-01'],
])('a new event made at %s defaults to %s, so that it is in the future', (now, expectedDay) => {
  expect(getDefaultEventDay(new Date(now))).toBe(expectedDay);
});
