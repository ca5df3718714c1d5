import { daySchema, EVENT_LIMITS } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { movedEndTime } from '../../../services/events/eventForm';
import { dayAfter } from '../../../services/events/schedule';
import { fieldErrorText } from '../../../services/validationText';
import { FormDateField, FormTimeField } from '../../form';
import { Button, Row, Stack, Stepper, TimeField } from '../../ui';
import type { EventFormProps } from './eventFormProps';

export function WhenFields({ form }: EventFormProps): ReactElement {
  const { t } = useTranslation('eventEditor');
  const format = useFormat();
  const { control } = form;
  const day = useWatch({ control, name: 'day' });
  const start = useController({ control, name: 'startTime' });
  const { field: length } = useController({
    control,
    name: 'lengthInDays',
    rules: { deps: 'endTime' },
  });

  function moveStart(time: string): void {
    if (length.value === 1) {
      form.setValue('endTime', movedEndTime(start.field.value, form.getValues('endTime'), time));
    }
    form.clearErrors(['endTime', 'deadlineTime']);
    start.field.onChange(time);
  }

  return (
    <>
      <FormDateField control={control} name="day" label={t('date')} />
      <Stack gap="xs">
        <Row gap="md" align="flex-start">
          <TimeField
            grow
            label={t('start')}
            value={start.field.value}
            onChange={moveStart}
            error={fieldErrorText(start.fieldState.error)}
          />
          <FormTimeField grow control={control} name="endTime" label={t('end')} />
        </Row>
        {length.value === 1 && (
          <Row justify="flex-end">
            <Button
              variant="text"
              compact
              label={t('severalDays')}
              onPress={() => length.onChange(2)}
            />
          </Row>
        )}
      </Stack>
      {length.value > 1 && (
        <Stepper
          label={t('days')}
          hint={
            daySchema.safeParse(day).success
              ? t('until', { day: format.day(dayAfter(day, length.value - 1)) })
              : undefined
          }
          value={length.value}
          onChange={length.onChange}
          min={1}
          max={EVENT_LIMITS.lengthInDays}
        />
      )}
    </>
  );
}
