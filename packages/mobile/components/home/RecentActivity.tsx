import { newestRecordFirst, withRestringCosts } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { CostRow } from '../costs/CostRow';
import { MatchRow } from '../matches/MatchRow';
import { NoRecords } from '../records/NoRecords';
import { Button, List, Row, Section } from '../ui';

const SHOWN = 10;

export function RecentActivity(): ReactElement {
  const { t } = useTranslation(['home', 'matches']);
  const costs = withRestringCosts(useRecords('cost').slice(0, SHOWN), useRecords('restring'));
  const latest = [...useRecords('match').slice(0, SHOWN), ...costs]
    .sort(newestRecordFirst)
    .slice(0, SHOWN);

  return (
    <Section title={t('activity')} testID="recent-activity">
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
          <Row padding="xs">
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
          </Row>
        </List>
      )}
    </Section>
  );
}
