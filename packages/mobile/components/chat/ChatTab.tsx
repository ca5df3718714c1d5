import type { ChatMessage } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useChatThread } from '../../hooks/chat/useChatThread';
import { useMenuSubject } from '../../hooks/useMenuSubject';
import { useOfflineToast } from '../../hooks/useOfflineToast';
import { QueryView } from '../data/QueryView';
import { Spinner, Stack } from '../ui';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { ReportsNotice } from './ReportsNotice';

export function ChatTab({ groupId, isAdmin }: { groupId: string; isAdmin: boolean }): ReactElement {
  const query = useChatThread(groupId);
  const { subject, show, menu } = useMenuSubject<ChatMessage>();
  useOfflineToast();
  return (
    <>
      {isAdmin && query.data && <ReportsNotice groupId={groupId} revision={query.data.cursor} />}
      <QueryView
        query={query}
        skeleton={
          <Stack grow justify="center">
            <Spinner />
          </Stack>
        }
      >
        {({ messages, hasMore }) => (
          <MessageList groupId={groupId} messages={messages} hasOlder={hasMore} onSelect={show} />
        )}
      </QueryView>
      {subject && <MessageMenu {...menu} groupId={groupId} isAdmin={isAdmin} message={subject} />}
    </>
  );
}
