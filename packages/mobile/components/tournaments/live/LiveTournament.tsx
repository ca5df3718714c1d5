import {
  findOwnEntrantIds,
  findUnansweredNameMatch,
  type LiveDivision,
  type Tournament,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveDraws } from '../../../hooks/tournaments/useLiveDraws';
import { useNameMatchAnswers } from '../../../hooks/tournaments/useNameMatchAnswers';
import { errorText } from '../../../services/errorText';
import { useAccount } from '../../../store/session';
import { OnlineOnly } from '../../data/OnlineOnly';
import { QueryView } from '../../data/QueryView';
import { EmptyState, ErrorState, Screen, SectionTabs, Skeleton, Stack } from '../../ui';
import { BracketTab } from './BracketTab';
import { DivisionPicker } from './DivisionPicker';
import { DrawTab } from './DrawTab';
import { NameMatchPrompt } from './NameMatchPrompt';
import { NextMatchBanner } from './NextMatchBanner';
import { ProgressTab } from './ProgressTab';
import { StandingsTab } from './StandingsTab';

const TABS = ['draw', 'bracket', 'standings', 'progress'] as const;
type LiveTab = (typeof TABS)[number];

const DIVISION_TABS = { draw: DrawTab, bracket: BracketTab, standings: StandingsTab };

interface LiveContentProps {
  tournament: Tournament;
  divisions: LiveDivision[];
  tab: LiveTab;
  /** Null selects the user's first division, or else the tournament's first. */
  divisionId: string | null;
  onSelectDivision: (divisionId: string) => void;
}

function LiveContent(props: LiveContentProps): ReactElement {
  const { tournament, divisions, tab, divisionId, onSelectDivision } = props;
  const { t } = useTranslation('tournaments');
  const account = useAccount();
  const { answers, saveAnswer } = useNameMatchAnswers();
  const ownEntryIds = tournament.divisions.flatMap(({ myEntry }) => myEntry?.id ?? []);
  const ownEntrantIds = findOwnEntrantIds(divisions, ownEntryIds, answers ?? {});
  const nameMatch = answers && findUnansweredNameMatch(divisions, account, ownEntrantIds, answers);
  const division =
    divisions.find(({ id }) => id === divisionId) ??
    divisions.find(({ entrants }) => ownEntrantIds.some((id) => id in entrants)) ??
    divisions[0];
  if (!division) {
    return <EmptyState icon="tournament" title={t('live.noDraw')} message={t('live.noDrawHint')} />;
  }

  const DivisionTab = tab === 'progress' ? null : DIVISION_TABS[tab];
  return (
    <>
      <NextMatchBanner divisions={divisions} ownEntrantIds={ownEntrantIds} />
      {nameMatch && <NameMatchPrompt {...nameMatch} onAnswer={saveAnswer} />}
      {DivisionTab ? (
        <>
          <DivisionPicker divisions={divisions} value={division.id} onChange={onSelectDivision} />
          <DivisionTab key={division.id} division={division} ownEntrantIds={ownEntrantIds} />
        </>
      ) : (
        <ProgressTab divisions={divisions} ownEntrantIds={ownEntrantIds} />
      )}
    </>
  );
}

/** The selected tab and division are held outside `OnlineOnly`, so they survive a lost connection. */
export function LiveTournament({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation('tournaments');
  const query = useLiveDraws(tournament.id);
  const [tab, setTab] = useState<LiveTab>('draw');
  const [divisionId, setDivisionId] = useState<string | null>(null);
  const tabOptions = TABS.map((value) => ({ value, label: t(`live.tabs.${value}`) }));

  return (
    <Screen
      title={t('live.title')}
      subtitle={tournament.name}
      top={
        <SectionTabs label={t('live.title')} options={tabOptions} value={tab} onChange={setTab} />
      }
      width="board"
      fill
    >
      <OnlineOnly>
        {query.isRefetchError && (
          <Stack padding="sm">
            <ErrorState compact title={t('live.outOfDate')} message={errorText(query.error)} />
          </Stack>
        )}
        <QueryView query={query} skeleton={<Skeleton rows={6} padded />}>
          {({ divisions }) => (
            <LiveContent
              tournament={tournament}
              divisions={divisions}
              tab={tab}
              divisionId={divisionId}
              onSelectDivision={setDivisionId}
            />
          )}
        </QueryView>
      </OnlineOnly>
    </Screen>
  );
}
