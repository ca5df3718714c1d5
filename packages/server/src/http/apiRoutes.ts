import { contract, type Endpoint, type EndpointName } from '@hanekumi/shared';
import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { authenticate } from '../middleware/authenticate';
import { setApiHeaders } from '../middleware/securityHeaders';
import { parseWriteSequence, validateRequest } from '../middleware/validateRequest';
import { runInSequence } from '../modules/accounts/writeSequence.service';
import { getIpLimitKey, spendLimit } from '../modules/limits/limits.service';
import { handlers } from './handlers';
import type { QueuedWriteDependencies } from './router';
import { sendJson } from './sendJson';

type Handler = (dependencies: QueuedWriteDependencies, call: unknown) => unknown;

const readJson = express.json({ limit: '256kb' });

function serveEndpoint(name: EndpointName, dependencies: Dependencies): RequestHandler {
  const endpoint: Endpoint = contract[name];
  const handle = handlers[name] as Handler;
  const responseSchema = endpoint.response && z.compile(endpoint.response);
  const { db } = dependencies;

  return async (request, response) => {
    const caller = endpoint.access === 'public' ? undefined : await authenticate(db, request);
    const call = { ...validateRequest(endpoint, request), ...caller };
    const sequence = endpoint.queued && parseWriteSequence(request);
    if (endpoint.limit) {
      const callerKey = caller?.userId ?? getIpLimitKey(request.ip);
      await spendLimit(db, `${name}:${callerKey}`, endpoint.limit);
    }
    // A client that has disconnected treats the request as failed, and may have sent a later edit.
    if (request.socket.destroyed) return;
    const result =
      caller && sequence !== undefined
        ? await runInSequence(db, caller.tokenHash, sequence, (tx) =>
            handle({ ...dependencies, db: tx }, call),
          )
        : await handle(dependencies, call);
    // Parsing drops whatever the contract does not declare, so a spare column cannot leak.
    if (responseSchema) sendJson(request, response, responseSchema.parse(result));
    else response.status(204).end();
  };
}

const getFirstSegment = (path: string): string | undefined => path.split('/')[1];

/** Serves every endpoint of the contract. */
export function createApiRoutes(dependencies: Dependencies): RequestHandler {
  // Express tries a router's routes one by one, so each first path segment has its own router.
  const routers = new Map<string | undefined, express.Router>();
  for (const name of Object.keys(contract) as EndpointName[]) {
    const { method, path, body }: Endpoint = contract[name];
    const verb = method.toLowerCase() as Lowercase<typeof method>;
    const router = routers.get(getFirstSegment(path)) ?? express.Router();
    router[verb](path, setApiHeaders, body ? readJson : [], serveEndpoint(name, dependencies));
    routers.set(getFirstSegment(path), router);
  }
  return (request, response, next) => {
    const router = routers.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
