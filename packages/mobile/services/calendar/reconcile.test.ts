import { recordedCalendar } from '@hanekumi/test/app/recordedCalendar';
import fc from 'fast-check';
import { reconcileCalendar } from './reconcile';

const now = new Date('2027-01-07T00:00:00Z');
const idOf = (digit) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
const dayAt = (days, hour) => new Date(Date.UTC(2027, 0, 7 + days, hour)).toISOString();

const event = (digit, { days = 1, answer = 'yes', waiting = false, ...fields } = {}) => ({
  id: idOf(digit),
  title: `Practice ${digit}`,
  groupName: 'Sakura',
  start: dayAt(days, 10),
  end: dayAt(days, 12),
  venueName: 'East Gym',
  notes: '',
  cancelled: false,
  myAnswer: { answer, waiting, note: '' },
  ...fields,
});

const run = (calendar, events, options = {}) =>
  reconcileCalendar(calendar, {
    events,
    complete: true,
    userId: idOf(9),
    appUrl: 'https://club.example',
    now,
    ...options,
  });
const titles = (calendar) => calendar.entries.map(({ title }) => title).sort();

test('after any history, the calendar holds exactly the events that I attend', async () => {
  const state = fc.record({
    digit: fc.nat(4),
    days: fc.nat(30),
    answer: fc.constantFrom('yes', 'yes', 'no', 'undecided'),
    waiting: fc.constantFrom(false, false, true),
    cancelled: fc.constantFrom(false, false, true),
  });
  const history = fc.array(fc.uniqueArray(state, { selector: ({ digit }) => digit }));
  await fc.assert(
    fc.asyncProperty(history, async (syncs) => {
      const calendar = recordedCalendar();
      for (const states of syncs) {
        await run(
          calendar,
          states.map(({ digit, ...fields }) => event(digit, fields)),
        );
        const expected = states
          .filter(({ answer, waiting, cancelled }) => answer === 'yes' && !waiting && !cancelled)
          .map(({ digit, days }) => `Practice ${digit} (Sakura) ${dayAt(days, 10)}`);
        const written = calendar.entries.map(({ title, startDate }) => `${title} ${startDate}`);
        expect(written.sort()).toEqual(expected.sort());
      }
    }),
  );
});

test('the copy that a second phone wrote to the same calendar is removed', async () => {
  const calendar = recordedCalendar();
  await run(calendar, [event(1)]);
  await calendar.add(calendar.entries[0]);
  await run(calendar, [event(1)]);
  expect(calendar.entries).toHaveLength(1);
});

test('past entries, other appointments and a partner’s entries are left alone', async () => {
  const calendar = recordedCalendar();
  await run(calendar, [event(1), event(2, { days: 9 })]);
  await run(calendar, [event(3, { days: 9 })], { userId: idOf(8) });
  await calendar.add({ ...calendar.entries[1], title: 'Dentist', notes: '' });

  await run(calendar, [], { now: new Date(dayAt(2, 0)) });
  expect(titles(calendar)).toEqual(['Dentist', 'Practice 1 (Sakura)', 'Practice 3 (Sakura)']);
});

test('an answer given offline touches only its own event', async () => {
  const calendar = recordedCalendar();
  await run(calendar, [event(1), event(2)]);
  await run(calendar, [event(1, { answer: 'no' })], { complete: false });
  expect(titles(calendar)).toEqual(['Practice 2 (Sakura)']);
});
