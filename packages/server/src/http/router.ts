import type { Endpoint, EndpointResponse, ParsedRequest } from '@hanekumi/shared';
import type { Dependencies } from '../dependencies';

export interface Caller {
  userId: string;
  tokenHash: string;
}

type Call<E extends Endpoint> = ParsedRequest<E> &
  (E['access'] extends 'public' ? unknown : Caller);

/** One handler for each endpoint. It runs after authentication and validation. */
export type Router<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: (
    dependencies: Dependencies,
    call: Call<Endpoints[Name]>,
  ) => EndpointResponse<Endpoints[Name]> | Promise<EndpointResponse<Endpoints[Name]>>;
};
