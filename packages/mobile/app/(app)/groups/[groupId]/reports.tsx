import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportedMessage } from '../../../../components/chat/ReportedMessage';
import { OnlineOnly } from '../../../../components/data/OnlineOnly';
import { QueryView } from '../../../../components/data/QueryView';
import { EmptyState, Screen } from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/useApiQuery';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useApiQuery('listReportedMessages', { params: { groupId } });
  return (
    <Screen refreshable title={t('reports.title')}>
      <OnlineOnly>
        <QueryView query={query}>
          {(messages) =>
            messages.length === 0 ? (
              <EmptyState
                icon="check"
                tone="good"
                title={t('reports.empty')}
                message={t('reports.emptyHint')}
              />
            ) : (
              messages.map((message) => (
                <ReportedMessage key={message.id} groupId={groupId} message={message} />
              ))
            )
          }
        </QueryView>
      </OnlineOnly>
    </Screen>
  );
}
