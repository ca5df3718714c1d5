import type { ChatMessage } from '@hanekumi/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { space } from '../../constants/tokens';
import { loadOlderMessages } from '../../services/chat/thread';
import { useQueuedWrites } from '../../store/outbox';
import { Button, EmptyState, Spinner, Stack } from '../ui';
import { MessageRow } from './MessageRow';
import { OutgoingMessage } from './OutgoingMessage';

interface MessageListProps {
  groupId: string;
  /** Newest first. */
  messages: ChatMessage[];
  hasOlder: boolean;
  onSelect: (message: ChatMessage) => void;
}

/** New messages move the list only for a reader who is at its end. */
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({
  groupId,
  messages,
  hasOlder,
  onSelect,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const list = useRef<FlatList<ChatMessage>>(null);
  const older = useMutation({ mutationFn: () => loadOlderMessages(groupId) });
  // A poll can bring a message before the answer to sending it arrives.
  const outgoing = useQueuedWrites('sendMessage').filter(
    ({ request: { params } }) =>
      params.groupId === groupId && !messages.some(({ id }) => id === params.messageId),
  );

  const lastOutgoingId = outgoing.at(-1)?.id;
  useEffect(() => {
    if (lastOutgoingId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastOutgoingId]);

  if (messages.length + outgoing.length === 0) {
    return <EmptyState icon="message-text-outline" title={t('empty')} message={t('emptyHint')} />;
  }
  // Inverted, so that the newest message stays in sight when the keyboard takes half the screen.
  return (
    <FlatList
      ref={list}
      testID="chat-messages"
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageRow message={item} previous={messages[index + 1]} onSelect={onSelect} />
      )}
      ListHeaderComponent={
        <>
          {outgoing.map((write) => (
            <OutgoingMessage key={write.id} write={write} />
          ))}
        </>
      }
      ListFooterComponent={
        hasOlder ? (
          <Stack padding="md">
            {older.isError ? (
              <Button variant="text" label={t('loadOlder')} onPress={() => older.mutate()} />
            ) : (
              <Spinner />
            )}
          </Stack>
        ) : null
      }
      onEndReached={() => hasOlder && !older.isPending && older.mutate()}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      maintainVisibleContentPosition={HOLD_POSITION}
      contentContainerStyle={{ padding: space.md }}
      tabIndex={0}
    />
  );
}
