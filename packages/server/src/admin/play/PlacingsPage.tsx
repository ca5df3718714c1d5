import {
  countFinished,
  drawPlacings,
  placementLabel,
  sideLabel,
  type LiveDivision,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { isPlayedOut } from '../../modules/tournaments/placings.service';
import { entryTexts } from '../entries/entryTexts';
import { tournamentPath, type PlayProps } from '../tournaments/requested';
import { TournamentFrame } from '../tournaments/TournamentFrame';
import { ActionButton, Card, Muted, Notice, PrintButton, Table, useTexts, useViewer } from '../ui';
import { NoDraws } from './parts';
import { playTexts } from './playTexts';

function DivisionPlacings({ division }: { division: LiveDivision }): ReactElement {
  const { language } = useViewer();
  const t = playTexts[language];
  const { matches } = division.draw;
  const left = matches.length - countFinished(matches);
  if (left > 0) return <Muted>{t.matchesLeft(left)}</Muted>;

  return (
    <Table
      label={division.name}
      items={drawPlacings(division.draw)}
      columns={[
        {
          heading: t.placing,
          cell: ({ placement }) => <strong>{placementLabel(placement, language)}</strong>,
        },
        {
          heading: entryTexts[language].entrant,
          cell: (placing) => (
            <>
              {sideLabel(division, placing, language)}
              <small>{division.entrants[placing.entrantId]?.club}</small>
            </>
          ),
        },
      ]}
    />
  );
}

export function PlacingsPage({ tournament, divisions }: PlayProps): ReactElement {
  const t = useTexts(playTexts);
  const isOver = isPlayedOut(divisions);
  const actions = isOver && (
    <>
      <PrintButton />
      {!tournament.publishedAt && (
        <ActionButton
          action={tournamentPath(tournament, 'placings')}
          confirm={t.confirmPublish}
          variant="filled"
        >
          {t.publish}
        </ActionButton>
      )}
    </>
  );

  return (
    <TournamentFrame tournament={tournament} tab="placings" actions={actions}>
      {tournament.publishedAt && <Notice tone="good">{t.published}</Notice>}
      {divisions.length === 0 ? (
        <NoDraws tournament={tournament} />
      ) : (
        !isOver && <Notice>{t.notFinished}</Notice>
      )}
      {divisions.map((division) => (
        <Card key={division.id} title={division.name}>
          <DivisionPlacings division={division} />
        </Card>
      ))}
    </TournamentFrame>
  );
}
