import type { z } from 'zod';

/**
 * Who may call an endpoint. `user` is anyone signed in, and `self` is the person whose record the
 * request names. The last three are the lowest role needed in the group that the request concerns.
 */
type Access = 'public' | 'user' | 'self' | 'member' | 'admin' | 'owner';

export interface RateLimit {
  calls: number;
  seconds: number;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`, with `:name` for each of `params`. */
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the endpoint answers 204. */
  response?: z.ZodType;
  /** Counted per account, or per IP address on a public endpoint. */
  limit?: RateLimit;
  /** The app stores the last answer on the device, to show without a network. */
  keptOffline?: true;
  /** The app sends it through the outbox, with a `WRITE_SEQUENCE_HEADER`. */
  queued?: true;
}

export const API_PREFIX = '/api/v1';

/** The number of queued writes that the server has applied for this session, before this one. */
export const WRITE_SEQUENCE_HEADER = 'Write-Sequence';

export const REQUEST_PARTS = ['params', 'query', 'body'] as const;
type Part = (typeof REQUEST_PARTS)[number];

export type SentRequest<E> = { [P in Extract<keyof E, Part>]: z.input<E[P]> };
export type ParsedRequest<E> = { [P in Extract<keyof E, Part>]: z.output<E[P]> };
export type EndpointResponse<E> = E extends { response: infer Schema } ? z.output<Schema> : void;

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}
