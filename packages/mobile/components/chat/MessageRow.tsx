import type { ChatMessage } from '@hanekumi/shared';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../store/session';
import { Avatar, Icon, IconTile, Row, Stack, Tag, Text } from '../ui';
import { Bubble } from './Bubble';

const AVATAR_SIZE = 32;

interface MessageRowProps {
  message: ChatMessage;
  previous: ChatMessage | undefined;
  onSelect: (message: ChatMessage) => void;
}

function DayMark({ instant }: { instant: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = isThisYear(instant) ? format.day(instant) : format.date(instant);
  return (
    <Row justify="center" padding="sm">
      <Tag label={isToday(instant) ? t('today') : day} />
    </Row>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  previous,
  onSelect,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const { author, body, sentAt, reported } = message;
  const mine = useAccount().id === author?.id;
  const startsDay = !previous || !isSameDay(previous.sentAt, sentAt);
  const startsTurn = startsDay || previous.author?.id !== author?.id;
  const tile = { tone: 'neutral', size: AVATAR_SIZE, round: true } as const;

  return (
    <Stack gap="xs" style={{ paddingTop: startsTurn ? space.md : space.xs }}>
      {startsDay && <DayMark instant={sentAt} />}
      <Row align="flex-start">
        {!mine && (
          <View style={{ width: AVATAR_SIZE }}>
            {startsTurn &&
              (author ? (
                <Avatar name={author.displayName} {...tile} />
              ) : (
                <IconTile icon="account-outline" {...tile} />
              ))}
          </View>
        )}
        <Stack gap="xs" grow>
          {startsTurn && !mine && (
            <Text variant="tag" tone="secondary" numberOfLines={1}>
              {author?.displayName ?? t('deletedAccount')}
            </Text>
          )}
          <Bubble
            text={body ?? t('deletedMessage')}
            mine={mine}
            onPress={body === null ? undefined : () => onSelect(message)}
            aside={
              <>
                {reported && <Icon name="flag" size={16} tone="caution" label={t('reported')} />}
                <Text variant="caption" tone="faint" digits>
                  {format.time(sentAt)}
                </Text>
              </>
            }
          />
        </Stack>
      </Row>
    </Stack>
  );
});
