import { drawWords, MIN_DRAW_ENTRANTS } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { DivisionRow } from '../../modules/tournaments/tournamentQueries';
import { commonTexts } from '../texts';
import { Card, LinkButton, Row, Table, useTexts } from '../ui';
import { tournamentPath, type TournamentProps } from './requested';
import { TournamentFrame } from './TournamentFrame';
import { tournamentTexts } from './tournamentTexts';

export function entryCount({ entered, capacity }: DivisionRow): string {
  return capacity ? `${entered} / ${capacity}` : `${entered}`;
}

export function DivisionListPage({ tournament }: TournamentProps): ReactElement {
  const t = useTexts(tournamentTexts);
  const common = useTexts(commonTexts);
  const words = useTexts(drawWords);
  const name = (division: DivisionRow): ReactElement => (
    <>
      <a href={tournamentPath(tournament, 'divisions', division.id)}>{division.name}</a>
      <small>
        {words.kinds[division.kind]} · {words.rule(division.rule)}
      </small>
    </>
  );
  const nextSteps = ({ id, drawn, entered }: DivisionRow): ReactElement => (
    <Row>
      {!drawn && (
        <LinkButton
          variant={entered < MIN_DRAW_ENTRANTS ? 'outline' : 'quiet'}
          href={tournamentPath(tournament, 'divisions', id, 'entries')}
        >
          {t.addEntries}
        </LinkButton>
      )}
      {entered >= MIN_DRAW_ENTRANTS && (
        <LinkButton href={tournamentPath(tournament, 'draws', id)}>
          {drawn ? t.openDraw : t.makeDraw}
        </LinkButton>
      )}
    </Row>
  );

  return (
    <TournamentFrame tournament={tournament} tab="divisions">
      <Card>
        <Table
          stacked
          label={t.tabs.divisions}
          items={tournament.divisions}
          columns={[
            { heading: t.division, cell: name },
            { heading: t.tabs.entries, cell: entryCount, labelled: true },
            { heading: common.actions, cell: nextSteps, align: 'end' },
          ]}
        />
      </Card>
      <Row>
        <LinkButton variant="filled" href={tournamentPath(tournament, 'divisions', 'new')}>
          {t.addDivision}
        </LinkButton>
      </Row>
    </TournamentFrame>
  );
}
