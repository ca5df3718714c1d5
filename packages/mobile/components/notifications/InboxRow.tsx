import { noticePath, type InboxItem } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { describeNotice } from '../../services/notifications/describeNotice';
import { Icon, ListRow, Text } from '../ui';
import { noticeLooks } from './noticeLooks';

export function InboxRow({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { title, body } = describeNotice(item.notice);
  const { icon, tone } = noticeLooks[item.notice.kind];
  return (
    <ListRow
      icon={icon}
      tone={item.read ? 'neutral' : tone}
      title={title}
      badges={!item.read && <Icon name="circle" size={12} tone="brand" label={t('unread')} />}
      chevron={false}
      onPress={() => router.push(noticePath(item.notice))}
    >
      <Text variant="small">{body}</Text>
      <Text variant="caption" tone="faint">
        {format.dayTime(item.createdAt)}
      </Text>
    </ListRow>
  );
}
