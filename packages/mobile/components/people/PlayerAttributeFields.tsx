import { genderSchema, type Gender } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segments } from '../ui';

export const LEVELS = [1, 2, 3, 4, 5] as const;

interface AttributeFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string;
}

export function GenderField({ hint, error, ...choice }: AttributeFieldProps<Gender>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const options = genderSchema.options.map((value) => ({
    value,
    label: t(`common:gender.${value}`),
  }));
  return (
    <Field label={t('profile.gender')} hint={hint} error={error}>
      <Segments label={t('profile.gender')} options={options} {...choice} />
    </Field>
  );
}

export function LevelField({ hint, error, ...choice }: AttributeFieldProps<number>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const options = LEVELS.map((value) => ({ value, label: String(value) }));
  const levelName = t(`common:level.${choice.value as (typeof LEVELS)[number]}`);
  return (
    <Field label={`${t('profile.level')} · ${levelName}`} hint={hint} error={error}>
      <Segments<number> label={t('profile.level')} options={options} {...choice} />
    </Field>
  );
}
