import type { AnyRequest, EndpointName } from '@hanekumi/shared';

/** Answers one call of the contract, or rejects with an `ApiError` or a `NetworkError`. */
export type Backend = (name: EndpointName, request: AnyRequest, token?: string) => Promise<unknown>;

/** No answer came, so the server may or may not have done what was asked. */
export class NetworkError extends Error {
  readonly reason: 'offline' | 'unreachable' | 'timeout';

  constructor(reason: NetworkError['reason']) {
    super(`No answer from the server: ${reason}`);
    this.reason = reason;
  }
}
