import { randomUUID } from 'node:crypto';
import { EVENT_LIMITS } from '@hanekumi/shared';
import { addEvent, answer, editEvent, hoursFromNow, noticesOf } from '@hanekumi/test/api/addEvent';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';

const server = useTestServer();

const weekly = (weeks) =>
  Array.from({ length: weeks }, (_, week) => ({
    id: randomUUID(),
    start: hoursFromNow(24 + week * 168),
    end: hoursFromNow(26 + week * 168),
  }));
const titles = (events) => events.map(({ title }) => title);

test('a series is stored as separate events with one notice, however often it is sent', async () => {
  const { admin, member, group } = await twoClubs(server);
  const body = { groupId: group.id, title: 'Practice', dates: weekly(3) };
  await admin.api.createEvents({ body });
  await admin.api.createEvents({ body });

  expect(await member.api.listUpcomingEvents()).toMatchObject(body.dates);
  expect(await noticesOf(member)).toMatchObject([
    { kind: 'event_created', eventId: body.dates[0].id, groupName: 'Sakura Club', count: 3 },
  ]);
  expect(await noticesOf(admin)).toEqual([]);
});

test('only a real change moves updatedAt and tells the members', async () => {
  const { admin, member, group } = await twoClubs(server);
  const event = await addEvent(admin, group);
  const params = { eventId: event.id };
  const updatedAt = async () => (await member.api.getEvent({ params })).event.updatedAt;

  await editEvent(admin, event, {});
  await answer(member, event, 'yes');
  expect(await updatedAt()).toBe(event.updatedAt);

  await editEvent(admin, event, { courts: 3 });
  expect((await updatedAt()) > event.updatedAt).toBe(true);
  await admin.api.setEventCancelled({ params, body: { cancelled: true } });
  await expect(answer(member, event, 'no')).rejects.toMatchObject({ code: 'event_cancelled' });
  await admin.api.deleteEvent({ params });
  await addEvent(admin, group, { start: hoursFromNow(-50), end: hoursFromNow(-48) });

  const kinds = (await noticesOf(member)).map(({ kind }) => kind);
  expect(kinds).toEqual(['event_created', 'event_changed', 'event_cancelled']);
});

test('a calendar holds my groups’ events and my own, and nobody else reaches mine', async () => {
  const { admin, member, outsider, group, otherGroup } = await twoClubs(server);
  await addEvent(admin, group, { title: 'Over', start: hoursFromNow(-50), end: hoursFromNow(-48) });
  await addEvent(admin, group, { title: 'Camp', start: hoursFromNow(-30), end: hoursFromNow(9) });
  await addEvent(outsider, otherGroup, { title: 'Theirs' });
  const mine = await addEvent(member, null, { title: 'Dentist' });
  const query = { from: hoursFromNow(0), to: hoursFromNow(48) };

  expect(titles(await member.api.listEvents({ query }))).toEqual(['Camp', 'Dentist']);
  expect(titles(await admin.api.listUpcomingEvents())).toEqual(['Camp']);
  const recent = await member.api.listRecentEvents({ params: { groupId: group.id } });
  expect(titles(recent)).toEqual(['Over']);

  const params = { eventId: mine.id };
  const notFound = { code: 'not_found' };
  await expect(admin.api.getEvent({ params })).rejects.toMatchObject(notFound);
  await expect(editEvent(admin, mine, { title: 'x' })).rejects.toMatchObject(notFound);
  await expect(admin.api.deleteEvent({ params })).rejects.toMatchObject(notFound);
  await member.api.deleteEvent({ params });
  expect(titles(await member.api.listEvents({ query }))).toEqual(['Camp']);
});

test.each([
  [{ end: hoursFromNow(23) }, { end: 'event_ends_before_start' }],
  [{ end: hoursFromNow(400) }, { end: 'event_too_long' }],
  [{ answerBy: hoursFromNow(25) }, { answerBy: 'answer_deadline_after_start' }],
  [{ courts: 21 }, { courts: expect.any(String) }],
])('impossible change %# is refused by field', async (change, fields) => {
  const user = await server.addUser();
  await expect(editEvent(user, await addEvent(user, null), change)).rejects.toMatchObject({
    fields,
  });
});

test('a series that would pass the limit of upcoming events is refused whole', async () => {
  const { api } = await server.addUser();
  const create = (weeks) =>
    api.createEvents({ body: { groupId: null, title: 'Run', dates: weekly(weeks) } });
  for (let made = 0; made < EVENT_LIMITS.upcoming; made += 50) await create(50);
  await expect(create(2)).rejects.toMatchObject({ code: 'too_many_events' });
  expect(await api.listUpcomingEvents()).toHaveLength(EVENT_LIMITS.upcoming);
});

test('holidays include the day off that replaces one on a Sunday', async () => {
  const { api } = await server.addUser();
  const days = (await api.listHolidays({ query: { year: 2027 } })).map(({ day }) => day);
  expect(days.filter((day) => day.startsWith('2027-03'))).toEqual(['2027-03-21', '2027-03-22']);
});

describe("a creation that is retried after another admin's edit", () => {
  async function arrangeEditedSeries() {
    const { owner, admin, group } = await twoClubs(server);
    const body = { groupId: group.id, title: 'Practice', dates: weekly(2) };
    await admin.api.createEvents({ body });
    const [, secondEvent] = await owner.api.listUpcomingEvents();
    await editEvent(owner, secondEvent, { title: 'Match day' });
    return { api: admin.api, body };
  }

  test('is refused, and overwrites nothing', async () => {
    const { api, body } = await arrangeEditedSeries();

    await expect(api.createEvents({ body })).rejects.toMatchObject({
      code: 'event_edit_conflict',
      details: { changedFields: ['title'] },
    });
    expect(titles(await api.listUpcomingEvents())).toEqual(['Practice', 'Match day']);
  });

  test('overwrites the whole series when it names the version in the conflict', async () => {
    const { api, body } = await arrangeEditedSeries();
    const editedBody = { ...body, title: 'Lesson' };
    const { details } = await api.createEvents({ body: editedBody }).catch((error) => error);

    await api.createEvents({ body: { ...editedBody, expectedUpdatedAt: details.updatedAt } });
    expect(titles(await api.listUpcomingEvents())).toEqual(['Lesson', 'Lesson']);
  });
});

test("a save that reuses the id of another group's event is refused", async () => {
  const { admin, outsider, group, otherGroup } = await twoClubs(server);
  const { id, start, end } = await addEvent(admin, group);
  const body = { groupId: otherGroup.id, title: 'Overwritten', dates: [{ id, start, end }] };

  await expect(outsider.api.createEvents({ body })).rejects.toMatchObject({ code: 'not_found' });
  expect(titles(await admin.api.listUpcomingEvents())).toEqual(['Practice']);
});

test('the notice of an edit names the changed fields', async () => {
  const { admin, member, group } = await twoClubs(server);
  const event = await addEvent(admin, group);
  await editEvent(admin, event, { venueName: 'West Gym', end: hoursFromNow(27) });

  expect((await noticesOf(member)).at(-1).changedFields).toEqual(['time', 'venue']);
});

test('deleting a group announces its upcoming events as cancelled', async () => {
  const { owner, member, group } = await twoClubs(server);
  const body = { groupId: group.id, title: 'Practice', dates: weekly(3) };
  await owner.api.createEvents({ body });
  await owner.api.deleteGroup({ params: { groupId: group.id } });

  expect((await noticesOf(member)).at(-1)).toMatchObject({ kind: 'event_cancelled', count: 3 });
});

describe('an edit based on an outdated version', () => {
  async function arrangeEditedEvent() {
    const world = await twoClubs(server);
    const event = await addEvent(world.owner, world.group);
    await editEvent(world.owner, event, { venueName: 'West Gym' });
    return { ...world, event };
  }

  test('is refused, and overwrites nothing', async () => {
    const { admin, event } = await arrangeEditedEvent();

    await expect(editEvent(admin, event, { courts: 5 })).rejects.toMatchObject({
      code: 'event_edit_conflict',
      details: { changedFields: ['venue', 'courts'] },
    });
    expect(await admin.api.listUpcomingEvents()).toMatchObject([
      { venueName: 'West Gym', courts: 2 },
    ]);
  });

  test('succeeds if it repeats the saved edit', async () => {
    const { owner, member, event } = await arrangeEditedEvent();
    await editEvent(owner, event, { venueName: 'West Gym' });

    const kinds = (await noticesOf(member)).map(({ kind }) => kind);
    expect(kinds).toEqual(['event_created', 'event_changed']);
  });
});

test("a removed admin's export omits the group's events", async () => {
  const { owner, admin, group } = await twoClubs(server);
  await addEvent(admin, group);
  await addEvent(admin, null, { title: 'Dentist' });
  expect((await admin.api.exportMyData()).events).toHaveLength(2);

  await owner.api.removeMember({ params: { groupId: group.id, memberId: admin.id } });
  expect(titles((await admin.api.exportMyData()).events)).toEqual(['Dentist']);
});
