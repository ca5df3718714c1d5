import { raiseCalendarBanner } from '../../store/calendarBanner';
import { queuedWrites } from '../../store/outbox';
import { api } from '../api/api';
import { setCached } from '../api/queries';
import { appUrl } from '../api/serverUrl';
import { inBackground } from '../background';
import { withMyQueuedAnswers } from '../events/queuedAnswers';
import { parts } from '../parts';
import type { DeviceCalendar } from './deviceCalendar';
import { reconcileCalendar, type Reconciliation } from './reconcile';

let lastTask: Promise<unknown> = Promise.resolve();

/** Tasks run serially: two concurrent reconciliations would both add a missing entry. */
function enqueueTask(task: (calendar: DeviceCalendar) => Promise<void>): void {
  const { calendar } = parts();
  if (!calendar) return;
  lastTask = Promise.allSettled([lastTask]).then(() => task(calendar));
  inBackground(lastTask);
}

export function syncCalendar(job: Pick<Reconciliation, 'events' | 'complete' | 'userId'>): void {
  const events = withMyQueuedAnswers(job.events, queuedWrites('answerEvent'));
  enqueueTask(async (calendar) => {
    if ((await calendar.permission()) !== 'granted') return;
    await reconcileCalendar(calendar, { ...job, events, appUrl, now: new Date() });
  });
}

/** Fetches the upcoming events, and resolves once the device calendar matches them. */
export async function refreshCalendar(userId: string): Promise<void> {
  const events = await api.listUpcomingEvents();
  setCached('listUpcomingEvents', undefined, events);
  syncCalendar({ events, complete: true, userId });
  await lastTask;
}

/** Asks at the first "yes", when the reason is plain. */
export function askForCalendar(): void {
  enqueueTask(async (calendar) => {
    const known = await calendar.permission();
    const permission = known === 'undetermined' ? await calendar.requestPermission() : known;
    if (permission === 'denied') await raiseCalendarBanner();
  });
}
