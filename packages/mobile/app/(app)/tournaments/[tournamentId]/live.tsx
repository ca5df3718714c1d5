import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveTournament } from '../../../../components/tournaments/live/LiveTournament';
import { WithTournament } from '../../../../components/tournaments/WithTournament';

export default function LiveTournamentScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <WithTournament title={t('live.title')}>
      {(tournament) => <LiveTournament tournament={tournament} />}
    </WithTournament>
  );
}
