import { randomUUID } from 'node:crypto';
import { grantOperator } from '@hanekumi/server/src/modules/operators/operators.service';
import supertest from 'supertest';

/** Uses the console as a browser does: it keeps cookies, follows redirects and posts the token. */
export function consoleBrowser(server) {
  const agent = supertest.agent(server.url).set('Accept-Language', 'en').redirects(5);
  const get = (path) => agent.get(path);
  const csrfToken = async () =>
    /name="csrfToken" value="([^"]+)"/.exec((await get('/admin/sign-in')).text)[1];

  async function post(path, fields = {}) {
    const body = { csrfToken: await csrfToken(), ...fields };
    return agent.post(path).type('form').send(body);
  }

  async function upload(path, fileName, content, fields = {}) {
    const body = { csrfToken: await csrfToken(), ...fields };
    return agent.post(path).field(body).attach('file', Buffer.from(content), fileName);
  }

  async function signIn(email) {
    await post('/admin/sign-in', { email });
    return post('/admin/sign-in', { email, code: server.lastCodeFor(email) });
  }

  return { get, post, upload, signIn };
}

export async function operatorBrowser(server) {
  const email = `${randomUUID()}@example.com`;
  await grantOperator(server.db, email);
  const browser = consoleBrowser(server);
  await browser.signIn(email);
  return { ...browser, email };
}
