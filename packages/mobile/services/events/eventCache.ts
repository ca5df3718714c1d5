import type {
  ClubEvent,
  EndpointName,
  EventWithAnswers,
  PersonAnswer,
  UpcomingAnswers,
} from '@hanekumi/shared';
import { apiQuery, queryClient, refreshQueries, setCached } from '../api/queries';
import { replaceAnswer, withAnswer, withMyAnswer } from './applyAnswer';

const EVENT_LISTS = ['listUpcomingEvents', 'listEvents', 'listRecentEvents'] as const;
const EVENT_READS = [
  ...EVENT_LISTS,
  'getEvent',
  'getUpcomingAnswers',
  'getMonthAttendance',
] as const;
const ANSWERS_FRESH_MS = 10_000;

const upcomingEvents = apiQuery('listUpcomingEvents');
const upcomingAnswers = apiQuery('getUpcomingAnswers');

export function knownUpcomingEvents(): ClubEvent[] {
  return queryClient.getQueryData<ClubEvent[]>(upcomingEvents.queryKey) ?? [];
}

/** An upcoming event with its answers, whether or not it has ever been opened. */
export function knownEvent(eventId: string): EventWithAnswers | undefined {
  const event = knownUpcomingEvents().find(({ id }) => id === eventId);
  if (!event) return undefined;
  if (!event.groupId) return { event, people: [], answers: [] };
  const known = queryClient.getQueryData<UpcomingAnswers>(upcomingAnswers.queryKey);
  const people = known?.groups.find(({ id }) => id === event.groupId)?.people;
  const answers = known?.events.find(({ id }) => id === eventId)?.answers;
  return people && answers && { event, people, answers };
}

export function fetchUpcomingEvents(): void {
  void queryClient.prefetchQuery(upcomingEvents);
}

/** Call it after anything that changes which events I see, or who is in them. */
export function refreshEvents(): void {
  void refreshQueries(...EVENT_READS);
  fetchUpcomingEvents();
}

/** Listens for answers from the server, as opposed to the app's own edits of the cache. */
export function onFetched(name: EndpointName, listener: () => unknown): () => void {
  return queryClient.getQueryCache().subscribe((change) => {
    if (change.type !== 'updated' || change.action.type !== 'success') return;
    const [fetched] = change.query.queryKey as [EndpointName];
    if (fetched === name && !change.action.manual) listener();
  });
}

export function fetchUpcomingAnswers(): void {
  void queryClient.prefetchQuery({ ...upcomingAnswers, staleTime: ANSWERS_FRESH_MS });
}

/** Keeps an event that was opened last week from showing last week's answers offline. */
export function renewOpenedEvents(): void {
  queryClient.setQueriesData<EventWithAnswers>(
    { queryKey: ['getEvent'], type: 'inactive' },
    (opened) => opened && knownEvent(opened.event.id),
  );
}

export async function storeSentAnswer(
  eventId: string,
  stored: PersonAnswer,
  userId: string,
): Promise<void> {
  // A read that left before the answer did would bring the old one back.
  await Promise.all(EVENT_READS.map((name) => queryClient.cancelQueries({ queryKey: [name] })));

  setCached('getEvent', { params: { eventId } }, (old) => old && withAnswer(old, stored, userId));
  setCached('getUpcomingAnswers', undefined, (old) => {
    const events = old?.events.map((event) =>
      event.id === eventId ? { ...event, answers: replaceAnswer(event.answers, stored) } : event,
    );
    return old && events && { ...old, events };
  });
  for (const name of stored.personId === userId ? EVENT_LISTS : []) {
    queryClient.setQueriesData<ClubEvent[]>({ queryKey: [name] }, (events) =>
      events?.map((event) => (event.id === eventId ? withMyAnswer(event, stored) : event)),
    );
  }
  refreshEvents();
}
