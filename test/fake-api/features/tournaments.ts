import { randomUUID } from 'node:crypto';
import {
  acceptsAppEntries,
  ApiError,
  applyDrawChange,
  createDraw,
  DEFAULT_SCORING_RULE,
  getRemainingCapacity,
  playersOfEntry,
  TOURNAMENT_PAGE_SIZE,
} from '@hanekumi/shared';

const TOURNAMENT_DEFAULTS = {
  name: 'City Open',
  date: '2099-05-05',
  region: 'tokyo',
  kinds: ['doubles'],
  phase: 'open',
  venue: null,
  venueName: null,
  deadline: null,
  feeYen: null,
  notes: '',
  entryUrl: null,
  inAppEntry: true,
  paymentInstructions: '',
  payableInApp: true,
  live: true,
  revision: 0,
};

const DIVISION_DEFAULTS = {
  name: 'Open doubles',
  kind: 'doubles',
  rule: DEFAULT_SCORING_RULE,
  capacity: null,
  draw: null,
};

function findOrThrow(items, predicate) {
  const item = items.find(predicate);
  if (!item) throw new ApiError('not_found');
  return item;
}

/** Each fake tournament has exactly one division. */
export const tournamentsFake = (world) => {
  const tournaments = [];
  const entries = [];
  const getTournament = (tournamentId) => findOrThrow(tournaments, ({ id }) => id === tournamentId);
  const getEntry = (entryId) => findOrThrow(entries, ({ id }) => id === entryId);
  const listActiveEntries = (tournament) =>
    entries.filter((entry) => entry.tournament === tournament && entry.status !== 'cancelled');

  function getDivisionView(tournament, userId) {
    const activeEntries = listActiveEntries(tournament);
    return {
      ...tournament.division,
      drawn: tournament.division.draw !== null,
      entered: activeEntries.length,
      myEntry: activeEntries.find((entry) => entry.userId === userId) ?? null,
    };
  }

  function getLiveDivision(tournament) {
    const entrants = listActiveEntries(tournament).map((entry) => [
      entry.id,
      { players: playersOfEntry(entry), club: entry.club },
    ]);
    return { ...tournament.division, entrants: Object.fromEntries(entrants) };
  }

  Object.assign(world, {
    entries,
    paymentOutcome: 'paid',
    addTournament({ division = {}, ...details } = {}) {
      const tournament = {
        id: randomUUID(),
        ...TOURNAMENT_DEFAULTS,
        ...details,
        division: { id: randomUUID(), ...DIVISION_DEFAULTS, ...division },
      };
      tournaments.push(tournament);
      return tournament;
    },
    addEntry(tournament, details = {}) {
      const { kind, name: divisionName } = tournament.division;
      const defaults = { playerName: 'Player', partnerName: '', club: '', status: 'submitted' };
      const entry = { id: randomUUID(), tournament, kind, divisionName, ...defaults, ...details };
      entries.push(entry);
      return entry;
    },
    /** Seeds the entries in the order they were added. */
    makeDraw(tournament, format) {
      tournament.division.draw = createDraw(format, listActiveEntries(tournament), []);
      tournament.revision++;
    },
    changeDraw(tournament, change) {
      tournament.division.draw = applyDrawChange(tournament.division.draw, change);
      tournament.revision++;
    },
  });

  return {
    searchTournaments({ query: { from, to, region, kind, name = '', after } }) {
      const matching = tournaments
        .filter(({ date }) => date >= from && (!to || date <= to))
        .filter((tournament) => !region || tournament.region === region)
        .filter((tournament) => !kind || tournament.kinds.includes(kind))
        .filter((tournament) => tournament.name.includes(name))
        .sort((a, b) => a.date.localeCompare(b.date));
      const startIndex = matching.findIndex(({ id }) => id === after) + 1;
      return matching.slice(startIndex, startIndex + TOURNAMENT_PAGE_SIZE);
    },
    getTournament({ params, userId }) {
      const tournament = getTournament(params.tournamentId);
      return { ...tournament, divisions: [getDivisionView(tournament, userId)] };
    },
    pollLiveDraws({ params, query }) {
      const tournament = getTournament(params.tournamentId);
      const { revision, division } = tournament;
      if (query.since === revision) return { revision, news: null };
      const changed = division.draw ? [getLiveDivision(tournament)] : [];
      return { revision, news: { divisionIds: changed.map(({ id }) => id), changed } };
    },
    listMyEntries: ({ userId }) => entries.filter((entry) => entry.userId === userId),
    enterTournament({ params, body: { divisionId, ...names }, userId }) {
      const tournament = findOrThrow(tournaments, ({ division }) => division.id === divisionId);
      const division = getDivisionView(tournament, userId);
      if (!acceptsAppEntries(tournament, division)) throw new ApiError('entries_closed');
      if (division.myEntry) throw new ApiError('already_entered');
      if (getRemainingCapacity(division) === 0) throw new ApiError('division_full');
      return world.addEntry(tournament, { ...names, id: params.entryId, userId });
    },
    cancelEntry({ params }) {
      getEntry(params.entryId).status = 'cancelled';
    },
    payEntry({ params }) {
      if (world.paymentOutcome === 'paid') getEntry(params.entryId).status = 'paid';
      return { outcome: world.paymentOutcome };
    },
  };
};
