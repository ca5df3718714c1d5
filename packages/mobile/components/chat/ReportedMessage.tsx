import type { ChatMessage } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useModeration } from '../../hooks/chat/useModeration';
import { Button, Card, ResponsiveRow, Stack, Text } from '../ui';

interface ReportedMessageProps {
  groupId: string;
  message: ChatMessage;
}

export function ReportedMessage({ groupId, message }: ReportedMessageProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const format = useFormat();
  const moderation = useModeration(groupId);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="strong">{message.author?.displayName ?? t('deletedAccount')}</Text>
        <Text variant="small" tone="secondary">
          {format.dayTime(message.sentAt)}
        </Text>
      </Stack>
      <Text selectable>{message.body}</Text>
      <ResponsiveRow>
        <Button
          grow
          compact
          variant="outline"
          label={t('reports.keep')}
          onPress={() => moderation.keep(message.id)}
        />
        <Button
          grow
          compact
          variant="danger"
          label={t('common:delete')}
          onPress={() => moderation.delete(message.id)}
        />
      </ResponsiveRow>
    </Card>
  );
}
