import { buildDeepLink, type ClubEvent } from '@hanekumi/shared';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { shallow } from 'zustand/shallow';
import { quickActions } from '../constants/quickActions';
import {
  summarizeMonthMatches,
  summarizeNextEvent,
  summarizeRestring,
  type Summary,
  type WidgetLocale,
  type WidgetRecords,
} from './summaries';
import type { GridContent, SummaryContent, Timeline, WidgetTimelines } from './widgetContent';

/** `events` and `records` are undefined until they have been loaded. */
export interface WidgetData {
  signedIn: boolean;
  events?: ClubEvent[];
  records?: WidgetRecords;
}

const TIMELINE_DAYS = 31;
const GRID_COLUMNS = 5;

const summaryIcons = {
  nextEvent: { icon: 'calendar-month', symbol: 'calendar' },
  restring: { icon: 'badminton-racket', symbol: 'figure.badminton' },
  monthMatches: { icon: 'trophy-outline', symbol: 'trophy' },
} as const;

type SummaryKind = keyof typeof summaryIcons;

function buildGrid({ t }: WidgetLocale): GridContent {
  const actions = quickActions.map(({ id, icon, symbol, href }) => ({
    icon,
    symbol,
    label: t(`home:actions.${id}`),
    url: buildDeepLink(href),
  }));
  return { rows: [actions.slice(0, GRID_COLUMNS), actions.slice(GRID_COLUMNS)] };
}

function buildContent(kind: SummaryKind, summary: Summary, { t }: WidgetLocale): SummaryContent {
  return {
    ...summaryIcons[kind],
    heading: t(`headings.${kind}`),
    value: '',
    unit: '',
    detail: '',
    badge: '',
    badgeTone: 'brand',
    url: buildDeepLink('/'),
    ...summary,
  };
}

/** `now`, then each local midnight and each event end before `expiry`. */
function listChangeTimestamps(events: ClubEvent[], now: number, expiry: number): number[] {
  const midnights = Array.from({ length: TIMELINE_DAYS }, (_, index) =>
    addDays(startOfDay(now), index).getTime(),
  );
  const eventEnds = events.map(({ end }) => Date.parse(end));
  return [now, ...midnights, ...eventEnds]
    .filter((timestamp) => timestamp >= now && timestamp < expiry)
    .sort((a, b) => a - b);
}

function removeRepeats(timeline: Timeline<SummaryContent>): Timeline<SummaryContent> {
  return timeline.filter(({ content }, index) => !shallow(content, timeline[index - 1]?.content));
}

/**
 * Everything that the four widgets show from `now` on, so that they change without the app running.
 * After `TIMELINE_DAYS` they ask for the app to be opened instead of showing a stale count.
 */
export function buildWidgetTimelines(
  { signedIn, events, records }: WidgetData,
  now: number,
  locale: WidgetLocale,
): WidgetTimelines {
  const expiry = addDays(startOfDay(now), TIMELINE_DAYS).getTime();
  const timestamps = listChangeTimestamps(events ?? [], now, expiry);
  const prompt = { detail: locale.t(signedIn ? 'openToUpdate' : 'signIn') };

  function buildTimeline<Source>(
    kind: SummaryKind,
    source: Source | undefined,
    summarize: (source: Source, now: Date, locale: WidgetLocale) => Summary,
  ): Timeline<SummaryContent> {
    const promptContent = buildContent(kind, prompt, locale);
    if (!signedIn || !source) return [{ timestamp: now, content: promptContent }];
    const entries = timestamps.map((timestamp) => ({
      timestamp,
      content: buildContent(kind, summarize(source, new Date(timestamp), locale), locale),
    }));
    return [...removeRepeats(entries), { timestamp: expiry, content: promptContent }];
  }

  return {
    NextEvent: buildTimeline('nextEvent', events, summarizeNextEvent),
    QuickActions: [{ timestamp: now, content: buildGrid(locale) }],
    Restring: buildTimeline('restring', records, summarizeRestring),
    MonthMatches: buildTimeline('monthMatches', records, summarizeMonthMatches),
  };
}
