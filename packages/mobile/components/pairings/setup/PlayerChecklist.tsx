import { matchesSearch, type PairingParticipant } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow, GenderMarker, LevelBadge, SearchField, Tag, Text } from '../../ui';

const MIN_SEARCHABLE_COUNT = 10;

interface PlayerChecklistProps {
  players: PairingParticipant[];
  checkedIds: string[];
  onToggle: (player: PairingParticipant, isChecked: boolean) => void;
}

export function PlayerChecklist({
  players,
  checkedIds,
  onToggle,
}: PlayerChecklistProps): ReactElement {
  const { t } = useTranslation(['pairingSetup', 'common']);
  const [query, setQuery] = useState('');
  const matches = players.filter(({ name }) => matchesSearch(name, query));
  return (
    <View>
      {players.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('common:search')} value={query} onChange={setQuery} />
      )}
      {matches.length === 0 && <Text tone="secondary">{t('common:noResults')}</Text>}
      {matches.map((player) => (
        <CheckboxRow
          key={player.id}
          flush
          title={player.name}
          leading={<LevelBadge level={player.level} />}
          badges={
            <>
              <GenderMarker gender={player.gender} />
              {player.guest && <Tag label={t('guest.tag')} />}
            </>
          }
          checked={checkedIds.includes(player.id)}
          onChange={(isChecked) => onToggle(player, isChecked)}
        />
      ))}
    </View>
  );
}
