import { API_PREFIX, fillPath } from '@hanekumi/shared';
import supertest from 'supertest';

/** Sends a request as it is, valid or not, and gives the whole HTTP response. */
export function rawCall(server, endpoint, { params, query, body }, token?) {
  const call = supertest(server.url)[endpoint.method.toLowerCase()];
  return call(API_PREFIX + fillPath(endpoint, params))
    .set(token ? { Authorization: `Bearer ${token}` } : {})
    .query(query ?? {})
    .send(body);
}
