import { findChangedRounds } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Grid, Notice, Section } from '../../ui';
import { VersionCard, type Version } from './VersionCard';

interface VersionComparisonProps {
  first: Version;
  /** Null when `first` has never been uploaded. */
  second: Version | null;
}

export function VersionComparison({ first, second }: VersionComparisonProps): ReactElement {
  const { t } = useTranslation('pairings');
  const changedIndexes = second ? findChangedRounds(first.session, second.session) : [];
  const roundIndexes =
    changedIndexes.length > 0 ? changedIndexes : [...first.session.result.keys()];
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
        <VersionCard version={first} otherNight={second?.session} roundIndex={roundIndex} />
        {second ? (
          <VersionCard version={second} otherNight={first.session} roundIndex={roundIndex} />
        ) : (
          <Notice title={t('conflict.serverVersion')} message={t('conflict.noServerVersion')} />
        )}
      </Grid>
    </Section>
  );
}
