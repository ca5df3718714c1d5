import { SAMPLE_LOGINS } from '@hanekumi/dev/sample/people';
import { loadSampleClub } from '@hanekumi/dev/sample/sampleClub';
import { findOrCreateAccount } from '@hanekumi/server/src/modules/accounts/accounts.service';
import { openSession } from '@hanekumi/server/src/modules/accounts/sessions.service';
import { addCutVideo } from '../../api/addVideo';
import { getPathname, routeFiles } from '../../app/routeFiles';

/** These redirect a signed-in user, so they have no screen to inspect. */
const REDIRECTING_ROUTE_PATTERN = /sign-in|welcome|invite\/\[token\]/;

async function signInAs(server, email) {
  const session = await openSession(server.db, await findOrCreateAccount(server.db, email));
  return { ...session.account, token: session.token, api: server.apiAs(session.token) };
}

async function findSampleIds(server, organiser) {
  const [ids] = await server.query(
    `select
       (select id from costs where user_id = $1 limit 1) "costId",
       (select id from drills where user_id = $1 limit 1) "drillId",
       (select id from matches where user_id = $1 limit 1) "matchId",
       (select id from practice_menus where user_id = $1 limit 1) "menuId",
       (select id from rackets where user_id = $1 limit 1) "racketId",
       (select id from restrings where user_id = $1 limit 1) "restringId",
       (select id from pairing_sessions limit 1) "sessionId",
       (select group_id from pairing_sessions limit 1) "groupId",
       (select id from events where group_id is not null and starts_at > now() order by starts_at limit 1) "eventId",
       (select tournament_id from results limit 1) "pastTournamentId"`,
    [organiser.id],
  );
  const [drawnDivision] = await server.query(
    `select tournament_id "tournamentId", id "divisionId" from divisions
     where id in (select division_id from live_matches where status = 'playing')`,
  );
  const [openDivision] = await server.query(
    `select tournament_id "openTournamentId", id "openDivisionId" from divisions
     where tournament_id in (select id from tournaments where in_app_entry and deadline > now())`,
  );
  return { ...ids, ...drawnDivision, ...openDivision };
}

function listAppPaths(params) {
  const pathsWithQuery = {
    '/restrings/new': `/restrings/new?racketId=${params.racketId}`,
    '/pairings/new': `/pairings/new?eventId=${params.eventId}`,
    [`/tournaments/${params.tournamentId}/enter`]: `/tournaments/${params.openTournamentId}/enter?divisionId=${params.openDivisionId}`,
  };
  const routePaths = routeFiles
    .filter((routeFile) => !REDIRECTING_ROUTE_PATTERN.test(routeFile))
    .map((routeFile) => getPathname(routeFile, params))
    .map((pathname) => pathsWithQuery[pathname] ?? pathname);
  const tabPaths = ['members', 'chat'].map((tab) => `/groups/${params.groupId}?tab=${tab}`);
  return [...routePaths, ...tabPaths].sort();
}

function listConsolePaths({ tournamentId, divisionId, pastTournamentId }) {
  const tournamentPages = [
    'details',
    'divisions',
    'divisions/new',
    `divisions/${divisionId}/entries`,
    'entries',
    `draws/${divisionId}`,
    'courts',
    'placings',
  ];
  return [
    'tournaments',
    ...tournamentPages.map((page) => `tournaments/${tournamentId}/${page}`),
    'results',
    `results/${pastTournamentId}`,
    'results/import',
    'ranking',
    'ranking/points',
    'venues',
    'venues/new',
    'venues/import',
  ].map((page) => `/admin/${page}`);
}

/** Loads the sample club, and returns its organiser and a path to each screen that shows its data. */
export async function loadSamplePaths(server) {
  await loadSampleClub(server.dependencies);
  const organiser = await signInAs(server, SAMPLE_LOGINS.organiser);
  const stranger = await server.addUser();
  const params = {
    ...(await findSampleIds(server, organiser)),
    category: 'scoring',
    articleId: 'deuce',
    token: (await stranger.api.getFriendLink()).token,
    videoJobId: (await addCutVideo(server, organiser)).id,
  };
  return { organiser, appPaths: listAppPaths(params), consolePaths: listConsolePaths(params) };
}
