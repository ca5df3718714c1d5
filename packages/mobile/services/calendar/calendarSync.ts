import type { ClubEvent } from '@hanekumi/shared';
import { raiseCalendarBanner } from '../../store/calendarBanner';
import { queuedWrites } from '../../store/outbox';
import { serverUrl } from '../api/serverUrl';
import { inBackground } from '../background';
import { withMyQueuedAnswers } from '../events/queuedAnswers';
import { parts } from '../parts';
import type { DeviceCalendar } from './deviceCalendar';
import { reconcileCalendar, type Reconciliation } from './reconcile';

let lastTurn: Promise<unknown> = Promise.resolve();

/** Two runs at once would each add the entry that both found missing. */
function takeTurn(work: (calendar: DeviceCalendar) => Promise<void>): void {
  const { calendar } = parts();
  if (!calendar) return;
  lastTurn = Promise.allSettled([lastTurn]).then(() => work(calendar));
  inBackground(lastTurn);
}

export function syncCalendar(job: Pick<Reconciliation, 'events' | 'complete' | 'userId'>): void {
  const events = withMyQueuedAnswers(job.events, queuedWrites('answerEvent'));
  takeTurn(async (calendar) => {
    if ((await calendar.permission()) !== 'granted') return;
    await reconcileCalendar(calendar, { ...job, events, appUrl: serverUrl, now: new Date() });
  });
}

/** Asks at the first "yes", when the reason is plain. */
export function askForCalendar(): void {
  takeTurn(async (calendar) => {
    const known = await calendar.permission();
    const permission = known === 'undetermined' ? await calendar.requestPermission() : known;
    if (permission === 'denied') await raiseCalendarBanner();
  });
}
