import type { Venue } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { Card, Empty, LinkButton, Page, Pager, SearchBox, Table, Tag, useTexts } from '../ui';
import { venueTexts } from './venueTexts';

interface VenueListPageProps {
  items: Venue[];
  hasMore: boolean;
  page: number;
  search: string;
}

export function VenueListPage({ items, hasMore, page, search }: VenueListPageProps): ReactElement {
  const t = useTexts(venueTexts);
  const actions = (
    <>
      <LinkButton href="/admin/venues/import">{t.import}</LinkButton>
      <LinkButton href="/admin/venues/new" variant="filled">
        {t.add}
      </LinkButton>
    </>
  );
  return (
    <Page title={t.title} subtitle={t.subtitle} actions={actions} wide>
      <SearchBox label={t.search} />
      <Card>
        {items.length === 0 ? (
          <Empty title={search ? t.noMatch : t.empty} hint={search ? t.noMatchHint : t.emptyHint} />
        ) : (
          <Table
            stacked
            label={t.title}
            items={items}
            columns={[
              {
                heading: t.name,
                cell: ({ id, name, address }) => (
                  <p>
                    <a href={`/admin/venues/${id}`}>{name}</a>
                    <small>{address}</small>
                  </p>
                ),
              },
              { heading: t.kind, cell: ({ kind }) => <Tag>{t.kinds[kind]}</Tag> },
            ]}
          />
        )}
      </Card>
      <Pager page={page} hasMore={hasMore} />
    </Page>
  );
}
