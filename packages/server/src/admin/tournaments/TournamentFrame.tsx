import type { ReactElement, ReactNode } from 'react';
import { Card, Empty, LinkButton, Notice, Page, Tabs, useTexts } from '../ui';
import { tournamentPath, type TournamentProps } from './requested';
import { TournamentDay } from './TournamentDay';
import { tournamentTexts } from './tournamentTexts';

const TABS = ['divisions', 'entries', 'draws', 'courts', 'placings', 'details'] as const;

interface TournamentFrameProps extends TournamentProps {
  tab: (typeof TABS)[number];
  actions?: ReactNode;
  /** Why the last button did nothing. */
  refusal?: string;
  children?: ReactNode;
}

export function TournamentFrame({
  tournament,
  tab,
  actions,
  refusal,
  children,
}: TournamentFrameProps): ReactElement {
  const t = useTexts(tournamentTexts);
  return (
    <Page
      wide
      title={tournament.name}
      subtitle={<TournamentDay {...tournament} />}
      back={{ href: '/admin/tournaments', label: t.title }}
      actions={actions}
    >
      <Tabs
        label={tournament.name}
        tabs={TABS.map((name) => ({
          href: tournamentPath(tournament, name),
          label: t.tabs[name],
          current: name === tab,
        }))}
      />
      {refusal && <Notice tone="failure">{refusal}</Notice>}
      {tournament.divisions.length > 0 || tab === 'details' ? (
        children
      ) : (
        <Card>
          <Empty title={t.noDivisions} hint={t.noDivisionsHint}>
            <LinkButton variant="filled" href={tournamentPath(tournament, 'divisions', 'new')}>
              {t.addDivision}
            </LinkButton>
          </Empty>
        </Card>
      )}
    </Page>
  );
}
