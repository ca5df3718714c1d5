import {
  getPlayerName,
  isAboutHalfResting,
  setupOfNight,
  nightFairness,
  type PairingSession,
} from '@hanekumi/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPair, formatSessionTitle } from '../../../services/pairings/planText';
import {
  EmptyState,
  ListRow,
  Notice,
  ResponsiveRow,
  Screen,
  SectionTabs,
  StatTile,
  VirtualList,
} from '../../ui';
import { formatRange } from './formatRange';
import { PlayerTallyRow, TallyLegend } from './PlayerTallyRow';
import { UnmetWishNotices } from './UnmetWishNotices';

export function FairnessReport({ session }: { session: PairingSession }): ReactElement {
  const { t } = useTranslation('pairings', { keyPrefix: 'fairness' });
  const [tab, setTab] = useState<'players' | 'pairs'>('players');
  const { tallies, repeatedPairs, meanLevelGap } = useMemo(() => nightFairness(session), [session]);

  const tabs = (
    <SectionTabs
      label={t('title')}
      value={tab}
      onChange={setTab}
      options={[
        { value: 'players', label: t('players') },
        { value: 'pairs', label: t('repeatedPairs'), count: repeatedPairs.length },
      ]}
    />
  );
  const summary = (
    <>
      <ResponsiveRow>
        <StatTile label={t('games')} value={formatRange(tallies.map(({ games }) => games))} />
        <StatTile label={t('rests')} value={formatRange(tallies.map(({ rests }) => rests))} />
        <StatTile label={t('levelGap')} value={meanLevelGap.toFixed(1)} />
      </ResponsiveRow>
      <UnmetWishNotices night={session} />
      {!session.mayRestTwice && isAboutHalfResting(setupOfNight(session)) && (
        <Notice message={t('alternatingHalves')} />
      )}
      <TallyLegend />
    </>
  );

  return (
    <Screen fill title={t('title')} subtitle={formatSessionTitle(session)} top={tabs}>
      {tab === 'players' && (
        <VirtualList
          header={summary}
          items={tallies}
          keyOf={({ player }) => player.id}
          renderItem={(tally) => <PlayerTallyRow tally={tally} />}
        />
      )}
      {tab === 'pairs' && (
        <VirtualList
          items={repeatedPairs}
          keyOf={({ pair }) => pair.join()}
          renderItem={({ pair, times }) => (
            <ListRow
              title={formatPair(pair.map((id) => getPlayerName(session, id)))}
              value={t('timesTogether', { times })}
            />
          )}
          empty={
            <EmptyState
              icon="check"
              tone="good"
              title={t('noRepeats')}
              message={t('noRepeatsHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
