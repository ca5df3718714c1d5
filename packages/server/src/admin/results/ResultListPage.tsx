import type { ReactElement } from 'react';
import type { ResultsPage } from '../../modules/results/results.service';
import { formatDay } from '../texts';
import { Card, Empty, LinkButton, Page, Pager, Row, Table, Tag, useViewer } from '../ui';
import { resultTexts } from './resultTexts';

export function ResultListPage({
  items,
  hasMore,
  page,
}: ResultsPage & { page: number }): ReactElement {
  const { language } = useViewer();
  const t = resultTexts[language];
  const actions = (
    <>
      <LinkButton href="/admin/results/import-senior">{t.importSenior}</LinkButton>
      <LinkButton href="/admin/results/import" variant="filled">
        {t.import}
      </LinkButton>
    </>
  );
  return (
    <Page title={t.title} subtitle={t.subtitle} actions={actions} wide>
      <Card>
        {items.length === 0 ? (
          <Empty title={t.empty} hint={t.emptyHint} />
        ) : (
          <Table
            stacked
            label={t.title}
            items={items}
            columns={[
              {
                heading: t.tournament,
                cell: ({ id, name, date }) => (
                  <p>
                    <a href={`/admin/results/${id}`}>{name}</a>
                    <small>{formatDay(date, language)}</small>
                  </p>
                ),
              },
              {
                heading: t.count,
                cell: ({ results, seniorResults }) => (
                  <Row>
                    {seniorResults > 0 && <Tag>{t.ranked}</Tag>}
                    {t.resultCount(results)}
                  </Row>
                ),
              },
            ]}
          />
        )}
      </Card>
      <Pager page={page} hasMore={hasMore} />
    </Page>
  );
}
