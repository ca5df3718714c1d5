import type { ReactElement } from 'react';
import { tournamentPhase } from '../../modules/tournaments/phase';
import type { TournamentRow } from '../../modules/tournaments/tournamentQueries';
import { dayInJapan } from '../../utils/japanTime';
import { Card, Empty, LinkButton, Page, Pager, SearchBox, Table, Tag, useTexts } from '../ui';
import { tournamentPath } from './requested';
import { TournamentDay } from './TournamentDay';
import { tournamentTexts } from './tournamentTexts';

const PHASE_TONES = {
  open: 'good',
  upcoming: 'neutral',
  today: 'caution',
  past: 'neutral',
} as const;

interface TournamentListPageProps {
  items: TournamentRow[];
  page: number;
  hasMore: boolean;
}

export function TournamentListPage({
  items,
  page,
  hasMore,
}: TournamentListPageProps): ReactElement {
  const t = useTexts(tournamentTexts);
  const today = dayInJapan();
  const status = (tournament: TournamentRow): ReactElement => {
    if (tournament.publishedAt) return <Tag tone="brand">{t.published}</Tag>;
    const phase = tournamentPhase(tournament, today);
    return <Tag tone={PHASE_TONES[phase]}>{t.phases[phase]}</Tag>;
  };
  const name = (tournament: TournamentRow): ReactElement => (
    <>
      <a href={tournamentPath(tournament, 'divisions')}>{tournament.name}</a>
      <small>
        <TournamentDay {...tournament} />
      </small>
    </>
  );

  return (
    <Page
      wide
      title={t.title}
      actions={
        <LinkButton variant="filled" href="/admin/tournaments/new">
          {t.add}
        </LinkButton>
      }
    >
      <SearchBox label={t.search} />
      <Card>
        {items.length === 0 ? (
          <Empty title={t.empty} hint={t.emptyHint} />
        ) : (
          <Table
            stacked
            label={t.title}
            items={items}
            columns={[
              { heading: t.name, cell: name },
              { heading: t.status, cell: status, align: 'end' },
            ]}
          />
        )}
      </Card>
      <Pager page={page} hasMore={hasMore} />
    </Page>
  );
}
