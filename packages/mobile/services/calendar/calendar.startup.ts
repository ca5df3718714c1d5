import { dismissCalendarBanner } from '../../store/calendarBanner';
import { knownUpcomingEvents, onFetched } from '../events/eventCache';
import { onSignOut, type Startup } from '../session/startup';
import { syncCalendar } from './calendarSync';

export const calendarStartup: Startup = (userId) => {
  const stops = [
    // Only a fresh list counts as complete: a stale one would undo what another phone wrote.
    onFetched('listUpcomingEvents', () =>
      syncCalendar({ events: knownUpcomingEvents(), complete: true, userId }),
    ),
    onSignOut(() => syncCalendar({ events: [], complete: true, userId })),
    dismissCalendarBanner,
  ];
  return () => stops.forEach((stop) => stop());
};
