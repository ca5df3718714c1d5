import { addVenue } from '../addVenue';

export const venueExamples = {
  getVenueMap: () => ({ query: { south: 35, north: 36, west: 139, east: 140, kind: 'practice' } }),
  listNearbyVenues: () => ({ query: { lat: 35.6, lng: 139.7, kind: 'practice', search: 'gym' } }),
  getVenue: async ({ server }) => ({ params: { venueId: (await addVenue(server)).id } }),
};
