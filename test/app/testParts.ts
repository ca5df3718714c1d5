import { recordedCalendar } from './recordedCalendar';
import { createWidgetRecorder } from './widgetRecorder';

/** Refuses, until a test sets `position` to `{ lat, lng }`. */
function settableLocation() {
  const location = { position: 'denied', currentPosition: async () => location.position };
  return location;
}

/** Device parts that record what the app does with them, for screen tests and journeys alike. */
export function createRecorders() {
  return {
    calendar: recordedCalendar(),
    location: settableLocation(),
    widgets: createWidgetRecorder(),
  };
}
