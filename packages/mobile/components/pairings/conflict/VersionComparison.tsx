import { findChangedRounds, type PairingSession, type SavedPairing } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ChipGroup, Grid, Notice, Section } from '../../ui';
import { VersionCard } from './VersionCard';

interface VersionComparisonProps {
  local: PairingSession;
  /** Null when the session has never been uploaded. */
  saved: SavedPairing | null;
}

export function VersionComparison({ local, saved }: VersionComparisonProps): ReactElement {
  const { t } = useTranslation('pairings');
  const format = useFormat();
  const changedIndexes = saved ? findChangedRounds(local, saved.session) : [];
  const roundIndexes = changedIndexes.length > 0 ? changedIndexes : [...local.result.keys()];
  const [roundIndex, setRoundIndex] = useState(roundIndexes[0] ?? 0);

  return (
    <Section title={t(changedIndexes.length > 0 ? 'conflict.changedRounds' : 'title')}>
      <ChipGroup
        scroll
        label={t('rounds')}
        options={roundIndexes.map((value) => ({ value, label: t('round', { round: value + 1 }) }))}
        value={roundIndex}
        onChange={setRoundIndex}
      />
      <Grid columns={2} minItemWidth={300}>
        <VersionCard
          testID="local-version"
          title={t('conflict.localVersion')}
          night={local}
          otherNight={saved?.session}
          roundIndex={roundIndex}
        />
        {saved ? (
          <VersionCard
            testID="server-version"
            title={t('conflict.serverVersion')}
            subtitle={[saved.savedBy, format.dayTime(saved.savedAt)].filter(Boolean).join(' · ')}
            night={saved.session}
            otherNight={local}
            roundIndex={roundIndex}
          />
        ) : (
          <Notice title={t('conflict.serverVersion')} message={t('conflict.noServerVersion')} />
        )}
      </Grid>
    </Section>
  );
}
