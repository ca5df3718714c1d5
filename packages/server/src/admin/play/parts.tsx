import { sideLabel, type LiveDivision, type LiveMatch } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { tournamentPath, type TournamentProps } from '../tournaments/requested';
import { tournamentTexts } from '../tournaments/tournamentTexts';
import { Card, Empty, LinkButton, useTexts, useViewer } from '../ui';
import { playTexts } from './playTexts';

export function Sides({
  division,
  match,
}: {
  division: LiveDivision;
  match: LiveMatch;
}): ReactElement {
  const { language } = useViewer();
  return (
    <div className="sides">
      {match.sides.map((side, index) => (
        <div key={index}>{sideLabel(division, side, language)}</div>
      ))}
    </div>
  );
}

export function NoDraws({ tournament }: TournamentProps): ReactElement {
  const t = useTexts(playTexts);
  const { makeDraw } = useTexts(tournamentTexts);
  return (
    <Card>
      <Empty title={t.noDraws} hint={t.noDrawsHint}>
        <LinkButton href={tournamentPath(tournament, 'draws')}>{makeDraw}</LinkButton>
      </Empty>
    </Card>
  );
}
