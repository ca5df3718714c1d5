import type { PersonalData } from '../privacy/personalData';
import { listBlockedPeople } from './blocks.service';
import { listFriends } from './friends.service';
import { blocks, friendLinks, friendships } from './friends.tables';

export const friendPrivacy: PersonalData = {
  name: 'friends',
  // The friend link is only a secret, so it stays out of the export.
  tables: [friendships, blocks, friendLinks],
  export: async (db, userId) => ({
    people: (await listFriends(db, userId)).map(({ displayName, status }) => ({
      displayName,
      status,
    })),
    blocked: (await listBlockedPeople(db, userId)).map(({ displayName }) => displayName),
  }),
};
