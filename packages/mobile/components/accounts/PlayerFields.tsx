import { genderSchema, type Profile, type profileSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '../form';
import { Field, LevelBadge, List, RadioRow, Segments, Stack } from '../ui';

const LEVELS = [1, 2, 3, 4, 5] as const;

interface PlayerFieldsProps {
  control: Control<z.input<typeof profileSchema>, unknown, Profile>;
}

export function PlayerFields({ control }: PlayerFieldsProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const gender = useController({ control, name: 'gender' });
  const level = useController({ control, name: 'level' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
      />
      <Field
        label={t('profile.gender')}
        hint={t('profile.genderHint')}
        error={gender.fieldState.error && t('profile.chooseOne')}
      >
        <Segments
          label={t('profile.gender')}
          options={genderSchema.options.map((value) => ({
            value,
            label: t(`common:gender.${value}`),
          }))}
          value={gender.field.value}
          onChange={gender.field.onChange}
        />
      </Field>
      <Field label={t('profile.level')} error={level.fieldState.error && t('profile.chooseOne')}>
        <Stack role="radiogroup" aria-label={t('profile.level')}>
          <List>
            {LEVELS.map((value) => (
              <RadioRow
                key={value}
                leading={<LevelBadge level={value} />}
                title={t(`common:level.${value}`)}
                subtitle={t(`profile.levels.${value}`)}
                checked={level.field.value === value}
                onChange={() => level.field.onChange(value)}
              />
            ))}
          </List>
        </Stack>
      </Field>
    </>
  );
}
