import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../form';
import type { EventFormProps } from './eventFormProps';

export function VenueFields({ form }: EventFormProps): ReactElement {
  const { t } = useTranslation('eventEditor');
  return <FormTextField control={form.control} name="venueName" optional label={t('venue')} />;
}
