import type { ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function MakePairingsButton({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Button
      icon="shuffle-variant"
      variant={event.canEdit ? 'filled' : 'tinted'}
      label={t('makePairings')}
      onPress={() => router.push(`/pairings/new?eventId=${event.id}`)}
    />
  );
}
