import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryForm } from '../../../../components/tournaments/EntryForm';
import { WithTournament } from '../../../../components/tournaments/WithTournament';

export default function EnterTournamentScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  const { divisionId } = useLocalSearchParams<{ divisionId?: string }>();
  return (
    <WithTournament title={t('entry.title')}>
      {(tournament) => {
        const division = tournament.divisions.find(({ id }) => id === divisionId);
        if (!division) return <Redirect href={`/tournaments/${tournament.id}`} />;
        return <EntryForm tournament={tournament} division={division} />;
      }}
    </WithTournament>
  );
}
