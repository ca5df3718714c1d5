import type { Endpoint, EndpointResponse, ParsedRequest } from '@hanekumi/shared';
import type { Database } from '../db/connection';
import type { Dependencies } from '../dependencies';

export interface Caller {
  userId: string;
  tokenHash: string;
}

type Call<E extends Endpoint> = ParsedRequest<E> &
  (E['access'] extends 'public' ? unknown : Caller);

/** The handler of a `queued` endpoint may get a transaction instead of the pool. */
export type QueuedWriteDependencies = Omit<Dependencies, 'db'> & { db: Database };

/** One handler for each endpoint. It runs after authentication and validation. */
export type Router<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: (
    dependencies: Endpoints[Name] extends { queued: true } ? QueuedWriteDependencies : Dependencies,
    call: Call<Endpoints[Name]>,
  ) => EndpointResponse<Endpoints[Name]> | Promise<EndpointResponse<Endpoints[Name]>>;
};
