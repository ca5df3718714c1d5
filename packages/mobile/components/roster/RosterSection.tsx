import type { Person } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { QueryView } from '../data/QueryView';
import { ShortenedList } from '../data/ShortenedList';
import { EmptyState, GenderMarker, LevelBadge, ListRow, Section, Sheet, type Action } from '../ui';
import { RosterForm } from './RosterForm';

interface RosterSectionProps {
  groupId: string;
  isAdmin: boolean;
}

export function RosterSection({ groupId, isAdmin }: RosterSectionProps): ReactElement | null {
  const { t } = useTranslation(['roster', 'common']);
  const roster = useApiQuery('listRoster', { params: { groupId } });
  const [edited, setEdited] = useState<Person | 'new' | null>(null);
  const close = (): void => setEdited(null);
  const add: Action = {
    label: t('common:add'),
    'aria-label': t('add'),
    icon: 'plus',
    onPress: () => setEdited('new'),
  };

  if (!isAdmin && !roster.data?.length) return null;
  return (
    <Section title={t('title')} action={isAdmin ? add : undefined} testID="roster">
      <QueryView query={roster} compact>
        {(people) =>
          people.length === 0 ? (
            <EmptyState
              compact
              icon="clipboard-account-outline"
              title={t('empty')}
              message={t('emptyHint')}
            />
          ) : (
            <ShortenedList
              items={people}
              pageSize={20}
              renderItem={(person) => (
                <ListRow
                  key={person.id}
                  leading={<LevelBadge level={person.level} />}
                  title={person.displayName}
                  badges={<GenderMarker gender={person.gender} />}
                  onPress={isAdmin ? () => setEdited(person) : undefined}
                />
              )}
            />
          )
        }
      </QueryView>
      <Sheet open={edited !== null} onClose={close} title={t(edited === 'new' ? 'add' : 'edit')}>
        {edited && (
          <RosterForm
            groupId={groupId}
            person={edited === 'new' ? undefined : edited}
            onDone={close}
          />
        )}
      </Sheet>
    </Section>
  );
}
