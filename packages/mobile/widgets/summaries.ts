import {
  attendanceStatus,
  buildDeepLink,
  daysBetween,
  daysSinceRestring,
  localDay,
  monthOfDay,
  tallyMatches,
  type ClubEvent,
  type RecordOf,
} from '@hanekumi/shared';
import type { TFunction } from 'i18next';
import { statusLooks } from '../components/events/statusLooks';
import { nextEvent } from '../services/events/schedule';
import type { Formats } from '../services/formats';
import type { SummaryContent } from './widgetContent';

export const WIDGET_NAMESPACES = ['widgets', 'attendance', 'home', 'matches', 'rackets'] as const;

export interface WidgetLocale {
  t: TFunction<typeof WIDGET_NAMESPACES>;
  format: Formats;
}

/** Each list is sorted newest first. */
export interface WidgetRecords {
  rackets: RecordOf<'racket'>[];
  restrings: RecordOf<'restring'>[];
  matches: RecordOf<'match'>[];
}

/** The fields that differ from a widget's blank content. */
export type Summary = Partial<SummaryContent>;

function formatEventDay({ start }: ClubEvent, now: Date, { t, format }: WidgetLocale): string {
  const dayCount = daysBetween(localDay(now), localDay(new Date(start)));
  if (dayCount === 0) return t('today');
  if (dayCount === 1) return t('tomorrow');
  return format.day(start);
}

export function summarizeNextEvent(events: ClubEvent[], now: Date, locale: WidgetLocale): Summary {
  const { t, format } = locale;
  const event = nextEvent(events, now);
  if (!event) {
    return { detail: t('noEvents'), badge: t('openCalendar'), url: buildDeepLink('/calendar') };
  }
  const status = attendanceStatus(event.myAnswer);
  return {
    heading: formatEventDay(event, now, locale),
    value: format.time(event.start),
    detail: event.title,
    // A personal event takes no answer.
    badge: event.groupId ? t(`attendance:status.${status}`) : '',
    badgeTone: statusLooks[status].tone,
    url: buildDeepLink(`/events/${event.id}`),
  };
}

/** Describes the racket that was restrung last. */
export function summarizeRestring(
  { rackets, restrings }: WidgetRecords,
  now: Date,
  { t }: WidgetLocale,
): Summary {
  if (rackets.length === 0) {
    const url = buildDeepLink('/rackets/new');
    return { detail: t('rackets:empty'), badge: t('rackets:add'), url };
  }
  const racketsById = new Map(rackets.map((racket) => [racket.id, racket]));
  // A restring with a cost outlives its deleted racket.
  const restring = restrings.find(({ racketId }) => racketsById.has(racketId));
  const racket = restring && racketsById.get(restring.racketId);
  if (!racket) {
    const url = buildDeepLink('/rackets');
    return { detail: t('rackets:noRecord'), badge: t('rackets:addRestring'), url };
  }
  const dayCount = daysSinceRestring([restring], localDay(now)) ?? 0;
  return {
    value: String(dayCount),
    unit: t('days', { count: dayCount }),
    detail: racket.name,
    url: buildDeepLink(`/rackets/${racket.id}`),
  };
}

export function summarizeMonthMatches(
  { matches }: WidgetRecords,
  now: Date,
  { t }: WidgetLocale,
): Summary {
  const month = monthOfDay(localDay(now));
  const monthMatches = matches.filter(({ date }) => date.startsWith(month));
  const { played, won, lost, drawn } = tallyMatches(monthMatches);
  if (played === 0) {
    const url = buildDeepLink('/matches/new');
    return { detail: t('matches:empty'), badge: t('matches:add'), url };
  }
  return {
    value: String(played),
    unit: t('matches', { count: played }),
    detail: t(drawn > 0 ? 'matches:tallyWithDraws' : 'matches:tally', { won, lost, drawn }),
    url: buildDeepLink('/matches'),
  };
}
