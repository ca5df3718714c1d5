import { localDay, type ClubEvent, type RecordOf, type RecordType } from '@hanekumi/shared';
import { shallow } from 'zustand/shallow';
import { apiQuery, queryClient } from '../services/api/queries';
import { withMyQueuedAnswers } from '../services/events/queuedAnswers';
import { formats } from '../services/formats';
import { currentLanguage, i18n } from '../services/i18n';
import { withQueuedWrites } from '../services/records/recordLists';
import { onSyncMoment } from '../services/syncMoments';
import { queuedWrites, useOutbox } from '../store/outbox';
import { usePreferences } from '../store/preferences';
import { useReplica } from '../store/records';
import { useSession } from '../store/session';
import { buildWidgetTimelines, type WidgetData } from './buildWidgetTimelines';
import { WIDGET_NAMESPACES } from './summaries';
import type { WidgetHost } from './widgetContent';

function readCachedEvents(): ClubEvent[] | undefined {
  return queryClient.getQueryData<ClubEvent[]>(apiQuery('listUpcomingEvents').queryKey);
}

function readRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
  const records = useReplica.getState().lists[type] ?? [];
  const saves = queuedWrites('saveRecord');
  return withQueuedWrites(records, type, saves, queuedWrites('deleteRecord')) as RecordOf<Type>[];
}

/** The same data as Home shows, including the writes that are still queued. */
function readWidgetData(): WidgetData {
  if (!useSession.getState().session) return { signedIn: false };
  const events = readCachedEvents();
  const records = {
    rackets: readRecords('racket'),
    restrings: readRecords('restring'),
    matches: readRecords('match'),
  };
  return {
    signedIn: true,
    events: events && withMyQueuedAnswers(events, queuedWrites('answerEvent')),
    records: useReplica.getState().complete ? records : undefined,
  };
}

/** The timelines need rebuilding only when one of these values changes. */
function readDependencies(): unknown[] {
  return [
    useSession.getState().session?.account.id,
    readCachedEvents(),
    useReplica.getState().lists,
    useOutbox.getState().writes,
    currentLanguage(),
    localDay(),
    new Date().getTimezoneOffset(),
  ];
}

function publishTimelines(host: WidgetHost): void {
  const language = currentLanguage();
  const t = i18n.getFixedT(language, WIDGET_NAMESPACES);
  const locale = { t, format: formats[language] };
  host.setTimelines(buildWidgetTimelines(readWidgetData(), Date.now(), locale));
}

/** Keeps the widgets equal to the app's data until the returned function is called. */
export function syncWidgets(host: WidgetHost): () => void {
  let publishedDependencies: unknown[] = [];

  // Not debounced, because Android suspends timers once the user leaves for the home screen.
  function publishIfChanged(): void {
    if (!useSession.getState().restored) return;
    const dependencies = readDependencies();
    if (shallow(dependencies, publishedDependencies)) return;
    publishedDependencies = dependencies;
    publishTimelines(host);
  }

  const unsubscribers = [
    useSession.subscribe(publishIfChanged),
    useReplica.subscribe(publishIfChanged),
    useOutbox.subscribe(publishIfChanged),
    usePreferences.subscribe(publishIfChanged),
    onSyncMoment(publishIfChanged),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') publishIfChanged();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
