import type { Profile, profileSchema } from '@hanekumi/shared';
import { memo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '../form';
import { GenderField, LEVELS } from '../people/PlayerAttributeFields';
import { Field, LevelBadge, List, RadioRow, Stack, Text } from '../ui';

interface PlayerFieldsProps {
  control: Control<z.input<typeof profileSchema>, unknown, Profile>;
}

export const PlayerFields = memo(function PlayerFields({
  control,
}: PlayerFieldsProps): ReactElement {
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
      <GenderField
        hint={t('profile.genderHint')}
        error={gender.fieldState.error && t('profile.chooseOne')}
        value={gender.field.value}
        onChange={gender.field.onChange}
      />
      <Field label={t('profile.level')}>
        {/* Below the list, the error would be off the screen of a small phone. */}
        {level.fieldState.error && (
          <Text variant="small" tone="danger" role="alert">
            {t('profile.chooseOne')}
          </Text>
        )}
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
});
