import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFriendActions } from '../../hooks/friends/useFriendActions';
import { PeopleList } from '../people/PeopleList';
import { Button, ListRow, Section } from '../ui';

export function BlockedPeople(): ReactElement | null {
  const { t } = useTranslation('friends');
  const { data: people = [] } = useApiQuery('listBlockedPeople');
  const { unblock } = useFriendActions();
  if (people.length === 0) return null;
  return (
    <Section title={t('sections.blocked')}>
      <PeopleList people={people}>
        {(person) => (
          <ListRow
            icon="cancel"
            tone="neutral"
            title={person.displayName}
            actions={
              <Button compact variant="text" label={t('unblock')} onPress={() => unblock(person)} />
            }
          />
        )}
      </PeopleList>
    </Section>
  );
}
