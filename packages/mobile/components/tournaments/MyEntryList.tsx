import { playersOfEntry, type MyEntry } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../constants/tokens';
import { useDrawWords } from '../../hooks/tournaments/useDrawWords';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { QueryView } from '../data/QueryView';
import { EmptyState, ListRow, Row, Skeleton, Text, VirtualList } from '../ui';
import { EntryStatusTag } from './EntryStatusTag';
import { TournamentDayTile } from './TournamentDayTile';

function isUpcomingEntry({ status, tournament }: MyEntry, today: string): boolean {
  return status !== 'cancelled' && tournament.date >= today;
}

/** `entries` arrive in descending date order. Upcoming ones move to the top, soonest first. */
function sortEntries(entries: MyEntry[], today: string): MyEntry[] {
  return [
    ...entries.filter((entry) => isUpcomingEntry(entry, today)).reverse(),
    ...entries.filter((entry) => !isUpcomingEntry(entry, today)),
  ];
}

function MyEntryRow({ entry, today }: { entry: MyEntry; today: string }): ReactElement {
  const format = useFormat();
  const words = useDrawWords();
  const { id, name, date, feeYen } = entry.tournament;
  return (
    <ListRow
      leading={<TournamentDayTile date={date} muted={!isUpcomingEntry(entry, today)} />}
      title={name}
      subtitle={`${format.day(date)}\n${entry.divisionName}`}
      chevron={false}
      onPress={() => router.push(`/tournaments/${id}`)}
    >
      <Text variant="small" tone="secondary">
        {playersOfEntry(entry).join(words.pairJoiner)}
      </Text>
      <Row style={{ marginTop: space.xs }}>
        <EntryStatusTag status={entry.status} feeYen={feeYen} />
      </Row>
    </ListRow>
  );
}

export function MyEntryList({ onFindTournament }: { onFindTournament: () => void }): ReactElement {
  const { t } = useTranslation('tournaments');
  const today = useToday();
  const query = useApiQuery('listMyEntries');
  return (
    <QueryView query={query} skeleton={<Skeleton padded />}>
      {(entries) => (
        <VirtualList
          items={sortEntries(entries, today)}
          keyOf={({ id }) => id}
          renderItem={(entry) => <MyEntryRow entry={entry} today={today} />}
          empty={
            <EmptyState
              icon="clipboard-text-outline"
              title={t('entry.none')}
              message={t('entry.noneHint')}
              action={{ label: t('entry.findOne'), onPress: onFindTournament }}
            />
          }
        />
      )}
    </QueryView>
  );
}
