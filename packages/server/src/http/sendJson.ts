import compression from 'compression';
import type { Request, Response } from 'express';

/** A smaller body fits in one TLS record, and compressing it costs about as much as its queries. */
const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

const compress = compression();

export function sendJson(request: Request, response: Response, value: unknown): void {
  const body = JSON.stringify(value);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (Buffer.byteLength(body) < COMPRESSION_THRESHOLD_BYTES) response.end(body);
  else compress(request, response, () => response.end(body));
}
