import { aRestring } from '@hanekumi/test/api/recordBuilders';
import {
  buildEvent,
  buildTimelines,
  NOW,
  racket,
  widgetData,
} from '@hanekumi/test/app/widgetFixtures';
import { quickActions } from '../constants/quickActions';

const SUMMARY_WIDGETS = ['NextEvent', 'Restring', 'MonthMatches'];
const noRecords = { rackets: [], restrings: [], matches: [] };

function getContentAt(timeline, dateTime = NOW) {
  return timeline.findLast(({ timestamp }) => timestamp <= Date.parse(dateTime)).content;
}

describe('next event', () => {
  test('shows the event with my answer, and links to it', () => {
    expect(getContentAt(buildTimelines().NextEvent)).toMatchObject({
      heading: 'Tomorrow',
      value: '19:00',
      detail: 'Evening practice',
      badge: 'Attending',
      url: 'hanekumi://events/practice',
    });
  });

  test('says Today from midnight', () => {
    expect(getContentAt(buildTimelines().NextEvent, '2026-03-31T00:00').heading).toBe('Today');
  });

  test('advances when the event ends', () => {
    const later = buildEvent('2026-04-04T09:00', '2026-04-04T12:00', { title: 'Match day' });
    const { NextEvent } = buildTimelines({ events: [...widgetData.events, later] });
    expect(getContentAt(NextEvent, '2026-03-31T20:59').detail).toBe('Evening practice');
    expect(getContentAt(NextEvent, '2026-03-31T21:00').detail).toBe('Match day');
  });

  test('shows no answer for a personal event', () => {
    const events = [{ ...widgetData.events[0], groupId: null, myAnswer: null }];
    expect(getContentAt(buildTimelines({ events }).NextEvent).badge).toBe('');
  });
});

describe('restring', () => {
  test('counts one more day at midnight', () => {
    const { Restring } = buildTimelines();
    expect(getContentAt(Restring, '2026-03-30T23:59')).toMatchObject({ value: '12', unit: 'days' });
    expect(getContentAt(Restring, '2026-03-31T00:00').value).toBe('13');
  });

  test("ignores a deleted racket's restring", () => {
    const orphan = aRestring({ racketId: crypto.randomUUID(), date: '2026-03-29' });
    const records = { ...widgetData.records, restrings: [orphan, ...widgetData.records.restrings] };
    expect(getContentAt(buildTimelines({ records }).Restring).value).toBe('12');
  });

  test('says No record for a racket without restrings', () => {
    const records = { ...noRecords, rackets: [racket] };
    expect(getContentAt(buildTimelines({ records }).Restring).detail).toBe('No record');
  });
});

describe("this month's matches", () => {
  test('counts only the current month', () => {
    expect(getContentAt(buildTimelines().MonthMatches)).toMatchObject({
      value: '2',
      detail: '1 won, 1 lost',
      url: 'hanekumi://matches',
    });
  });

  test('resets when the month changes', () => {
    const { MonthMatches } = buildTimelines();
    expect(getContentAt(MonthMatches, '2026-04-01T00:00').detail).toBe('No matches yet');
  });
});

test("the grid holds Home's quick actions in two rows of five", () => {
  const { rows } = getContentAt(buildTimelines().QuickActions);
  const urls = quickActions.map(({ href }) => `hanekumi:/${href}`);
  expect(rows.map((row) => row.map(({ url }) => url))).toEqual([
    urls.slice(0, 5),
    urls.slice(5, 10),
  ]);
});

test.each([
  ['NextEvent', 'No upcoming events', 'hanekumi://calendar'],
  ['Restring', 'No rackets yet', 'hanekumi://rackets/new'],
  ['MonthMatches', 'No matches yet', 'hanekumi://matches/new'],
])('%s has an empty state with a next step', (name, detail, url) => {
  const timelines = buildTimelines({ events: [], records: noRecords });
  expect(getContentAt(timelines[name])).toMatchObject({ value: '', detail, url });
});

test.each([
  ['NextEvent', { heading: '明日', badge: '参加' }],
  ['Restring', { heading: '張り替えから', unit: '日' }],
  ['MonthMatches', { heading: '今月の試合', detail: '1勝1敗' }],
])('%s is translated into Japanese', (name, expected) => {
  expect(getContentAt(buildTimelines({}, 'ja')[name])).toMatchObject(expected);
});

test.each(SUMMARY_WIDGETS)('%s does not report unloaded data as empty', (name) => {
  const timelines = buildTimelines({ events: undefined, records: undefined });
  expect(getContentAt(timelines[name]).detail).toBe('Open Hanekumi to update');
});

test.each(SUMMARY_WIDGETS)('%s expires after 31 days without an update', (name) => {
  expect(getContentAt(buildTimelines()[name], '2026-04-30T00:00')).toMatchObject({
    value: '',
    detail: 'Open Hanekumi to update',
  });
});
