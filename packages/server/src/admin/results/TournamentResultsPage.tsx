import { placementLabel } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import type { TournamentResults } from '../../modules/results/results.service';
import { commonTexts, formatDay } from '../texts';
import { ActionButton, Card, Empty, Page, Pager, Table, Tag, useViewer } from '../ui';
import { playerNames, PlayersCell } from './PlayersCell';
import { resultTexts } from './resultTexts';

function DivisionResults({
  division,
  results,
}: {
  division: string;
  results: TournamentResults['items'];
}): ReactElement {
  const { language } = useViewer();
  const t = { ...commonTexts[language], ...resultTexts[language] };
  return (
    <Card title={division}>
      <Table
        stacked
        label={division}
        items={results}
        columns={[
          { heading: t.players, cell: ({ players }) => <PlayersCell players={players} /> },
          {
            heading: t.placing,
            align: 'end',
            cell: ({ placement }) => placementLabel(placement, language),
          },
          {
            heading: t.actions,
            align: 'end',
            cell: ({ id, tournamentId, source, players }) =>
              source === 'published' ? (
                <Tag>{t.published}</Tag>
              ) : (
                <ActionButton
                  action={`/admin/results/${tournamentId}/${id}/delete`}
                  variant="quiet"
                  confirm={t.confirmDelete(playerNames(players))}
                >
                  {t.delete}
                </ActionButton>
              ),
          },
        ]}
      />
    </Card>
  );
}

export function TournamentResultsPage({
  id,
  name,
  date,
  items,
  hasMore,
  page,
}: TournamentResults & { page: number }): ReactElement {
  const { language } = useViewer();
  const t = resultTexts[language];
  const divisions = [...new Set(items.map(({ division }) => division))];
  const deleteAll = items.some(({ source }) => source === 'imported') && (
    <ActionButton
      action={`/admin/results/${id}/delete`}
      variant="danger"
      confirm={t.confirmDeleteAll}
    >
      {t.deleteImported}
    </ActionButton>
  );
  return (
    <Page
      title={name}
      subtitle={formatDay(date, language)}
      back={{ href: '/admin/results', label: t.title }}
      actions={deleteAll}
    >
      {items.length === 0 && (
        <Card>
          <Empty title={t.empty} hint={t.emptyHint} />
        </Card>
      )}
      {divisions.map((division) => (
        <DivisionResults
          key={division}
          division={division}
          results={items.filter((result) => result.division === division)}
        />
      ))}
      <Pager page={page} hasMore={hasMore} />
    </Page>
  );
}
