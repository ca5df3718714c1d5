import { monthOfDay } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddEventButton } from '../../../components/calendar/AddEventButton';
import type { DayMark } from '../../../components/calendar/DayCell';
import { DayEvents } from '../../../components/calendar/DayEvents';
import { dotKind, DotLegend } from '../../../components/calendar/EventDot';
import { LaterEvents } from '../../../components/calendar/LaterEvents';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { QueryView } from '../../../components/data/QueryView';
import { Button, Card, Grid, MonthStepper, Screen, Section, Stack } from '../../../components/ui';
import { withData } from '../../../hooks/derivedQuery';
import { useHolidays } from '../../../hooks/events/useHolidays';
import { useMonthEvents } from '../../../hooks/events/useMonthEvents';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';

const MIN_PANE_WIDTH = 360;

export default function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picked, setPicked] = useState<string>();
  const day = picked ?? today;
  const month = monthOfDay(day);
  const events = useMonthEvents(month);
  const isDayLoaded = day >= today || events.includesPastDays;
  const holiday = useHolidays(month).get(day);

  const marksOf = (each: string): DayMark[] =>
    (events.data?.get(each) ?? []).map((event) => ({ ...event, kind: dotKind(event) }));
  const showMonth = (next: string): void =>
    setPicked(next === monthOfDay(today) ? undefined : `${next}-01`);

  return (
    <Screen
      refreshable
      tab
      width="board"
      title={t('tabs.calendar')}
      actions={
        <>
          {day !== today && (
            <Button
              variant="text"
              compact
              label={t('today')}
              onPress={() => setPicked(undefined)}
            />
          )}
          <AddEventButton day={day} />
        </>
      }
    >
      <Grid columns={2} minItemWidth={MIN_PANE_WIDTH} gap="xl">
        <Card gap="none" padding="sm">
          <MonthStepper value={month} onChange={showMonth} />
          <MonthGrid
            month={month}
            role="radio"
            selected={[day]}
            onSelect={setPicked}
            marksOf={marksOf}
          />
          <DotLegend />
        </Card>
        <Stack gap="xl">
          <Section
            title={[format.day(day), holiday].filter(Boolean).join(' · ')}
            testID="day-events"
          >
            <QueryView query={withData(events, isDayLoaded ? events.data : undefined)} compact>
              {(byDay) => <DayEvents events={byDay.get(day)} />}
            </QueryView>
          </Section>
          {events.data && <LaterEvents eventsByDay={events.data} day={day} />}
        </Stack>
      </Grid>
    </Screen>
  );
}
