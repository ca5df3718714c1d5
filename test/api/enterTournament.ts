import { randomUUID } from 'node:crypto';

export function entryRequest({ divisionId }, names = {}) {
  const entryId = randomUUID();
  const pair = { playerName: 'Aiko Sato', partnerName: `Partner ${entryId.slice(0, 8)}`, club: '' };
  return { params: { entryId }, body: { divisionId, ...pair, ...names } };
}

/** Enters `user`, and gives the request that names the new entry. */
export async function enterAs(user, staged, names?) {
  const request = entryRequest(staged, names);
  await user.api.enterTournament(request);
  return { params: request.params };
}
