import { ApiError, idSchema, languageSchema, type Language } from '@hanekumi/shared';
import type { Request } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { readCookie } from './cookies';
import type { ConsoleRequest } from './section';

const pageSchema = z.coerce.number().int().min(1).max(100_000).catch(1);

/** The language just chosen, or chosen before, or else the browser's. */
export function languageOf(request: Request): Language {
  const chosen = request.query.language ?? readCookie(request, 'language');
  return languageSchema.catch('ja').parse(chosen ?? request.acceptsLanguages('ja', 'en'));
}

/** PostgreSQL cannot store a NUL, and browsers post every line break as CRLF. */
function cleaned(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(cleaned);
  return typeof value === 'string' ? value.replace(/[\0\r]/g, '') : undefined;
}

export function consoleRequest(context: Dependencies, request: Request): ConsoleRequest {
  const { params, query, file } = request;
  const fields = Object.entries((request.body ?? {}) as object);
  return {
    context,
    language: languageOf(request),
    id(name) {
      const { data: id } = idSchema.safeParse(params[name]);
      if (!id) throw new ApiError('not_found');
      return id;
    },
    query: Object.fromEntries(
      Object.entries(query).map(([name, value]) => [name, String(cleaned(value))]),
    ),
    page: pageSchema.parse(query.page),
    body: Object.fromEntries(
      fields
        .filter(([name]) => name !== 'csrfToken')
        .map(([name, value]) => [name, cleaned(value)]),
    ),
    file: file && { name: String(cleaned(file.originalname)), bytes: file.buffer },
  };
}
