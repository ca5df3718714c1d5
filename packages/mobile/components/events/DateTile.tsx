import type { ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { DayTile } from '../ui';

export function DateTile({ event, size }: { event: ClubEvent; size?: number }): ReactElement {
  const format = useFormat();
  const activeTone = event.groupId ? 'brand' : 'note';
  return (
    <DayTile
      caption={format.weekday(event.start)}
      dayOfMonth={new Date(event.start).getDate()}
      tone={event.cancelled ? 'neutral' : activeTone}
      size={size}
    />
  );
}
