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

  expect(await member.api.findEventPairings({ params: { eventId: event.id } })).toEqual({
    ...first.params,
    pendingIds: [],
  });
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

describe('two sessions of one event', () => {
  async function saveTwoSessions() {
    const world = await practice();
    const second = pairingRequest(world.event);
    await world.owner.api.savePairingSession(world.first);
    await world.admin.api.savePairingSession(second);
    return { ...world, second };
  }

  const findPairings = (user, event) =>
    user.api.findEventPairings({ params: { eventId: event.id } });

  test('the first stays active, and only admins are told of the second', async () => {
    const { owner, admin, member, event, first, second } = await saveTwoSessions();
    await admin.api.savePairingSession(edited(second, { playedRounds: 1 }));

    const pendingIds = [second.params.sessionId];
    expect(await findPairings(owner, event)).toEqual({ ...first.params, pendingIds });
    expect(await findPairings(member, event)).toEqual({ ...first.params, pendingIds: [] });
    expect(await member.api.listPairingSessions()).toMatchObject([{ id: first.params.sessionId }]);
  });

  test('activating the second keeps the first as inactive', async () => {
    const { owner, admin, event, first, second } = await saveTwoSessions();
    await admin.api.activatePairingSession({ params: second.params });

    expect(await findPairings(owner, event)).toEqual({ ...second.params, pendingIds: [] });
    expect(await owner.api.getPairingSession({ params: first.params })).toMatchObject({
      isActive: false,
      session: first.body,
    });
  });

  test('deleting the active one activates the other', async () => {
    const { owner, member, event, first, second } = await saveTwoSessions();
    await owner.api.deletePairingSession({ params: first.params });
    expect(await findPairings(member, event)).toMatchObject(second.params);
  });

  test('exactly one of two concurrent uploads is active', async () => {
    const { owner, admin, event, first } = await practice();
    const saved = await Promise.all([
      owner.api.savePairingSession(first),
      admin.api.savePairingSession(pairingRequest(event)),
    ]);
    expect(saved.filter(({ isActive }) => isActive)).toHaveLength(1);
  });
});

describe("a player's name", () => {
  const createRequest = (event, playerId) => {
    const setup = nightSetup('mmf', 1, 1);
    setup.participants.push(player(playerId, { name: 'Kana' }));
    return pairingRequest(event, setup);
  };

  const getStoredName = ({ session }) => session.participants.at(-1).name;

  test('is removed from a saved session when the account is deleted', async () => {
    const { owner, member, event } = await practice();
    const request = createRequest(event, member.id);
    await owner.api.savePairingSession(request);
    await member.api.deleteAccount();
    expect(getStoredName(await owner.api.getPairingSession({ params: request.params }))).toBe('—');
  });

  test('is not restored by a later save', async () => {
    const { owner, member, event } = await practice();
    const request = createRequest(event, member.id);
    await owner.api.savePairingSession(request);
    await member.api.deleteAccount();
    const saved = await owner.api.savePairingSession(edited(request, { playedRounds: 1 }));
    expect(getStoredName(saved)).toBe('—');
  });

  test('is not stored by a first upload after the deletion', async () => {
    const { owner, member } = await practice();
    await member.api.deleteAccount();
    const saved = await owner.api.savePairingSession(createRequest(null, member.id));
    expect(getStoredName(saved)).toBe('—');
  });

  test('is not stored by an edit that adds the player after the deletion', async () => {
    const { owner, member, first } = await practice();
    await owner.api.savePairingSession(first);
    await member.api.deleteAccount();
    const participants = [...first.body.participants, player(member.id, { name: 'Kana' })];
    const saved = await owner.api.savePairingSession(edited(first, { participants }));
    expect(getStoredName(saved)).toBe('—');
  });

  test('is kept when a roster person is removed during the session', async () => {
    const { owner, group, event } = await practice();
    const params = { groupId: group.id, personId: randomUUID() };
    const body = { displayName: 'Kana', gender: 'f', level: 2 };
    await owner.api.saveRosterPerson({ params, body });
    const request = createRequest(event, params.personId);
    await owner.api.savePairingSession(request);
    await owner.api.deleteRosterPerson({ params });
    const saved = await owner.api.savePairingSession(edited(request, { playedRounds: 1 }));
    expect(getStoredName(saved)).toBe('Kana');
  });
});

test('the largest night fits in a request, and a player on two courts does not', async () => {
  const participants = Array.from({ length: 200 }, () =>
    player(randomUUID(), { name: '羽'.repeat(40), guest: true }),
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

test("a removed admin's export omits the group's pairings", async () => {
  const { owner, admin, group, first } = await practice();
  await admin.api.savePairingSession(first);
  const { id: personalId } = await admin.api.savePairingSession(pairingRequest(null));
  expect((await admin.api.exportMyData()).pairings).toHaveLength(2);

  await owner.api.removeMember({ params: { groupId: group.id, memberId: admin.id } });
  expect((await admin.api.exportMyData()).pairings.map(({ id }) => id)).toEqual([personalId]);
});
