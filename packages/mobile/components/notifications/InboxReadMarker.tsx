import { noticePath } from '@hanekumi/shared';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useInbox } from '../../hooks/notifications/useInbox';
import { useIsForeground } from '../../hooks/useIsForeground';

/** Marks a notification as read once its screen is open, however the user navigated there. */
export function InboxReadMarker(): null {
  const pathname = usePathname();
  const { tab } = useGlobalSearchParams<{ tab?: string }>();
  const { query, markRead } = useInbox();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    const openPaths = tab ? [pathname, `${pathname}?tab=${tab}`] : [pathname];
    const openItems = query.data?.filter(
      ({ read, notice }) => !read && openPaths.includes(noticePath(notice)),
    );
    if (openItems?.length) markRead(openItems);
  }, [query.data, pathname, tab, isForeground, markRead]);
  return null;
}
