import { prefectureName } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { ImportedResult } from '../../modules/results/resultFile';
import { useViewer } from '../ui';

export function playerNames(players: ImportedResult['players']): string {
  return players.map(({ name }) => name).join(' / ');
}

export function PlayersCell({ players }: Pick<ImportedResult, 'players'>): ReactElement {
  const { language } = useViewer();
  const affiliations = players.flatMap(({ club, prefecture }) => [
    prefecture && prefectureName(prefecture, language),
    club,
  ]);
  return (
    <p>
      {playerNames(players)}
      <small>{[...new Set(affiliations)].filter(Boolean).join(' / ')}</small>
    </p>
  );
}
