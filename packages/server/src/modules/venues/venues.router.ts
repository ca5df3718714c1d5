import type { venueEndpoints } from '@hanekumi/shared';
import type { Router } from '../../http/router';
import { getVenueMap } from './venueMap.service';
import { getVenue, listNearbyVenues } from './venues.service';

export const venueRouter: Router<typeof venueEndpoints> = {
  getVenueMap: ({ db }, { query }) => getVenueMap(db, query),
  listNearbyVenues: ({ db }, { query }) => listNearbyVenues(db, query),
  getVenue: ({ db }, { params }) => getVenue(db, params.venueId),
};
