import { prefectureName, prefectures, profileSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlayerFields } from '../../components/accounts/PlayerFields';
import { DraftNotice, FormNumberField, FormTextField } from '../../components/form';
import { Button, Screen, Section, Select, Stack, toast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { saveProfile } from '../../services/accounts/profile';
import { goBack } from '../../services/goBack';
import { useAccount } from '../../store/session';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const format = useFormat();
  const account = useAccount();
  const { id, email, language, ...current } = account;
  const form = useSchemaForm(profileSchema, current, { draft: 'profile' });
  const { control } = form;
  const region = useController({ control, name: 'region' }).field;
  const save = form.submit(async (profile) => {
    await saveProfile(account, profile);
    toast.success(t('common:saved'));
    goBack();
  });

  return (
    <Screen
      title={t('profile.title')}
      subtitle={email ?? undefined}
      footer={<Button label={t('common:save')} busy={form.formState.isSubmitting} onPress={save} />}
    >
      <DraftNotice form={form} />
      <PlayerFields control={control} />
      <Section title={t('profile.forTournaments')}>
        <Stack gap="xl">
          <FormTextField
            control={control}
            name="resultName"
            optional
            label={t('profile.resultName')}
            hint={t('profile.resultNameHint')}
          />
          <FormNumberField
            control={control}
            name="birthYear"
            optional
            label={t('profile.birthYear')}
            hint={t('profile.birthYearHint')}
          />
          <Select
            optional
            label={t('profile.region')}
            options={[
              { value: '', label: t('profile.noRegion') },
              ...prefectures.map((value) => ({
                value,
                label: prefectureName(value, format.language),
              })),
            ]}
            value={region.value ?? ''}
            onChange={(value) => region.onChange(value || null)}
          />
        </Stack>
      </Section>
    </Screen>
  );
}
