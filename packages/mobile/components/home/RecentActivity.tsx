import { newestRecordFirst } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCosts } from '../../hooks/records/useCosts';
import { useRecords } from '../../hooks/records/useRecords';
import { CostRow } from '../costs/CostRow';
import { MatchRow } from '../matches/MatchRow';
import { NoRecords } from '../records/NoRecords';
import { PullFailure } from '../records/PullFailure';
import { Button, List, ResponsiveRow, Section } from '../ui';

const ROW_COUNT = 10;

export function RecentActivity(): ReactElement {
  const { t } = useTranslation(['home', 'matches']);
  const matches = useRecords('match').slice(0, ROW_COUNT);
  const costs = useCosts().slice(0, ROW_COUNT);
  const latest = [...matches, ...costs].sort(newestRecordFirst).slice(0, ROW_COUNT);

  return (
    <Section title={t('activity')} testID="recent-activity">
      {latest.length > 0 && <PullFailure />}
      {latest.length === 0 ? (
        <NoRecords
          compact
          icon="history"
          title={t('noActivity')}
          message={t('noActivityHint')}
          action={{
            label: t('matches:add'),
            icon: 'plus',
            onPress: () => router.push('/matches/new'),
          }}
        />
      ) : (
        <List>
          {latest.map((record) =>
            record.type === 'match' ? (
              <MatchRow key={record.id} match={record} />
            ) : (
              <CostRow key={record.id} cost={record} />
            ),
          )}
          <ResponsiveRow padding="xs">
            <Button
              label={t('allMatches')}
              variant="text"
              compact
              grow
              onPress={() => router.push('/matches')}
            />
            <Button
              label={t('allCosts')}
              variant="text"
              compact
              grow
              onPress={() => router.push('/costs')}
            />
          </ResponsiveRow>
        </List>
      )}
    </Section>
  );
}
