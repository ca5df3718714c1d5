import { attendanceSheet, placeAnswer } from '@hanekumi/shared';
import {
  addEvent,
  addRosterPerson,
  answer,
  editEvent,
  hoursFromNow,
  noticesOf,
} from '@hanekumi/test/api/addEvent';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';
import { waitForBlockedQuery } from '@hanekumi/test/api/waitForBlockedQuery';
import fc from 'fast-check';
import { getEvent } from '../events/eventViews.service';
import { removeMember } from '../groups/members.service';
import { answerEvent } from './answers.service';
import { sendDueReminders } from './reminders.service';

const server = useTestServer();

async function namesBy(user, event) {
  const { people, answers } = await user.api.getEvent({ params: { eventId: event.id } });
  const lists = Object.entries(attendanceSheet(people, answers));
  return Object.fromEntries(
    lists.map(([status, list]) => [status, list.map(({ displayName }) => displayName)]),
  );
}

const answerFor = (admin, event, person, given) =>
  admin.api.answerEventFor({
    params: { eventId: event.id, personId: person.id },
    body: { answer: given },
  });

const timesTold = async (user, kind) =>
  (await noticesOf(user)).filter((notice) => notice.kind === kind).length;

async function clubOf(names) {
  const [owner, ...members] = await Promise.all(
    names.map((displayName) => server.addUser({ displayName })),
  );
  return { owner, members, group: await server.addGroup(owner, { members }) };
}

test('"undecided" is kept apart from no answer, also in what phones keep offline', async () => {
  const { admin, member, outsider, group } = await twoClubs(server);
  const event = await addEvent(admin, group);
  await answer(admin, event, 'undecided');
  await answer(member, event, 'no');
  await answer(member, event, 'yes', '30 minutes late');

  expect(await namesBy(member, event)).toEqual({
    attending: ['Member'],
    waiting: [],
    undecided: ['Admin'],
    absent: [],
    unanswered: ['Owner'],
  });
  const detail = await member.api.getEvent({ params: { eventId: event.id } });
  expect(detail.event).toMatchObject({
    attendingCount: 1,
    canEdit: false,
    myAnswer: { note: '30 minutes late' },
  });
  expect(await member.api.getUpcomingAnswers()).toEqual({
    groups: [{ id: group.id, people: detail.people }],
    events: [{ id: event.id, answers: detail.answers }],
  });
  expect((await outsider.api.getUpcomingAnswers()).events).toEqual([]);
});

test('the waiting list moves up in order, however a place comes free', async () => {
  const { owner, members, group } = await clubOf([...'OABCDEF']);
  const [a, b, c, d] = members;
  const event = await addEvent(owner, group, { capacity: 1 });
  const line = async () => {
    const { attending, waiting } = await namesBy(owner, event);
    return `${attending.join('')}|${waiting.join('')}`;
  };
  const setCapacity = async (capacity) => {
    const [latest] = await owner.api.listUpcomingEvents();
    await editEvent(owner, latest, { capacity });
  };
  for (const member of members) await answer(member, event, 'yes');
  await answer(b, event, 'yes', 'A new note keeps my turn');
  expect(await line()).toBe('A|BCDEF');

  await answer(a, event, 'no');
  await answer(a, event, 'yes');
  expect(await line()).toBe('B|CDEFA');
  await setCapacity(2);
  expect(await line()).toBe('BC|DEFA');
  await owner.api.removeMember({ params: { groupId: group.id, memberId: b.id } });
  expect(await line()).toBe('CD|EFA');
  const told = await Promise.all([a, c, d].map((user) => timesTold(user, 'waitlist_promoted')));
  expect(told).toEqual([0, 1, 1]);

  await setCapacity(1);
  expect(await line()).toBe('CD|EFA');
  await answer(c, event, 'undecided');
  expect(await line()).toBe('D|EFA');
  await setCapacity(null);
  expect(await line()).toBe('DEFA|');
});

test('simultaneous answers neither overfill an event nor leave a place empty', async () => {
  const { owner, members, group } = await clubOf([...'ABCDEFGHIJKLMNOPQRSTUVWXY']);
  const event = await addEvent(owner, group, { capacity: 5 });
  const [early, late] = [members.slice(0, 16), members.slice(16)];
  await Promise.all(early.map((member) => answer(member, event, 'yes')));
  const before = await namesBy(owner, event);
  expect([before.attending.length, before.waiting.length]).toEqual([5, 11]);

  const leaving = early.filter(({ displayName }) => before.attending.includes(displayName));
  await Promise.all([
    ...late.map((member) => answer(member, event, 'yes')),
    editEvent(owner, event, { capacity: 7 }),
    ...leaving.map((member) => answer(member, event, 'no')),
  ]);
  const after = await namesBy(owner, event);
  expect(after.attending).toEqual(before.waiting.slice(0, 7));
  expect(after.waiting).toHaveLength(12);
});

test('after the deadline a member can only drop out or change their note', async () => {
  const { admin, member, group } = await twoClubs(server);
  const event = await addEvent(admin, group, { answerBy: hoursFromNow(-1) });
  await expect(answer(member, event, 'yes')).rejects.toMatchObject({ code: 'answers_closed' });
  await answerFor(admin, event, member, 'yes');
  expect(await answer(member, event, 'yes', 'Late')).toMatchObject({ note: 'Late' });
  expect(await answer(member, event, 'no')).toMatchObject({ answer: 'no' });
});

test('the server stores each answer as `placeAnswer` predicts on the device', async () => {
  const { owner, members, group } = await clubOf([...'OABCD']);
  const capacities = fc.constantFrom(1, 2, null);
  const givenAnswers = fc.array(
    fc.record({
      userId: fc.constantFrom(...members.map(({ id }) => id)),
      answer: fc.constantFrom('yes', 'yes', 'yes', 'no', 'undecided'),
      note: fc.constantFrom('', 'Late'),
    }),
    { minLength: 6, maxLength: 12 },
  );

  const property = fc.asyncProperty(capacities, givenAnswers, async (capacity, steps) => {
    const { id: eventId } = await addEvent(owner, group, { capacity });
    for (const { userId, ...given } of steps) {
      const event = await getEvent(server.db, eventId, userId);
      const expected = placeAnswer(event, event.myAnswer, given);
      expect(await answerEvent(server.db, eventId, userId, given)).toMatchObject(expected);
    }
  });
  await fc.assert(property, { numRuns: 25 });
});

describe('after an event has ended', () => {
  async function arrangeEndedEvent(hoursSinceEnd) {
    const world = await twoClubs(server);
    const times = { start: hoursFromNow(-hoursSinceEnd - 2), end: hoursFromNow(-hoursSinceEnd) };
    const event = await addEvent(world.admin, world.group, times);
    const sendAnswer = (queuedAt) =>
      world.member.api.answerEvent({
        params: { eventId: event.id },
        body: { answer: 'yes', queuedAt },
      });
    return { ...world, event, sendAnswer };
  }

  test.each(['yes', 'no'])('a member cannot answer "%s"', async (given) => {
    const { member, event } = await arrangeEndedEvent(1);
    await expect(answer(member, event, given)).rejects.toMatchObject({ code: 'event_ended' });
  });

  test("an admin can correct a member's answer", async () => {
    const { admin, member, event } = await arrangeEndedEvent(30 * 24);
    expect(await answerFor(admin, event, member, 'yes')).toMatchObject({ answer: 'yes' });
  });

  test('an answer that was queued before the end is stored', async () => {
    const { event, sendAnswer } = await arrangeEndedEvent(6 * 24);
    expect(await sendAnswer(event.start)).toMatchObject({ answer: 'yes' });
  });

  test('an answer that was queued at the end is refused', async () => {
    const { event, sendAnswer } = await arrangeEndedEvent(1);
    await expect(sendAnswer(event.end)).rejects.toMatchObject({ code: 'event_ended' });
  });

  test('an answer that arrives more than a week late is refused', async () => {
    const { event, sendAnswer } = await arrangeEndedEvent(8 * 24);
    await expect(sendAnswer(event.start)).rejects.toMatchObject({ code: 'event_ended' });
  });
});

test('those who have not answered are reminded once, a day before the deadline', async () => {
  const { owner, admin, member, group } = await twoClubs(server);
  const times = { answerBy: hoursFromNow(72), start: hoursFromNow(96), end: hoursFromNow(98) };
  const event = await addEvent(owner, group, times);
  const { id: eventId } = await addEvent(owner, group, times);
  await owner.api.setEventCancelled({ params: { eventId }, body: { cancelled: true } });
  await answer(admin, event, 'undecided');
  async function remindersAfter(hours) {
    await server.query("update events set remind_at = remind_at - $1 * interval '1 hour'", [hours]);
    await Promise.all([sendDueReminders(server.db), sendDueReminders(server.db)]);
    return Promise.all([admin, member].map((user) => timesTold(user, 'answer_reminder')));
  }

  expect(await remindersAfter(47)).toEqual([0, 0]);
  expect(await remindersAfter(2)).toEqual([0, 1]);
  await editEvent(owner, event, { notes: 'The deadline stays' });
  expect(await remindersAfter(99)).toEqual([0, 1]);
});

test('roster people take places like members, and belong to one group', async () => {
  const { admin, member, outsider, group, otherGroup } = await twoClubs(server);
  const { id: personId, ...body } = await addRosterPerson(admin, group);
  const event = await addEvent(admin, group, { capacity: 1 });
  await answerFor(admin, event, { id: personId }, 'yes');
  await answer(member, event, 'yes');

  const theirs = { groupId: otherGroup.id, personId };
  await outsider.api.deleteRosterPerson({ params: theirs });
  for (const params of [theirs, { ...theirs, personId: member.id }]) {
    await expect(outsider.api.saveRosterPerson({ params, body })).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
  await expect(answerFor(admin, event, outsider, 'yes')).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await namesBy(admin, event)).toMatchObject({ attending: ['Pupil'], waiting: ['Member'] });

  await admin.api.deleteRosterPerson({ params: { groupId: group.id, personId } });
  expect(await namesBy(admin, event)).toMatchObject({ attending: ['Member'], waiting: [] });
});

test('the CSV covers the local month, opens in Excel and runs no formula', async () => {
  const { owner, members, group } = await clubOf(['佐藤', '=1+1']);
  const on = (start, title) =>
    addEvent(owner, group, { title, start: `${start}:00:00+09:00`, end: `${start}:30:00+09:00` });
  await answerFor(owner, await on('2026-03-01T00', '朝練'), members[0], 'yes');
  await answer(owner, await on('2026-03-31T23', '夜, 練'), 'no');
  await on('2026-04-01T00', '翌月');
  const { id: eventId } = await on('2026-03-15T10', '中止');
  await owner.api.setEventCancelled({ params: { eventId }, body: { cancelled: true } });

  const { csv } = await owner.api.exportMonthAttendance({
    params: { groupId: group.id },
    query: { month: '2026-03', utcOffset: 540, language: 'ja' },
  });
  expect(csv.split('\r\n')).toEqual([
    '\ufeff名前,参加回数,2026-03-01 朝練,"2026-03-31 夜, 練"',
    "'=1+1,1,参加,",
    '佐藤,0,,欠席',
    '',
  ]);
});

test("an answer that races its author's removal is refused", async () => {
  const { owner, member, group } = await twoClubs(server);
  const event = await addEvent(owner, group);
  let outcome;
  await server.db.transaction(async (tx) => {
    await removeMember(tx, owner.id, { groupId: group.id, memberId: member.id });
    outcome = answer(member, event, 'yes').catch((error) => error);
    await waitForBlockedQuery(server);
  });

  expect(await outcome).toMatchObject({ code: 'not_found' });
  expect(await owner.api.listUpcomingEvents()).toMatchObject([{ attendingCount: 0 }]);
});

test('an answer that waits for the lock while the last place is taken joins the waiting list', async () => {
  const { owner, member, group } = await twoClubs(server);
  const event = await addEvent(owner, group, { capacity: 1 });
  let outcome;
  await server.db.transaction(async (tx) => {
    await answerEvent(tx, event.id, owner.id, { answer: 'yes', note: '' });
    outcome = answer(member, event, 'yes');
    await waitForBlockedQuery(server);
  });

  expect(await outcome).toMatchObject({ waiting: true });
});

test('an answer that waits for the lock while an attendee is removed takes the vacancy', async () => {
  const { owner, admin, member, group } = await twoClubs(server);
  const event = await addEvent(owner, group, { capacity: 1 });
  await answer(member, event, 'yes');
  let outcome;
  await server.db.transaction(async (tx) => {
    await removeMember(tx, owner.id, { groupId: group.id, memberId: member.id });
    outcome = answer(admin, event, 'yes');
    await waitForBlockedQuery(server);
  });

  expect(await outcome).toMatchObject({ waiting: false });
});

test('the admins are notified when a roster person is promoted', async () => {
  const { owner, admin, member, group } = await twoClubs(server);
  const event = await addEvent(admin, group, { capacity: 1 });
  await answer(member, event, 'yes');
  await answerFor(admin, event, await addRosterPerson(admin, group), 'yes');
  await answer(member, event, 'no');

  const expectedNotice = { kind: 'roster_promoted', eventId: event.id, promotedNames: ['Pupil'] };
  expect((await noticesOf(owner)).at(-1)).toMatchObject(expectedNotice);
  expect((await noticesOf(admin)).at(-1)).toMatchObject(expectedNotice);
  expect(await timesTold(member, 'roster_promoted')).toBe(0);
});

test('a reminder that falls due while the event is cancelled is sent once it is restored', async () => {
  const { owner, member, group } = await twoClubs(server);
  const { id: eventId } = await addEvent(owner, group, { answerBy: hoursFromNow(12) });
  await owner.api.setEventCancelled({ params: { eventId }, body: { cancelled: true } });
  await server.query('update events set remind_at = now() where id = $1', [eventId]);
  await sendDueReminders(server.db);

  await owner.api.setEventCancelled({ params: { eventId }, body: { cancelled: false } });
  await sendDueReminders(server.db);
  expect(await timesTold(member, 'answer_reminder')).toBe(1);
});
