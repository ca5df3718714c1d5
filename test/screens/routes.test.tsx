import { randomUUID } from 'node:crypto';
import { queryClient } from '@hanekumi/mobile/services/api/queries';
import { BOARD_FORMATIONS, sentRecordSchema } from '@hanekumi/shared';
import { screen } from 'expo-router/testing-library';
import { aCost, aMatch, aRacket, aRestring } from '../api/recordBuilders';
import { renderApp, wait } from '../app/renderApp';
import { getPathname, routeFiles } from '../app/routeFiles';
import { pairingRequest } from '../pairing/sessions';

const buildRecord = (fields) =>
  sentRecordSchema.parse({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    generation: 0,
    ...fields,
  });

const racket = aRacket();
const restring = aRestring({ racketId: racket.id });
const cost = aCost();
const match = aMatch();
const pairing = pairingRequest(null);
const drill = buildRecord({ type: 'drill', name: 'Clears', board: BOARD_FORMATIONS.singles });
const menu = buildRecord({
  type: 'practiceMenu',
  name: 'Warm-up',
  items: [{ drillId: drill.id, seconds: 300 }],
  restSeconds: 60,
});

/** The value of each dynamic segment. `arrangeData` creates what they identify. */
const params = {
  articleId: 'deuce',
  category: 'scoring',
  costId: cost.id,
  drillId: drill.id,
  eventId: randomUUID(),
  groupId: randomUUID(),
  matchId: match.id,
  menuId: menu.id,
  racketId: racket.id,
  restringId: restring.id,
  sessionId: pairing.params.sessionId,
  token: randomUUID(),
  tournamentId: randomUUID(),
  videoJobId: randomUUID(),
};

const divisionId = randomUUID();

const queryStrings = {
  '/restrings/new': `?racketId=${racket.id}`,
  [`/tournaments/${params.tournamentId}/enter`]: `?divisionId=${divisionId}`,
};

/** Routes that do their work and then leave. */
const redirects = {
  '/sign-in-return': '/',
  [`/invite/${params.token}`]: `/groups/${params.groupId}`,
};

function arrangeData({ world, handlers }) {
  const { eventId, groupId, token, tournamentId, videoJobId } = params;
  // In the fake API, the token of a friend link is its owner's id.
  world.addGroup({ id: groupId, members: [world.addUser({ id: token })] });
  world.addEvent({ id: eventId, groupId });
  handlers.createInvite({ body: { id: token, groupId, places: 10 } });
  world.addTournament({ id: tournamentId, division: { id: divisionId } });
  world.addRecords(world.me.id, racket, restring, cost, match, drill, menu);
  world.savePairing(pairing);
  world.addCutVideo().id = videoJobId;
}

/** A browser renders such strings, but a phone throws. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

function listQueryErrors() {
  const queries = queryClient.getQueryCache().getAll();
  return queries.flatMap(({ queryKey, state }) =>
    state.error ? `${queryKey[0]}: ${state.error}` : [],
  );
}

const consoleError = jest.spyOn(console, 'error');
beforeEach(() => consoleError.mockClear());

test.each(routeFiles)('%s renders', async (routeFile) => {
  const pathname = getPathname(routeFile, params);
  await renderApp(pathname + (queryStrings[pathname] ?? ''), {
    signedIn: pathname !== '/sign-in',
    arrange(fake) {
      arrangeData(fake);
      if (pathname === '/welcome') fake.world.me.displayName = '';
    },
  });
  await wait(100);

  expect(screen).toHavePathname(redirects[pathname] ?? pathname);
  expect(listQueryErrors()).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(findStringsOutsideText)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
