import type { Language } from '@hanekumi/shared';
import type { OrganisedTournament } from '../../modules/tournaments/organising.service';
import type { EntryRow } from '../../modules/tournaments/tournamentQueries';
import { deskStanding } from './deskStanding';
import { entryTexts } from './entryTexts';

export function entriesCsv(
  tournament: OrganisedTournament,
  entries: EntryRow[],
  language: Language,
): string[][] {
  const t = entryTexts[language];
  const divisionNames = new Map(tournament.divisions.map(({ id, name }) => [id, name]));
  return [
    [t.division, t.playerName, t.partnerName, t.club, t.status, t.paidWith, t.source],
    ...entries.map((entry) => [
      divisionNames.get(entry.divisionId) ?? '',
      entry.playerName,
      entry.partnerName,
      entry.club,
      t.standings[deskStanding(entry, tournament)],
      entry.paidBy ? t.paidBy[entry.paidBy] : '',
      entry.userId ? t.sources.app : t.sources.console,
    ]),
  ];
}
