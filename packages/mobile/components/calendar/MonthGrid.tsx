import { localDay, monthOfDay } from '@hanekumi/shared';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { useHolidays } from '../../hooks/events/useHolidays';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { dayAfter } from '../../services/events/schedule';
import { Row, Stack, Text } from '../ui';
import { DayCell, type DayMark } from './DayCell';

/** Japanese calendars print Sundays and holidays in red, and Saturdays in blue. */
const WEEKDAY_INKS: ColorName[] = ['danger', 'text', 'text', 'text', 'text', 'text', 'male'];

interface MonthGridProps {
  month: string;
  /** Whether one day can be chosen, or several. */
  role: 'radio' | 'checkbox';
  selected: string[];
  onSelect: (day: string) => void;
  marksOf?: (day: string) => DayMark[];
}

function weeksOf(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }).map((sunday) =>
    WEEKDAY_INKS.map((_, weekday) => dayAfter(localDay(sunday), weekday)),
  );
}

export function MonthGrid({
  month,
  role,
  selected,
  onSelect,
  marksOf,
}: MonthGridProps): ReactElement {
  const format = useFormat();
  const holidays = useHolidays(month);
  const weeks = useMemo(() => weeksOf(month), [month]);
  const today = localDay();
  const { colors } = useTheme();
  const weekStyle = { paddingTop: 2, borderTopWidth: 1, borderColor: colors.line };

  return (
    <Stack
      gap="none"
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={format.month(month)}
    >
      <Row gap="none" aria-hidden style={{ paddingVertical: space.xs }}>
        {weeks[0]?.map((day, weekday) => (
          <Text
            key={day}
            variant="tag"
            tone={WEEKDAY_INKS[weekday]}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            grow
          >
            {format.weekday(day)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none" align="stretch" style={weekStyle}>
          {week.map((day, weekday) =>
            monthOfDay(day) === month ? (
              <DayCell
                key={day}
                day={day}
                role={role}
                ink={holidays.has(day) ? 'danger' : WEEKDAY_INKS[weekday]}
                holiday={holidays.get(day)}
                isToday={day === today}
                selected={selected.includes(day)}
                marks={marksOf?.(day)}
                onPress={() => onSelect(day)}
              />
            ) : (
              <View key={day} style={{ flex: 1 }} />
            ),
          )}
        </Row>
      ))}
    </Stack>
  );
}
