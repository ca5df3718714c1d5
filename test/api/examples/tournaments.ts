import { stageTournament } from '@hanekumi/dev/sample/stageTournament';
import { enterAs, entryRequest } from '../enterTournament';

const stage = ({ server }) => stageTournament(server.db, { feeYen: 2000 });
const tournament = async (world) => ({
  params: { tournamentId: (await stage(world)).tournamentId },
});
const ownEntry = async (world) => enterAs(world.member, await stage(world));

export const tournamentExamples = {
  searchTournaments: ({ group }) => ({
    query: {
      from: '2027-01-01',
      to: '2027-12-31',
      region: 'tokyo',
      kind: 'mixed',
      name: 'Open',
      after: group.id,
    },
  }),
  getTournament: tournament,
  pollLiveDraws: async (world) => ({ ...(await tournament(world)), query: { since: 1 } }),
  listMyEntries: () => ({}),
  enterTournament: async (world) => entryRequest(await stage(world)),
  cancelEntry: ownEntry,
  payEntry: ownEntry,
};
