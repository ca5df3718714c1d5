import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextEventSection } from '../../../components/events/NextEventSection';
import { QuickActionTiles } from '../../../components/home/QuickActionTiles';
import { RacketsSection } from '../../../components/home/RacketsSection';
import { RecentActivity } from '../../../components/home/RecentActivity';
import { InboxButton } from '../../../components/notifications/InboxButton';
import { RefusedWritesNotice } from '../../../components/outbox/RefusedWritesNotice';
import { Screen } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useAccount } from '../../../store/session';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { day } = useFormat();
  const today = useToday();
  const { displayName } = useAccount();
  return (
    <Screen
      tab
      title={t('greeting', { name: displayName })}
      subtitle={day(today)}
      actions={<InboxButton />}
    >
      <RefusedWritesNotice />
      <NextEventSection />
      <QuickActionTiles />
      <RacketsSection />
      <RecentActivity />
    </Screen>
  );
}
