import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createHttpBackend } from '@hanekumi/mobile/services/api/httpBackend';
import { createApp } from '@hanekumi/server/src/app';
import type { Dependencies } from '@hanekumi/server/src/dependencies';
import { findOrCreateAccount } from '@hanekumi/server/src/modules/accounts/accounts.service';
import { openSession } from '@hanekumi/server/src/modules/accounts/sessions.service';
import { groups, memberships } from '@hanekumi/server/src/modules/groups/groups.tables';
import { createApi, type Account, type Api } from '@hanekumi/shared';
import { featureSamples } from './features';
import { MEMBERS, ORGANISER, SAMPLE_LOGINS, type SampleProfile } from './people';

export type SamplePerson = Account & { api: Api };

export interface SampleClub {
  dependencies: Dependencies;
  group: { id: string; name: string };
  organiser: SamplePerson;
  members: SamplePerson[];
  addPerson: (email: string, profile: SampleProfile) => Promise<SamplePerson>;
}

/** Adds one feature's data to the sample club. */
export type SampleLoader = (club: SampleClub) => Promise<void>;

/** Fills the database through the real API, so that the sample obeys the product's rules. */
export async function loadSampleClub(
  dependencies: Dependencies,
  loaders: SampleLoader[] = featureSamples,
): Promise<void> {
  const { db } = dependencies;
  const server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const backend = createHttpBackend(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  async function addPerson(email: string, profile: SampleProfile): Promise<SamplePerson> {
    const [displayName, gender, level, birthYear] = profile;
    const { token } = await openSession(db, await findOrCreateAccount(db, email));
    const api = createApi((name, request) => backend(name, request, token));
    const account = await api.saveProfile({
      body: { displayName, gender, level, birthYear, region: 'tokyo' },
    });
    return { ...account, api };
  }

  const organiser = await addPerson(SAMPLE_LOGINS.organiser, ORGANISER);
  const members = await Promise.all(
    MEMBERS.map((profile, index) =>
      addPerson(index === 0 ? SAMPLE_LOGINS.member : `member${index + 1}@example.com`, profile),
    ),
  );
  const group = { id: randomUUID(), name: 'さくらバドミントンクラブ' };
  await db.insert(groups).values({ ...group, ownerId: organiser.id });
  await db
    .insert(memberships)
    .values([
      { groupId: group.id, userId: organiser.id, role: 'admin' },
      ...members.map(({ id }) => ({ groupId: group.id, userId: id, role: 'member' as const })),
    ]);

  for (const load of loaders) await load({ dependencies, group, organiser, members, addPerson });
  server.close();
}
