import { INVITE_DAYS, invitePlacesSchema } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormNumberField } from '../form';
import { Button, Stack } from '../ui';

export function PlacesForm({ onSubmit }: { onSubmit: (places: number) => void }): ReactElement {
  const { t } = useTranslation('invites');
  const form = useSchemaForm(invitePlacesSchema, { places: 20 });
  return (
    <Stack gap="xl">
      <FormNumberField
        control={form.control}
        name="places"
        label={t('places')}
        hint={t('placesHint', { days: INVITE_DAYS })}
      />
      <Button label={t('create')} onPress={form.submit(({ places }) => onSubmit(places))} />
    </Stack>
  );
}
