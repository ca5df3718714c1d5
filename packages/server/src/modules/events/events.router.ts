import type { eventEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { createEvents, deleteEvent, setEventCancelled, updateEvents } from './events.service';
import {
  getEventWithAnswers,
  listEvents,
  listRecentEvents,
  listUpcomingEvents,
} from './eventViews.service';

export const eventRouter: Router<typeof eventEndpoints> = {
  listEvents: ({ db }, { userId, query }) => listEvents(db, userId, query),
  listUpcomingEvents: ({ db }, { userId }) => listUpcomingEvents(db, userId),
  listRecentEvents: ({ db }, { userId, params }) => listRecentEvents(db, params.groupId, userId),
  getEvent: ({ db }, { userId, params }) => getEventWithAnswers(db, params.eventId, userId),
  createEvents: ({ db }, { userId, body }) => createEvents(db, userId, body),
  updateEvent: ({ db }, { userId, params, body: { expectedUpdatedAt, ...change } }) =>
    updateEvents(db, userId, [{ id: params.eventId, ...change }], expectedUpdatedAt),
  setEventCancelled: ({ db }, { userId, params, body }) =>
    setEventCancelled(db, params.eventId, userId, body.cancelled),
  deleteEvent: ({ db }, { userId, params }) => deleteEvent(db, params.eventId, userId),
};
