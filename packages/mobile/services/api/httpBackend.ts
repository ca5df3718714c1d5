import {
  API_PREFIX,
  ApiError,
  contract,
  fillPath,
  isErrorCode,
  WRITE_SEQUENCE_HEADER,
  type Endpoint,
  type ErrorBody,
} from '@hanekumi/shared';
import axios, { AxiosError, type AxiosResponse } from 'axios';
import { NetworkError, type Backend } from './backend';

const TIMEOUT_MS = 15_000;

/** Anything but our own server's answer (a proxy's error, a Wi-Fi login page) counts as none. */
function readAnswer(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  if (status === 204 && !endpoint.response) return undefined;
  const answer = status === 200 ? endpoint.response?.safeParse(data) : undefined;
  if (answer?.success) return answer.data;

  const refusal = data as Partial<ErrorBody> | null;
  if (status >= 400 && isErrorCode(refusal?.code)) throw new ApiError(refusal.code, refusal);
  throw new NetworkError('unreachable');
}

export function createHttpBackend(serverUrl: string): Backend {
  const http = axios.create({
    baseURL: serverUrl + API_PREFIX,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  return async (name, { params, query, body, writeSequence }, token) => {
    const endpoint: Endpoint = contract[name];
    const response = await http
      .request<unknown>({
        method: endpoint.method,
        url: fillPath(endpoint, params),
        params: query,
        data: body,
        // axios omits a header whose value is undefined.
        headers: {
          Authorization: token && `Bearer ${token}`,
          [WRITE_SEQUENCE_HEADER]: writeSequence,
        },
      })
      .catch((error: AxiosError) => {
        throw new NetworkError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
      });
    return readAnswer(endpoint, response);
  };
}
