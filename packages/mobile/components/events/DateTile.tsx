import type { ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Stack, Text } from '../ui';

export function DateTile({ event, size = 48 }: { event: ClubEvent; size?: number }): ReactElement {
  const format = useFormat();
  const usualTone = event.groupId ? 'brand' : 'note';
  const tone = event.cancelled ? 'neutral' : usualTone;
  return (
    <Stack
      aria-hidden
      gap="none"
      align="center"
      justify="center"
      rounded="field"
      background={`${tone}Tint`}
      style={{ width: size, height: size }}
    >
      <Text variant="tag" tone={tone} size={12}>
        {format.weekday(event.start)}
      </Text>
      <Text variant="numeral" tone={tone} size={Math.round(size * 0.44)}>
        {new Date(event.start).getDate()}
      </Text>
    </Stack>
  );
}
