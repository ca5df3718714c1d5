import { ApiError, REQUEST_PARTS, WRITE_SEQUENCE_HEADER, type Endpoint } from '@hanekumi/shared';
import type { Request } from 'express';
import { z } from 'zod';

const MAX_NESTING = 16;
const LONE_SURROGATE = /\p{Surrogate}/u;

export const queuedWriteHeadersSchema = z.object({
  [WRITE_SEQUENCE_HEADER]: z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional(),
});

function refuse(path: PropertyKey[], problem: string): never {
  throw new ApiError('invalid_input', { fields: { [path.join('.')]: problem } });
}

/** PostgreSQL can store neither a NUL nor half of a surrogate pair, in any field. */
function refuseUnstorable(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && (value.includes('\0') || LONE_SURROGATE.test(value))) {
    refuse(path, 'Contains a character that is not text');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_NESTING) refuse(path.slice(0, 1), 'Nested too deeply');
  for (const [key, child] of Object.entries(value)) refuseUnstorable(child, [...path, key]);
}

function fieldProblems(issue: z.core.$ZodIssue): [string, string][] {
  const paths =
    issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => [...issue.path, key])
      : [issue.path];
  const problem = issue.code === 'unrecognized_keys' ? 'Unknown field' : issue.message;
  return paths.map((path) => [path.join('.') || 'body', problem]);
}

/** Parses outside input, or refuses it naming the fields at fault. */
function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  refuseUnstorable(input);
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.flatMap(fieldProblems).slice(0, 20);
  throw new ApiError('invalid_input', { fields: Object.fromEntries(problems) });
}

export function validateRequest(endpoint: Endpoint, request: Request): Record<string, unknown> {
  const parts: Record<string, unknown> = {};
  for (const part of REQUEST_PARTS) {
    const schema = endpoint[part];
    if (schema) parts[part] = parseInput(schema, request[part] ?? {});
  }
  return parts;
}

export function parseWriteSequence(request: Request): number | undefined {
  const headers = { [WRITE_SEQUENCE_HEADER]: request.get(WRITE_SEQUENCE_HEADER) };
  return parseInput(queuedWriteHeadersSchema, headers)[WRITE_SEQUENCE_HEADER];
}
