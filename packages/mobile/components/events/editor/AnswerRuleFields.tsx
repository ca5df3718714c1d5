import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberField, FormTimeField } from '../../form';
import { ChipGroup, Field } from '../../ui';
import type { EventFormProps } from './eventFormProps';

const USUAL_DAYS_BEFORE = [null, 0, 1, 2, 3, 7, 14];

export function AnswerRuleFields({ form }: EventFormProps): ReactElement {
  const { t } = useTranslation('eventEditor');
  const { control } = form;
  const { field: daysBefore } = useController({
    control,
    name: 'deadlineDaysBefore',
    rules: { deps: 'deadlineTime' },
  });
  const options = [...new Set([...USUAL_DAYS_BEFORE, daysBefore.value])].map((value) => ({
    value,
    label: value
      ? t('deadline.daysBefore', { count: value })
      : t(value === 0 ? 'deadline.sameDay' : 'deadline.none'),
  }));

  function choose(days: number | null): void {
    // An emptied time would otherwise stop the save from out of sight.
    if (days === null) form.resetField('deadlineTime');
    daysBefore.onChange(days);
  }

  return (
    <>
      <FormNumberField
        control={control}
        name="capacity"
        optional
        label={t('capacity')}
        hint={t('capacityHint')}
        suffix={t('people')}
      />
      <Field label={t('deadline.label')}>
        <ChipGroup
          label={t('deadline.label')}
          options={options}
          value={daysBefore.value}
          onChange={choose}
        />
      </Field>
      {daysBefore.value !== null && (
        <FormTimeField
          control={control}
          name="deadlineTime"
          label={t('deadline.time')}
          hint={t('deadline.hint')}
        />
      )}
    </>
  );
}
