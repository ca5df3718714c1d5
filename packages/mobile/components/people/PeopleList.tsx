import { matchesSearch, type NamedPerson } from '@hanekumi/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortenedList } from '../data/ShortenedList';
import { SearchField, Stack, Text } from '../ui';

const SEARCH_FROM = 16;
const PAGE_SIZE = 40;
/** A list of people starts below other content, which leaves a phone's viewport this many rows. */
export const VIEWPORT_PERSON_COUNT = 12;

interface PeopleListProps<Item> {
  people: Item[];
  children: (person: Item) => ReactElement;
}

/** People in one card. A long list gains a search field, and shows a page at a time. */
export function PeopleList<Item extends NamedPerson>({
  people,
  children,
}: PeopleListProps<Item>): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const [search, setSearch] = useState('');
  const found = search
    ? people.filter(({ displayName }) => matchesSearch(displayName, search))
    : people;
  return (
    <Stack>
      {(people.length >= SEARCH_FROM || search !== '') && (
        <SearchField label={t('searchByName')} value={search} onChange={setSearch} />
      )}
      {found.length === 0 ? (
        <Text tone="secondary" align="center">
          {t('common:noResults')}
        </Text>
      ) : (
        <ShortenedList
          items={found}
          pageSize={PAGE_SIZE}
          initialRowCount={VIEWPORT_PERSON_COUNT}
          renderItem={(person) => <Fragment key={person.id}>{children(person)}</Fragment>}
        />
      )}
    </Stack>
  );
}
