import { EVENT_LIMITS, localDay, monthOfDay } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { MonthGrid } from '../../calendar/MonthGrid';
import { Field, MonthStepper, Segments, Stack, Stepper, Text, toast } from '../../ui';
import type { EventFormProps } from './eventFormProps';

const REPEATS = ['once', 'weekly', 'dates'] as const;

interface RepeatFieldsProps extends EventFormProps {
  /** Every day that the form would now save an event on. */
  days: string[];
}

function DatePicker({ form: { control }, days }: RepeatFieldsProps): ReactElement {
  const { t } = useTranslation('eventEditor');
  const format = useFormat();
  const { field: firstDay } = useController({ control, name: 'day' });
  const { field: otherDays } = useController({ control, name: 'otherDays' });
  const [month, setMonth] = useState(monthOfDay(days[0] ?? localDay()));

  function toggle(day: string): void {
    const picked = days.includes(day) ? days.filter((each) => each !== day) : [...days, day];
    if (picked.length > EVENT_LIMITS.series)
      return toast.info(t('tooManyDates', { limit: EVENT_LIMITS.series }));
    const [first = '', ...others] = picked.sort();
    firstDay.onChange(first);
    otherDays.onChange(others);
  }

  return (
    <Stack gap="xs">
      <Stack gap="none" style={{ marginHorizontal: -space.sm }}>
        <MonthStepper value={month} onChange={setMonth} />
        <MonthGrid month={month} role="checkbox" selected={days} onSelect={toggle} />
      </Stack>
      <Text variant="small" tone="secondary">
        {days.map(format.shortDay).join(' · ')}
      </Text>
    </Stack>
  );
}

export function RepeatFields({ form, days }: RepeatFieldsProps): ReactElement {
  const { t } = useTranslation('eventEditor');
  const format = useFormat();
  const { field: repeat } = useController({ control: form.control, name: 'repeat' });
  const { field: weeks } = useController({ control: form.control, name: 'weeks' });
  const lastDay = days.at(-1);
  return (
    <>
      <Field label={t('repeat.label')}>
        <Segments
          label={t('repeat.label')}
          options={REPEATS.map((value) => ({ value, label: t(`repeat.${value}`) }))}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </Field>
      {repeat.value === 'weekly' && (
        <Stepper
          label={t('weeks')}
          hint={lastDay && t('until', { day: format.day(lastDay) })}
          value={weeks.value}
          onChange={weeks.onChange}
          min={2}
          max={EVENT_LIMITS.series}
        />
      )}
      {repeat.value === 'dates' && <DatePicker form={form} days={days} />}
    </>
  );
}
