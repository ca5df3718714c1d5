import { constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** A smaller body fits in one TLS record, and compressing it costs about as much as its queries. */
const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

export function sendJson(request: Request, response: Response, value: unknown): void {
  const body = Buffer.from(JSON.stringify(value));
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body.length >= COMPRESSION_THRESHOLD_BYTES && request.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip');
    // For a typical body, a zlib stream on the thread pool uses three times as much CPU.
    response.end(gzipSync(body, { level: constants.Z_BEST_SPEED }));
  } else {
    response.end(body);
  }
}
