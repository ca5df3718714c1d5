import type { ReactElement, ReactNode } from 'react';
import { tournamentPath, type DivisionProps } from '../tournaments/requested';
import { TournamentFrame } from '../tournaments/TournamentFrame';
import { ActionButton, LinkButton, PrintButton, useTexts } from '../ui';
import { drawTexts } from './drawTexts';

interface DrawPageProps extends DivisionProps {
  discardable?: boolean;
  refusal?: string;
  children: ReactNode;
}

export function DrawPage({
  tournament,
  division,
  discardable,
  refusal,
  children,
}: DrawPageProps): ReactElement {
  const t = useTexts(drawTexts);
  const actions = division.drawn && (
    <>
      {discardable && (
        <ActionButton
          action={tournamentPath(tournament, 'draws', division.id, 'discard')}
          confirm={t.confirmDiscard}
          variant="danger"
        >
          {t.discard}
        </ActionButton>
      )}
      <PrintButton />
    </>
  );
  const otherDivisions = tournament.divisions.filter(({ id }) => id !== division.id);

  return (
    <TournamentFrame tournament={tournament} tab="draws" actions={actions} refusal={refusal}>
      <div className="card-heading">
        <h2>
          {division.name} <small>{t.entrants(division.entered)}</small>
        </h2>
        <div className="row no-print">
          {otherDivisions.map(({ id, name }) => (
            <LinkButton key={id} variant="quiet" href={tournamentPath(tournament, 'draws', id)}>
              {name}
            </LinkButton>
          ))}
        </div>
      </div>
      {children}
    </TournamentFrame>
  );
}
