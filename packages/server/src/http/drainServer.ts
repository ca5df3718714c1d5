import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections, and resolves when the requests in flight have been answered. */
export async function drainServer(server: Server): Promise<void> {
  // `close` leaves a keep-alive connection open if it is busy at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
}
