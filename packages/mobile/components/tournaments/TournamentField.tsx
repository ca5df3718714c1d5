import { localDay, MAX_TOURNAMENT_NAME_LENGTH } from '@hanekumi/shared';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTournamentName } from '../../hooks/tournaments/useTournamentName';
import { useTournamentSearch } from '../../hooks/tournaments/useTournamentSearch';
import { useFormat } from '../../hooks/useFormat';
import { QueryView } from '../data/QueryView';
import { IconButton, PickerButton, RadioRow, Row, SearchField, Sheet, Text } from '../ui';

/** A tournament stores only its first day, and can last several. */
const LOOKBACK_DAYS = 3;

interface TournamentFieldProps {
  /** `YYYY-MM-DD`. */
  matchDate: string;
  value: string | null;
  onChange: (tournamentId: string | null) => void;
}

function TournamentOptions({ matchDate, value, onChange }: TournamentFieldProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const format = useFormat();
  const [name, setName] = useState('');
  const from = localDay(subDays(parseISO(matchDate), LOOKBACK_DAYS));
  const query = useTournamentSearch({ from, to: matchDate, name });

  function getHint(resultCount: number): string {
    if (resultCount === 0) return t('link.empty');
    return query.hasNextPage ? t('link.more') : t('link.hint', { day: format.shortDay(matchDate) });
  }

  return (
    <>
      <SearchField
        label={t('search.name')}
        maxLength={MAX_TOURNAMENT_NAME_LENGTH}
        value={name}
        onChange={setName}
      />
      <View role="radiogroup" aria-label={t('tournament')}>
        <RadioRow
          flush
          title={t('link.none')}
          checked={value === null}
          onChange={() => onChange(null)}
        />
        {query.data?.map((tournament) => (
          <RadioRow
            key={tournament.id}
            flush
            title={tournament.name}
            subtitle={format.day(tournament.date)}
            checked={tournament.id === value}
            onChange={() => onChange(tournament.id)}
          />
        ))}
      </View>
      <QueryView query={query} compact>
        {({ length }) => (
          <Text variant="small" tone="secondary">
            {getHint(length)}
          </Text>
        )}
      </QueryView>
    </>
  );
}

/** Links a match record to a tournament held around `matchDate`. */
export function TournamentField({ onChange, ...props }: TournamentFieldProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const [isOpen, setIsOpen] = useState(false);
  const tournamentName = useTournamentName(props.value);

  function selectTournament(tournamentId: string | null): void {
    setIsOpen(false);
    onChange(tournamentId);
  }

  return (
    <Row align="flex-end">
      <PickerButton
        grow
        optional
        label={t('tournament')}
        placeholder={t('link.none')}
        shown={tournamentName}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {props.value !== null && (
        <IconButton
          icon="trophy-outline"
          variant="tinted"
          tone="brand"
          size={50}
          label={t('link.open')}
          onPress={() => router.push(`/tournaments/${props.value}`)}
        />
      )}
      <Sheet title={t('tournament')} open={isOpen} onClose={() => setIsOpen(false)} tall>
        <TournamentOptions {...props} onChange={selectTournament} />
      </Sheet>
    </Row>
  );
}
