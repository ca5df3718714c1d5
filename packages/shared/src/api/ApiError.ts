import { errorCatalog } from '../contract';

export type ErrorCode = keyof typeof errorCatalog;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** What is wrong with each field, by its dotted path. */
  fields?: Record<string, string>;
  /** What the caller needs to recover, such as the server's version in a conflict. */
  details?: unknown;
}

/** A refusal: the server throws it, and the app receives it. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly details?: unknown;

  constructor(code: ErrorCode, { fields, details }: Pick<ErrorBody, 'fields' | 'details'> = {}) {
    super(errorCatalog[code].message);
    this.code = code;
    this.status = errorCatalog[code].status;
    this.fields = fields;
    this.details = details;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(errorCatalog, value);
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
