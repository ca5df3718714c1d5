import { randomUUID } from 'node:crypto';

export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Schedules a practice for tomorrow, unless `fields` say otherwise. A null group makes it personal. */
export async function addEvent(admin, group, fields = {}) {
  const { start = hoursFromNow(24), end = hoursFromNow(26), answerBy, ...details } = fields;
  const id = randomUUID();
  await admin.api.createEvents({
    body: {
      groupId: group?.id ?? null,
      title: 'Practice',
      courts: 2,
      ...details,
      dates: [{ id, start, end, answerBy }],
    },
  });
  return (await admin.api.getEvent({ params: { eventId: id } })).event;
}

export function editEvent(admin, event, change) {
  const { title, start, end, answerBy, venueName, venueId, courts, notes, capacity } = event;
  return admin.api.updateEvent({
    params: { eventId: event.id },
    body: {
      title,
      start,
      end,
      answerBy,
      venueName,
      venueId,
      courts,
      notes,
      capacity,
      expectedUpdatedAt: event.updatedAt,
      ...change,
    },
  });
}

export function answer(user, event, given, note?) {
  return user.api.answerEvent({ params: { eventId: event.id }, body: { answer: given, note } });
}

export async function addRosterPerson(admin, group, fields = {}) {
  const id = randomUUID();
  const body = { displayName: 'Pupil', gender: 'm', level: 2, ...fields };
  await admin.api.saveRosterPerson({ params: { groupId: group.id, personId: id }, body });
  return { id, ...body };
}

/** What someone has been told, oldest first. */
export async function noticesOf(user) {
  return (await user.api.listNotifications()).map(({ notice }) => notice).reverse();
}
