import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldErrorText } from '../../../services/validationText';
import { openVenuePicker } from '../../../services/venues/venuePicker';
import { IconButton, TextField } from '../../ui';
import type { EventFormProps } from './eventFormProps';

export function VenueFields({ form: { control } }: EventFormProps): ReactElement {
  const { t } = useTranslation(['eventEditor', 'venues']);
  const { field: name, fieldState } = useController({ control, name: 'venueName' });
  const { field: pin } = useController({ control, name: 'venueId' });
  const shown = name.value ?? '';
  const pickedName = useRef(shown);

  function type(typed: string): void {
    // Adding a hall to the name keeps the pin; any other edit may mean another place.
    if (!typed.startsWith(pickedName.current)) pin.onChange(null);
    name.onChange(typed);
  }
  const pick = (): void =>
    openVenuePicker((venue) => {
      pickedName.current = venue.name;
      name.onChange(venue.name);
      pin.onChange(venue.id);
    });

  return (
    <TextField
      ref={name.ref}
      label={t('venue')}
      optional
      value={shown}
      onChange={type}
      hint={t(pin.value ? 'venues:picked' : 'venues:typeOrPick')}
      error={fieldErrorText(fieldState.error)}
      trailing={
        <IconButton
          icon="map-search-outline"
          tone="brand"
          label={t('venues:pickFromMap')}
          onPress={pick}
        />
      }
    />
  );
}
