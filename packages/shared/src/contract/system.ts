import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { textSchema } from '../api/fields';

export const systemEndpoints = {
  getHealth: endpoint({
    method: 'GET',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getConfig: endpoint({
    method: 'GET',
    path: '/config',
    access: 'public',
    response: z.object({
      mapTiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
    }),
  }),
  reportCrash: endpoint({
    method: 'POST',
    path: '/crashes',
    access: 'public',
    body: z.strictObject({
      message: textSchema(500),
      stack: textSchema(4000),
      platform: textSchema(20),
      version: textSchema(20),
    }),
    limit: { calls: 60, seconds: 3600 },
  }),
};

/** The `details` of an `out_of_sequence`. */
export interface SequenceMismatch {
  expectedSequence: number;
}

export const systemErrors = {
  invalid_input: { status: 400, message: 'Some fields are not valid' },
  malformed_request: { status: 400, message: 'The request could not be read' },
  unauthorized: { status: 401, message: 'Sign in again' },
  forbidden: { status: 403, message: 'You are not allowed to do that' },
  not_found: { status: 404, message: 'Not found' },
  out_of_sequence: { status: 409, message: '`Write-Sequence` differs from `expectedSequence`' },
  too_large: { status: 413, message: 'The request is too large' },
  rate_limited: { status: 429, message: 'Too many requests; try again later' },
  internal: { status: 500, message: 'Something went wrong on the server' },
  unavailable: { status: 503, message: 'The server cannot reach its database' },
  storage_full: { status: 507, message: 'The media directory has too little free space' },
};
