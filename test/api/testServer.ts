import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createThrowawayDatabase } from '@hanekumi/dev/database/throwawayDatabase';
import { localDependencies } from '@hanekumi/dev/server/localDependencies';
import { createMailbox } from '@hanekumi/dev/server/mailbox';
import { createHttpBackend } from '@hanekumi/mobile/services/api/httpBackend';
import { createApp } from '@hanekumi/server/src/app';
import { migrateDatabase } from '@hanekumi/server/src/db/migrate';
import { runnerOptions } from '@hanekumi/server/src/jobs/runner';
import {
  findOrCreateAccount,
  saveLanguage,
  saveProfile,
} from '@hanekumi/server/src/modules/accounts/accounts.service';
import { openSession } from '@hanekumi/server/src/modules/accounts/sessions.service';
import { groups, memberships } from '@hanekumi/server/src/modules/groups/groups.tables';
import { createApi, profileSchema } from '@hanekumi/shared';
import { runOnce } from 'graphile-worker';

// Without batching, `runOnce` resolves before the queries that delete or unlock its jobs finish.
const AWAIT_JOB_OUTCOMES = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** The real server on a free port and a throwaway database, with short cuts for arranging tests. */
export async function startTestServer({ settings = {}, adapters = {} } = {}) {
  const database = await createThrowawayDatabase();
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const mailbox = createMailbox();
  const environment = { DATABASE_URL: database.url, PUBLIC_URL: url, ...settings };
  const dependencies = { ...localDependencies(environment, mailbox), ...adapters };
  const { db } = dependencies;
  await migrateDatabase(db);
  listener.on('request', createApp(dependencies));

  const backend = createHttpBackend(url);
  const apiAs = (token?) => createApi((name, request) => backend(name, request, token));
  const mailsTo = (email) => mailbox.mails.filter(({ to }) => to === email);

  return {
    url,
    db,
    dependencies,
    apiAs,
    mailsTo,
    lastCodeFor: (email) => /\d{6}/.exec(mailsTo(email)[0].text)[0],
    query: async (text, values?) => (await db.$client.query(text, values)).rows,

    /** A signed-in user with a finished profile. */
    async addUser(profile = {}) {
      const { id } = await findOrCreateAccount(db, `${randomUUID()}@example.com`);
      await saveLanguage(db, id, 'en');
      const full = profileSchema.parse({
        displayName: 'Player',
        gender: 'f',
        level: 3,
        ...profile,
      });
      const { token, account } = await openSession(db, await saveProfile(db, id, full));
      return { ...account, token, api: apiAs(token) };
    },

    async addGroup(owner, { name = 'Sakura Club', admins = [], members = [] } = {}) {
      const [group] = await db
        .insert(groups)
        .values({ id: randomUUID(), name, ownerId: owner.id })
        .returning();
      const as = (role) => (user) => ({ groupId: group.id, userId: user.id, role });
      await db
        .insert(memberships)
        .values([...[owner, ...admins].map(as('admin')), ...members.map(as('member'))]);
      return group;
    },

    /** Runs the queued jobs that would be due `minutes` from now. `options` go to the runner. */
    async runJobs({ minutes = 0, ...options } = {}) {
      await db.$client.query(
        `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
         from graphile_worker.jobs where run_at <= now() + $1 * interval '1 minute'`,
        [minutes],
      );
      await runOnce({ ...runnerOptions(dependencies), preset: AWAIT_JOB_OUTCOMES, ...options });
    },

    async stop() {
      listener.close().closeAllConnections();
      await db.$client.end();
      await database.drop();
      await rm(dependencies.settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

/** One server for all the tests of a Jest file. */
export function useTestServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}
