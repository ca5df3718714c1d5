import { foldForSearch, type NamedPerson } from '@hanekumi/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List, SearchField, Stack, Text } from '../ui';

const SEARCH_FROM = 16;
const PAGE_SIZE = 40;

const searchKey = (name: string): string => foldForSearch(name).replace(/\s/g, '');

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
  const [shown, setShown] = useState(PAGE_SIZE);
  const wanted = searchKey(search);
  const found = wanted
    ? people.filter(({ displayName }) => searchKey(displayName).includes(wanted))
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
        <List>
          {found.slice(0, shown).map((person) => (
            <Fragment key={person.id}>{children(person)}</Fragment>
          ))}
        </List>
      )}
      {found.length > shown && (
        <Button
          variant="text"
          label={t('showMore', { remaining: found.length - shown })}
          onPress={() => setShown(shown + PAGE_SIZE)}
        />
      )}
    </Stack>
  );
}
