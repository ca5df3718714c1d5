import { affiliationLabel } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { ImportedResult } from '../../modules/results/resultFile';
import { useViewer } from '../ui';

export function playerNames(players: ImportedResult['players']): string {
  return players.map(({ name }) => name).join(' / ');
}

export function PlayersCell({ players }: Pick<ImportedResult, 'players'>): ReactElement {
  const { language } = useViewer();
  const affiliations = players.map((player) => affiliationLabel(player, language));
  return (
    <p>
      {playerNames(players)}
      <small>{[...new Set(affiliations)].filter(Boolean).join(' / ')}</small>
    </p>
  );
}
