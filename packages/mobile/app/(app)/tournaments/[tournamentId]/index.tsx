import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TournamentDetail } from '../../../../components/tournaments/TournamentDetail';
import { WithTournament } from '../../../../components/tournaments/WithTournament';

export default function TournamentScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <WithTournament title={t('tournament')}>
      {(tournament) => <TournamentDetail tournament={tournament} />}
    </WithTournament>
  );
}
