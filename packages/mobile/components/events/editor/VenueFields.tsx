import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { fieldErrorText } from '../../../services/validationText';
import { openVenuePicker } from '../../../services/venues/venuePicker';
import { IconButton, TextField } from '../../ui';
import type { EventFormProps } from './eventFormProps';

export function VenueFields({ form: { control } }: EventFormProps): ReactElement {
  const { t } = useTranslation(['eventEditor', 'venues']);
  const { field: nameField, fieldState } = useController({ control, name: 'venueName' });
  const { field: idField } = useController({ control, name: 'venueId' });
  const venueName = nameField.value ?? '';
  const venueId = idField.value ?? '';
  const { data: linkedVenue } = useApiQuery(
    'getVenue',
    { params: { venueId } },
    { enabled: venueId !== '' },
  );

  function changeName(text: string): void {
    // A suffix such as a hall keeps `venueId`. Any other edit may name a different venue.
    if (!text.startsWith(linkedVenue?.name ?? venueName)) idField.onChange(null);
    nameField.onChange(text);
  }
  function pickVenue(): void {
    openVenuePicker((venue) => {
      nameField.onChange(venue.name);
      idField.onChange(venue.id);
    });
  }

  return (
    <TextField
      ref={nameField.ref}
      label={t('venue')}
      optional
      value={venueName}
      onChange={changeName}
      hint={t(venueId ? 'venues:picked' : 'venues:typeOrPick')}
      error={fieldErrorText(fieldState.error)}
      trailing={
        <IconButton
          icon="map-search-outline"
          tone="brand"
          label={t('venues:pickFromMap')}
          onPress={pickVenue}
        />
      }
    />
  );
}
