import { randomUUID } from 'node:crypto';
import { mergeRevisions } from '@hanekumi/shared';
import { addEvent, editEvent } from '@hanekumi/test/api/addEvent';
import { useTestServer } from '@hanekumi/test/api/testServer';
import { twoClubs } from '@hanekumi/test/api/twoClubs';
import { pairingRequest } from '@hanekumi/test/pairing/sessions';
import { nightSetup, player } from '@hanekumi/test/pairing/setups';

const server = useTestServer();

async function practice(setup?) {
  const world = await twoClubs(server);
  const event = await addEvent(world.owner, world.group);
  return { ...world, event, first: pairingRequest(event, setup) };
}

function edited({ params, body }, change, writer = body.revisions[0].writer) {
  const edit = Math.max(...body.revisions.map((revision) => revision.edit)) + 1;
  return {
    params,
    body: { ...body, ...change, revisions: mergeRevisions(body.revisions, [{ writer, edit }]) },
  };
}

const refusalOf = (call) =>
  call.then(
    () => null,
    (error) => error,
  );

test('repeats, skipped saves and late repeats raise no conflict and undo nothing', async () => {
  const { owner, admin, first } = await practice();
  const saved = await owner.api.savePairingSession(first);
  expect(await owner.api.savePairingSession(first)).toEqual(saved);

  const third = edited(edited(first, { playedRounds: 1 }), { playedRounds: 2 });
  await owner.api.savePairingSession(third);
  await admin.api.savePairingSession(edited(third, { playedRounds: 3 }, randomUUID()));
  expect(await owner.api.savePairingSession(third)).toMatchObject({
    savedBy: 'Admin',
    session: { playedRounds: 3 },
  });
  expect(await owner.api.listPairingSessions()).toHaveLength(1);
});

test('of two organisers who save at once, one is refused and given the other’s version', async () => {
  const { owner, admin, first } = await practice();
  await owner.api.savePairingSession(first);
  const refusals = await Promise.all([
    refusalOf(owner.api.savePairingSession(edited(first, { playedRounds: 1 }))),
    refusalOf(admin.api.savePairingSession(edited(first, { playedRounds: 2 }, randomUUID()))),
  ]);
  const saved = await owner.api.getPairingSession({ params: first.params });
  expect(refusals.filter(Boolean)).toMatchObject([
    { status: 409, code: 'conflict', details: { saved } },
  ]);
});

test('an edited event is a conflict until the organiser has seen it', async () => {
  const { owner, admin, event, first } = await practice();
  await editEvent(admin, event, { courts: 5 });
  const { code, details } = await refusalOf(owner.api.savePairingSession(first));
  expect({ code, details }).toMatchObject({
    code: 'conflict',
    details: { event: { courts: 5 }, saved: null },
  });
  const { session } = await owner.api.savePairingSession(edited(first, { event: details.event }));
  expect(session.result).toEqual(first.body.result);
});

test('members see their event’s pairings, and nobody sees a personal one', async () => {
  const { owner, admin, member, outsider, event, first } = await practice();
  const personal = pairingRequest(null);
  await owner.api.savePairingSession(first);
  await owner.api.savePairingSession(personal);

  expect(await member.api.findEventPairings({ params: { eventId: event.id } })).toEqual(
    first.params,
  );
  expect(await member.api.listPairingSessions()).toMatchObject([
    { title: 'Practice', players: 9, canEdit: false },
  ]);
  expect(await outsider.api.listPairingSessions()).toEqual([]);
  const attempts = [
    admin.api.getPairingSession({ params: personal.params }),
    admin.api.savePairingSession(edited(personal, { event: first.body.event })),
    outsider.api.savePairingSession(edited(first, { event: null })),
    member.api.savePairingSession(edited(first, { event: null })),
  ];
  const refusals = await Promise.all(attempts.map(refusalOf));
  expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 403]);
});

test('pairings outlive their event as their maker’s own', async () => {
  const { owner, member, event, first } = await practice();
  await owner.api.savePairingSession(first);
  await owner.api.deleteEvent({ params: { eventId: event.id } });
  const { session } = await owner.api.savePairingSession(edited(first, { playedRounds: 1 }));
  expect(session).toMatchObject({ event: null, playedRounds: 1 });
  expect(await member.api.listPairingSessions()).toEqual([]);
});

test('a deleted account leaves its games without its name', async () => {
  const { owner, member, event } = await practice();
  const setup = nightSetup('mmf', 1, 1);
  setup.participants.push(player(member.id, { name: 'Member' }));
  const { id } = await owner.api.savePairingSession(pairingRequest(event, setup));
  await member.api.deleteAccount();
  const { session } = await owner.api.getPairingSession({ params: { sessionId: id } });
  expect(session.participants.map(({ name }) => name)).toEqual(['p0', 'p1', 'p2', '—']);
});

test('the largest night fits in a request, and a player on two courts does not', async () => {
  const participants = Array.from({ length: 200 }, () =>
    player(randomUUID(), { name: '羽'.repeat(40) }),
  );
  const rests = participants.flatMap(({ id }, index) =>
    [0, 10, 20].map((from) => ({ participantId: id, round: from + (index % 10) })),
  );
  const { owner, first } = await practice(nightSetup('', 20, 30, { participants, rests }));
  expect((await owner.api.savePairingSession(first)).session).toEqual(first.body);

  const result = structuredClone(first.body.result);
  result[0][0].teamA[0] = result[0][1].teamA[0];
  const refusal = await refusalOf(owner.api.savePairingSession(edited(first, { result })));
  expect(refusal).toMatchObject({
    status: 400,
    fields: { result: expect.stringContaining('round 1') },
  });
});

test("a later save from a device does not restore a deleted account's name", async () => {
  const { owner, member, event } = await practice();
  const setup = nightSetup('mmf', 1, 1);
  setup.participants.push(player(member.id, { name: 'Member' }));
  const request = pairingRequest(event, setup);
  await owner.api.savePairingSession(request);
  await member.api.deleteAccount();

  const { session } = await owner.api.savePairingSession(edited(request, { playedRounds: 1 }));
  expect(session.participants.map(({ name }) => name)).toEqual(['p0', 'p1', 'p2', '—']);
});

test("a removed admin's export omits the group's pairings", async () => {
  const { owner, admin, group, first } = await practice();
  await admin.api.savePairingSession(first);
  const { id: personalId } = await admin.api.savePairingSession(pairingRequest(null));
  expect((await admin.api.exportMyData()).pairings).toHaveLength(2);

  await owner.api.removeMember({ params: { groupId: group.id, memberId: admin.id } });
  expect((await admin.api.exportMyData()).pairings.map(({ id }) => id)).toEqual([personalId]);
});
