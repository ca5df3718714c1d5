import { contract, type Endpoint, type EndpointName } from '@hanekumi/shared';
import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { authenticate } from '../middleware/authenticate';
import { validateRequest } from '../middleware/validateRequest';
import { spendLimit } from '../modules/limits/limits.service';
import { handlers } from './handlers';

const readJson = express.json({ limit: '256kb' });

function serveEndpoint(name: EndpointName, dependencies: Dependencies): RequestHandler {
  const endpoint: Endpoint = contract[name];
  const handle = handlers[name] as (dependencies: Dependencies, call: unknown) => unknown;
  const responseSchema = endpoint.response && z.compile(endpoint.response);
  const { db } = dependencies;

  return async (request, response) => {
    const caller = endpoint.access === 'public' ? undefined : await authenticate(db, request);
    const parts = validateRequest(endpoint, request);
    if (endpoint.limit) {
      await spendLimit(db, `${name}:${caller?.userId ?? request.ip}`, endpoint.limit);
    }
    // A client that timed out resends the write and moves on. This copy could undo a later one.
    if (request.socket.destroyed) return;
    const result = await handle(dependencies, { ...parts, ...caller });
    // Parsing drops whatever the contract does not declare, so a spare column cannot leak.
    if (responseSchema) response.json(responseSchema.parse(result));
    else response.status(204).end();
  };
}

/** Serves every endpoint of the contract. */
export function apiRoutes(dependencies: Dependencies): express.Router {
  const router = express.Router();
  for (const name of Object.keys(contract) as EndpointName[]) {
    const { method, path, body }: Endpoint = contract[name];
    const verb = method.toLowerCase() as Lowercase<typeof method>;
    router[verb](path, body ? readJson : [], serveEndpoint(name, dependencies));
  }
  return router;
}
