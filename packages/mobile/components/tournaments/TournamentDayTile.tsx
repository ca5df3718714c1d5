import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { DayTile } from '../ui';

export function TournamentDayTile({ date, muted }: { date: string; muted: boolean }): ReactElement {
  return (
    <DayTile
      caption={useFormat().shortMonth(date)}
      dayOfMonth={parseISO(date).getDate()}
      tone={muted ? 'neutral' : 'brand'}
    />
  );
}
