import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnly } from '../../../components/data/OnlineOnly';
import { MyEntryList } from '../../../components/tournaments/MyEntryList';
import { TournamentSearchList } from '../../../components/tournaments/TournamentSearchList';
import { Screen, SectionTabs } from '../../../components/ui';
import { EMPTY_FILTERS } from '../../../services/tournaments/searchFilters';
import { useAccount } from '../../../store/session';

const TABS = ['find', 'myEntries'] as const;

export default function TournamentsScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  const { region } = useAccount();
  const [tab, setTab] = useState<(typeof TABS)[number]>('find');
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, region });
  const tabOptions = TABS.map((value) => ({ value, label: t(value) }));

  return (
    <Screen
      title={t('title')}
      top={<SectionTabs label={t('title')} options={tabOptions} value={tab} onChange={setTab} />}
      fill
    >
      <OnlineOnly>
        {tab === 'find' ? (
          <TournamentSearchList filters={filters} onChange={setFilters} />
        ) : (
          <MyEntryList onFindTournament={() => setTab('find')} />
        )}
      </OnlineOnly>
    </Screen>
  );
}
