import { randomUUID } from 'node:crypto';
import { addEvent, addRosterPerson, hoursFromNow } from '../addEvent';

const details = {
  title: 'Practice',
  venueName: 'East Gym',
  venueId: null,
  courts: 3,
  notes: 'Bring shuttles',
  capacity: 12,
};
const times = () => ({ start: hoursFromNow(48), end: hoursFromNow(50), answerBy: hoursFromNow(9) });
const given = { answer: 'yes', note: '30 minutes late' };
const month = { month: '2027-01', utcOffset: 540 };

const ofGroup = ({ group }) => ({ groupId: group.id });
const ofEvent = async ({ owner, group }) => ({ eventId: (await addEvent(owner, group)).id });
const ofPupil = async ({ owner, group }) => ({
  personId: (await addRosterPerson(owner, group)).id,
});

export const eventExamples = {
  listEvents: () => ({ query: { from: hoursFromNow(0), to: hoursFromNow(720) } }),
  listUpcomingEvents: () => ({}),
  listHolidays: () => ({ query: { year: 2027 } }),
  listRecentEvents: (world) => ({ params: ofGroup(world) }),
  getEvent: async (world) => ({ params: await ofEvent(world) }),
  createEvents: (world) => ({
    body: { ...ofGroup(world), ...details, dates: [{ id: randomUUID(), ...times() }] },
  }),
  updateEvent: async ({ owner, group }) => {
    const { id: eventId, updatedAt } = await addEvent(owner, group);
    return { params: { eventId }, body: { ...details, ...times(), expectedUpdatedAt: updatedAt } };
  },
  setEventCancelled: async (world) => ({ params: await ofEvent(world), body: { cancelled: true } }),
  deleteEvent: async (world) => ({ params: await ofEvent(world) }),

  answerEvent: async (world) => ({
    params: await ofEvent(world),
    body: { ...given, queuedAt: hoursFromNow(-1) },
  }),
  answerEventFor: async (world) => ({
    params: { ...(await ofEvent(world)), ...(await ofPupil(world)) },
    body: given,
  }),
  getUpcomingAnswers: () => ({}),
  getMonthAttendance: (world) => ({ params: ofGroup(world), query: month }),
  exportMonthAttendance: (world) => ({
    params: ofGroup(world),
    query: { ...month, language: 'ja' },
  }),

  listRoster: (world) => ({ params: ofGroup(world) }),
  saveRosterPerson: (world) => ({
    params: { ...ofGroup(world), personId: randomUUID() },
    body: { displayName: 'Haruto', gender: 'm', level: 1 },
  }),
  deleteRosterPerson: async (world) => ({
    params: { ...ofGroup(world), ...(await ofPupil(world)) },
  }),
};
