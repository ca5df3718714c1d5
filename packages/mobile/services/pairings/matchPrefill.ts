import {
  joinOpponents,
  localDay,
  pairingHeadline,
  type CourtView,
  type PairingSession,
} from '@hanekumi/shared';

/** The query parameters of `/matches/new` for a court, from the side of `playerId`. */
export function createMatchPrefill(
  session: PairingSession,
  { teams: [teamA, teamB], kind }: CourtView,
  playerId: string,
): Record<'date' | 'kind' | 'partner' | 'opponents', string> {
  const isInTeamA = teamA.some(({ id }) => id === playerId);
  const [ownTeam, opponents] = isInTeamA ? [teamA, teamB] : [teamB, teamA];
  return {
    date: localDay(Date.parse(pairingHeadline(session).heldAt)),
    kind: kind === 'mixed' ? 'mixed' : 'doubles',
    partner: ownTeam.find(({ id }) => id !== playerId)!.name,
    opponents: joinOpponents(opponents.map(({ name }) => name)),
  };
}
