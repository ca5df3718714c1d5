import { ApiError } from '@hanekumi/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'winston';
import { isTransientDatabaseError } from '../db/transientErrors';
import { loggable } from '../logger';

const FOREIGN_KEY_VIOLATION = '23503';

interface ForeignError {
  /** Set by Express and its body parser. */
  status?: number;
  /** Set by Node on a failed system call. */
  code?: string;
  /** Set by Drizzle to PostgreSQL's own error. */
  cause?: { code?: string };
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) return new ApiError('unavailable');
  const { status = 500, code, cause } = (error ?? {}) as ForeignError;
  if (code === 'ENOSPC') return new ApiError('storage_full');
  if (status === 413) return new ApiError('too_large', { fields: { body: 'Too large' } });
  if (status < 500) return new ApiError('malformed_request');
  // The request refers to a row that is gone, or never was.
  if (cause?.code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
  return new ApiError('internal');
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const refusal = toApiError(error);
    if (refusal.status >= 500) {
      // The route's pattern, because an address can hold an invite token or a position.
      const route = (request.route as { path: string } | undefined)?.path;
      logger.error('Request failed', { method: request.method, route, ...loggable(error) });
    }
    if (response.headersSent) response.destroy();
    else response.status(refusal.status).json(refusal);
  };
}
