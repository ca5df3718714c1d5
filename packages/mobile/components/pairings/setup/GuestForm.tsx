import {
  DEFAULT_GUEST_LEVEL,
  guestSchema,
  resolveGuests,
  withParticipants,
} from '@hanekumi/shared';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { FormTextField } from '../../form';
import { Button, Stack, toast } from '../../ui';
import { GenderField, LevelField } from '../../people/PlayerAttributeFields';
import type { AddPlayersProps } from './setupProps';

export function GuestForm({
  setup,
  knownPlayers,
  onChange,
  onDone,
}: AddPlayersProps): ReactElement {
  const { t } = useTranslation(['pairingSetup', 'common']);
  const form = useSchemaForm(
    guestSchema,
    { name: '', gender: 'unspecified', level: DEFAULT_GUEST_LEVEL },
    { draft: 'pairing-guest' },
  );
  const { control } = form;
  const { field: gender } = useController({ control, name: 'gender' });
  const { field: level } = useController({ control, name: 'level' });

  const createSubmitHandler = (onAdded: (name: string) => void): (() => Promise<void>) =>
    form.submit((guest) => {
      const { players } = resolveGuests([guest], {
        participants: setup.participants,
        knownPlayers: knownPlayers.filter((player) => player.guest),
        createId: randomUUID,
      });
      if (players.length === 0) return form.setError('name', { message: t('guest.duplicate') });
      onChange(withParticipants(setup, players));
      onAdded(guest.name);
    });

  function startNextGuest(addedName: string): void {
    toast.success(t('guest.added', { name: addedName }));
    form.resetField('name', { defaultValue: '' });
    form.setFocus('name');
  }

  return (
    <>
      <FormTextField control={control} name="name" label={t('player.name')} autoComplete="off" />
      <GenderField value={gender.value} onChange={gender.onChange} />
      <LevelField value={level.value} onChange={level.onChange} />
      <Stack gap="xs">
        <Button label={t('common:add')} onPress={createSubmitHandler(onDone)} />
        <Button
          variant="text"
          label={t('guest.addAnother')}
          onPress={createSubmitHandler(startNextGuest)}
        />
      </Stack>
    </>
  );
}
