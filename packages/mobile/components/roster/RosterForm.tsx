import { rosterPersonSchema, type Person } from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { api } from '../../services/api/api';
import { refreshQueries } from '../../services/api/queries';
import { refreshEvents } from '../../services/events/eventCache';
import { FormTextField } from '../form';
import { GenderField, LevelField } from '../people/PlayerAttributeFields';
import { Button, confirm, Stack, toast } from '../ui';

interface RosterFormProps {
  groupId: string;
  /** Left out to add someone. */
  person?: Person;
  onDone: () => void;
}

function refreshRoster(): void {
  void refreshQueries('listRoster');
  refreshEvents();
}

export function RosterForm({ groupId, person, onDone }: RosterFormProps): ReactElement {
  const { t } = useTranslation(['roster', 'common']);
  const [newId, setNewId] = useState(() => randomUUID());
  const { id: personId, ...initial }: Person = person ?? {
    id: newId,
    displayName: '',
    gender: 'unspecified',
    level: 2,
  };
  const params = { groupId, personId };
  const form = useSchemaForm(rosterPersonSchema, initial, {
    draft: person ? undefined : `roster:${groupId}`,
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const { field: gender } = useController({ control, name: 'gender' });
  const { field: level } = useController({ control, name: 'level' });
  const deletion = useApiMutation('deleteRosterPerson', { onSuccess: refreshRoster });

  const saveThen = (next: () => void): (() => Promise<void>) =>
    form.submit(async (body) => {
      await api.saveRosterPerson({ params, body });
      refreshRoster();
      toast.success(t('saved', { name: body.displayName }));
      next();
    });

  function startAnother(): void {
    setNewId(randomUUID());
    form.resetField('displayName', { defaultValue: '' });
    form.setFocus('displayName');
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('removeQuestion', { name: initial.displayName }),
      message: t('removeEffect'),
      confirmLabel: t('common:remove'),
      destructive: true,
    });
    if (agreed) deletion.mutate({ params }, { onSuccess: onDone });
  }

  return (
    <Stack gap="lg">
      <FormTextField control={control} name="displayName" label={t('name')} autoComplete="off" />
      <GenderField value={gender.value} onChange={gender.onChange} />
      <LevelField value={level.value} onChange={level.onChange} />
      <Stack gap="xs">
        <Button label={t('common:save')} busy={isSubmitting} onPress={saveThen(onDone)} />
        {person ? (
          <Button
            variant="dangerText"
            label={t('remove')}
            busy={deletion.isPending}
            onPress={remove}
          />
        ) : (
          <Button
            variant="text"
            label={t('saveAndAdd')}
            disabled={isSubmitting}
            onPress={saveThen(startAnother)}
          />
        )}
      </Stack>
    </Stack>
  );
}
