import type { InboxItem } from '@hanekumi/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '../../services/api/api';
import { setCached } from '../../services/api/queries';
import { inBackground } from '../../services/background';
import { dismissAlert } from '../../services/notifications/alerts';
import { useApiQuery } from '../useApiQuery';

interface Inbox {
  query: UseQueryResult<InboxItem[]>;
  unread: InboxItem[];
  markRead: (items: InboxItem[]) => void;
}

function markRead(items: InboxItem[]): void {
  const ids = items.map(({ id }) => id);
  setCached('listNotifications', undefined, (inbox) =>
    inbox?.map((item) => (ids.includes(item.id) ? { ...item, read: true } : item)),
  );
  inBackground(api.markNotificationsRead({ body: { ids } }));
  for (const id of ids) inBackground(dismissAlert(id));
}

export function useInbox(): Inbox {
  const query = useApiQuery('listNotifications');
  return { query, unread: query.data?.filter(({ read }) => !read) ?? [], markRead };
}
