import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { idSchema, requiredTextSchema, textSchema, webUrlSchema } from '../api/fields';

export const venueKinds = ['practice', 'tournament', 'shop'] as const;
export const venueKindSchema = z.enum(venueKinds);
export type VenueKind = z.infer<typeof venueKindSchema>;

/** What an operator or a file says about a venue, apart from where it is. */
export const venueDetailsSchema = z.object({
  kind: venueKindSchema,
  name: requiredTextSchema(100),
  address: textSchema(200).default(''),
  phone: textSchema(100).default(''),
  url: webUrlSchema.nullable().default(null),
  note: textSchema(4000).default(''),
});

const position = { lat: z.number(), lng: z.number() };

export const venuePinSchema = z.object({
  id: z.string(),
  kind: venueKindSchema,
  name: z.string(),
  ...position,
});
export type VenuePin = z.infer<typeof venuePinSchema>;

export const venueSchema = venueDetailsSchema.extend(venuePinSchema.shape);
export type Venue = z.infer<typeof venueSchema>;
export type VenueInput = Omit<Venue, 'id'>;

const venueClusterSchema = z.object({
  ...position,
  count: z.int(),
  bounds: z.object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() }),
});
export type VenueCluster = z.infer<typeof venueClusterSchema>;

const venueMapSchema = z.object({
  pins: z.array(venuePinSchema),
  clusters: z.array(venueClusterSchema),
});
export type VenueMap = z.infer<typeof venueMapSchema>;

const nearbyVenueSchema = venuePinSchema.extend({ address: z.string(), distanceKm: z.number() });
export type NearbyVenue = z.infer<typeof nearbyVenueSchema>;

export const NEARBY_VENUES_LIMIT = 30;

const latitude = z.coerce.number<number>().min(-90).max(90);
const longitude = z.coerce.number<number>().min(-180).max(180);
export const positionQuerySchema = z.strictObject({ lat: latitude, lng: longitude });

export const venueEndpoints = {
  getVenueMap: endpoint({
    method: 'GET',
    path: '/venue-map',
    access: 'user',
    query: z.strictObject({
      south: latitude,
      north: latitude,
      west: longitude,
      east: longitude,
      kind: venueKindSchema.optional(),
    }),
    response: venueMapSchema,
  }),
  listNearbyVenues: endpoint({
    method: 'GET',
    path: '/venues',
    access: 'user',
    query: positionQuerySchema.extend({
      kind: venueKindSchema.optional(),
      search: textSchema(100).default(''),
    }),
    response: z.array(nearbyVenueSchema),
  }),
  getVenue: endpoint({
    method: 'GET',
    path: '/venues/:venueId',
    access: 'user',
    params: z.strictObject({ venueId: idSchema }),
    response: venueSchema,
  }),
};
