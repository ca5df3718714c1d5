import { randomUUID } from 'node:crypto';
import { listChangedFields } from '@hanekumi/server/src/modules/events/eventChange';
import { answerObstacle, ApiError, attendanceStatus, placeAnswer } from '@hanekumi/shared';
import { hoursFromNow } from '../../api/addEvent';

/** Every user of the world belongs to every event's group, and is its admin unless `canEdit` is off. */
export const eventsFake = (world) => {
  world.events = [];
  world.roster = [];
  world.addEvent = (fields = {}) => {
    const event = {
      id: randomUUID(),
      groupId: randomUUID(),
      groupName: fields.groupId === null ? null : 'Sakura Club',
      title: 'Practice',
      start: hoursFromNow(24),
      end: hoursFromNow(26),
      answerBy: null,
      venueName: '',
      venueId: null,
      courts: 2,
      notes: '',
      capacity: null,
      cancelled: false,
      updatedAt: hoursFromNow(0),
      canEdit: true,
      answers: [],
      ...fields,
    };
    world.events.push(event);
    return event;
  };

  const people = () => [
    ...world.users.map((user) => ({ ...user, hasAccount: true })),
    ...world.roster.map((person) => ({ ...person, hasAccount: false })),
  ];
  const seenBy = (userId, event) => ({
    ...event,
    attendingCount: event.answers.filter((each) => attendanceStatus(each) === 'attending').length,
    myAnswer: event.answers.find(({ personId }) => personId === userId) ?? null,
  });
  const list = (userId, matches) =>
    world.events
      .filter(matches)
      .sort((a, b) => a.start.localeCompare(b.start))
      .map((event) => seenBy(userId, event));

  function find({ eventId }) {
    const event = world.events.find(({ id }) => id === eventId);
    if (!event) throw new ApiError('not_found');
    return event;
  }

  function answer({ params, body, userId }) {
    const { personId = userId } = params;
    const event = find(params);
    const seen = seenBy(personId, event);
    const obstacle = answerObstacle(seen, body.answer, hoursFromNow(0));
    if (obstacle) throw new ApiError(obstacle);
    const stored = { personId, ...placeAnswer(seen, seen.myAnswer, body) };
    event.answers = [...event.answers.filter((each) => each !== seen.myAnswer), stored];
    return stored;
  }

  const change = ({ params, body }) =>
    void Object.assign(find(params), body, { updatedAt: hoursFromNow(0) });

  return {
    listEvents: ({ userId, query }) =>
      list(userId, ({ start, end }) => end > query.from && start < query.to),
    listUpcomingEvents: ({ userId }) => list(userId, ({ end }) => end > hoursFromNow(-24)),
    listRecentEvents: ({ userId, params }) =>
      list(userId, ({ groupId, end }) => groupId === params.groupId && end <= hoursFromNow(0)),
    getEvent: ({ params, userId }) => {
      const event = find(params);
      return { event: seenBy(userId, event), people: people(), answers: event.answers };
    },
    createEvents: ({ body: { dates, ...details } }) =>
      dates.forEach((date) => world.addEvent({ ...details, ...date })),
    updateEvent: ({ params, body: { expectedUpdatedAt, ...body } }) => {
      const event = find(params);
      const changedFields = listChangedFields(event, body);
      if (changedFields.length === 0) return;
      if (expectedUpdatedAt !== event.updatedAt) {
        const details = { updatedAt: event.updatedAt, changedFields };
        throw new ApiError('event_edit_conflict', { details });
      }
      change({ params, body });
    },
    setEventCancelled: change,
    answerEvent: answer,
    answerEventFor: answer,
    getUpcomingAnswers: () => {
      const events = world.events.filter(({ groupId }) => groupId);
      return { events, groups: events.map(({ groupId }) => ({ id: groupId, people: people() })) };
    },
    getMonthAttendance: ({ params, query, userId }) => ({
      people: people(),
      events: list(
        userId,
        ({ groupId, start }) => groupId === params.groupId && start.startsWith(query.month),
      ),
    }),
    listRoster: () => world.roster,
    listHolidays: () => [],
  };
};
