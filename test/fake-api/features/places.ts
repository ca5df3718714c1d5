import { ApiError, DEFAULT_POINTS_TABLE, distanceKm, isWithinBounds } from '@hanekumi/shared';

function byId(items, id) {
  const item = items.find((each) => each.id === id);
  if (!item) throw new ApiError('not_found');
  return item;
}

export const placesFake = (world) => {
  Object.assign(world, { venues: [], results: [], seniorRanks: [], finals: null });
  const ofKind = (kind) => world.venues.filter((venue) => !kind || venue.kind === kind);
  return {
    getVenue: ({ params }) => byId(world.venues, params.venueId),
    getVenueMap: ({ query }) => ({
      pins: ofKind(query.kind).filter((venue) => isWithinBounds(venue, query)),
      clusters: [],
    }),
    listNearbyVenues: ({ query }) =>
      ofKind(query.kind)
        .filter(({ name }) => name.includes(query.search))
        .map((venue) => ({ ...venue, distanceKm: distanceKm(query, venue) }))
        .sort((a, b) => a.distanceKm - b.distanceKm),

    listMyResults: () => world.results,
    answerResultMatch: ({ params, body }) =>
      void Object.assign(byId(world.results, params.resultId), body),

    getSeniorOverview: () => ({
      seasons: [],
      latestRankings: [],
      points: DEFAULT_POINTS_TABLE,
      finals: world.finals,
    }),
    listSeniorRanks: () => world.seniorRanks,
  };
};
