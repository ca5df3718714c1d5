import { noticePath } from '@hanekumi/shared';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useInbox } from '../../hooks/notifications/useInbox';

/** Marks a notification as read once its screen is open, however the user navigated there. */
export function InboxReadMarker(): null {
  const pathname = usePathname();
  const { query, markRead } = useInbox();
  useEffect(() => {
    const seen = query.data?.filter(({ read, notice }) => !read && noticePath(notice) === pathname);
    if (seen?.length) markRead(seen);
  }, [query.data, pathname, markRead]);
  return null;
}
