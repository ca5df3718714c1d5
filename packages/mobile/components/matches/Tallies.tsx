import type { MatchTally, PersonTally } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, ListRow, ResponsiveRow, StatTile, Text } from '../ui';

/** Of the matches that had a winner. */
function winRate({ won, lost }: MatchTally): string {
  return won + lost === 0 ? '–' : `${Math.round((won / (won + lost)) * 100)}%`;
}

export function TallyTiles({ tally }: { tally: MatchTally }): ReactElement {
  const { t } = useTranslation('matches');
  const { number } = useFormat();
  return (
    <ResponsiveRow gap="md" testID="match-tally">
      <StatTile label={t('wins')} value={number(tally.won)} tone="good" />
      <StatTile label={t('losses')} value={number(tally.lost)} />
      <StatTile label={t('winRate')} value={winRate(tally)} />
    </ResponsiveRow>
  );
}

export function PersonTallyRow({ person }: { person: PersonTally }): ReactElement {
  const { t } = useTranslation('matches');
  const { name, won, lost, drawn } = person;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(drawn > 0 ? 'tallyWithDraws' : 'tally', { won, lost, drawn })}
      trailing={
        <Text variant="strong" digits>
          {winRate(person)}
        </Text>
      }
    />
  );
}
