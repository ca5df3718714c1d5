import type { ReactElement, ReactNode } from 'react';
import { tournamentPath, type DivisionProps } from '../tournaments/requested';
import { TournamentFrame } from '../tournaments/TournamentFrame';
import { tournamentTexts } from '../tournaments/tournamentTexts';
import { ActionButton, PrintButton, useTexts } from '../ui';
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
  const { tabs } = useTexts(tournamentTexts);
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

  return (
    <TournamentFrame tournament={tournament} tab="draws" actions={actions} refusal={refusal}>
      {tournament.divisions.length > 1 && (
        <nav className="chips no-print" aria-label={tabs.divisions}>
          {tournament.divisions.map(({ id, name }) => (
            <a
              key={id}
              href={tournamentPath(tournament, 'draws', id)}
              aria-current={id === division.id ? 'page' : undefined}
            >
              {name}
            </a>
          ))}
        </nav>
      )}
      <h2>
        {division.name} <small>{t.entrants(division.entered)}</small>
      </h2>
      {children}
    </TournamentFrame>
  );
}
