import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextEventSection } from '../../../components/events/NextEventSection';
import { MonthSummary } from '../../../components/home/MonthSummary';
import { QuickActionTiles } from '../../../components/home/QuickActionTiles';
import { RacketsSection } from '../../../components/home/RacketsSection';
import { RecentActivity } from '../../../components/home/RecentActivity';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { RefusedWritesNotice } from '../../../components/outbox/RefusedWritesNotice';
import { Deferred, Grid, Screen, Stack } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useAccount } from '../../../store/session';

const MIN_COLUMN_WIDTH = 380;

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { day } = useFormat();
  const today = useToday();
  const { displayName } = useAccount();
  return (
    <Screen
      refreshable
      tab
      width="board"
      title={t('greeting', { name: displayName })}
      subtitle={day(today)}
      actions={<InboxButton />}
    >
      <RefusedWritesNotice />
      <Grid columns={2} minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
        <Stack gap="xl">
          <NextEventSection />
          <QuickActionTiles />
          <RacketsSection />
        </Stack>
        <Stack gap="xl">
          <Deferred>
            <MonthSummary />
            <RecentActivity />
          </Deferred>
        </Stack>
      </Grid>
    </Screen>
  );
}
