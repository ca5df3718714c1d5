import { genderSchema, type Gender } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segments } from '../../ui';

const LEVELS = [1, 2, 3, 4, 5] as const;

interface AttributeFieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function GenderField(props: AttributeFieldProps<Gender>): ReactElement {
  const { t } = useTranslation(['pairingSetup', 'common']);
  const options = genderSchema.options.map((value) => ({
    value,
    label: t(`common:gender.${value}`),
  }));
  return (
    <Field label={t('player.gender')}>
      <Segments label={t('player.gender')} options={options} {...props} />
    </Field>
  );
}

export function LevelField({
  hint,
  ...props
}: AttributeFieldProps<number> & { hint?: string }): ReactElement {
  const { t } = useTranslation(['pairingSetup', 'common']);
  const options = LEVELS.map((value) => ({ value, label: String(value) }));
  const levelName = t(`common:level.${props.value as (typeof LEVELS)[number]}`);
  return (
    <Field label={`${t('player.level')} · ${levelName}`} hint={hint}>
      <Segments<number> label={t('player.level')} options={options} {...props} />
    </Field>
  );
}
