import { contract } from '../contract';
import type { Endpoint, EndpointResponse, SentRequest } from './endpoint';

export type Contract = typeof contract;
export type EndpointName = keyof Contract;
export type QueuedEndpointName = {
  [N in EndpointName]: Contract[N] extends { queued: true } ? N : never;
}[EndpointName];
export type RequestOf<N extends EndpointName> = SentRequest<Contract[N]>;
export type ResponseOf<N extends EndpointName> = EndpointResponse<Contract[N]>;

/** An endpoint with no path parameters, query or body is called without an argument. */
export type ArgumentOf<N extends EndpointName> = keyof RequestOf<N> extends never
  ? void
  : RequestOf<N>;

export type Api = { [N in EndpointName]: (request: ArgumentOf<N>) => Promise<ResponseOf<N>> };

export interface AnyRequest {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** Sent as the `WRITE_SEQUENCE_HEADER`. */
  writeSequence?: number;
}

/** Carries one call to whatever answers it, and rejects with an `ApiError` on a refusal. */
export type Transport = (name: EndpointName, request: AnyRequest) => Promise<unknown>;

export function createApi(transport: Transport): Api {
  const calls = (Object.keys(contract) as EndpointName[]).map((name) => [
    name,
    (request: AnyRequest = {}) => transport(name, request),
  ]);
  return Object.fromEntries(calls) as Api;
}

export function fillPath({ path }: Endpoint, params: AnyRequest['params'] = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
