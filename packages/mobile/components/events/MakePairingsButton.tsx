import type { ClubEvent } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventSessionId } from '../../hooks/pairings/useEventSessionId';
import { Button } from '../ui';

export function MakePairingsButton({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation(['events', 'pairings']);
  const sessionId = useEventSessionId(event.id);
  const href = sessionId ? `/pairings/${sessionId}` : `/pairings/new?eventId=${event.id}`;
  return (
    <Button
      icon="shuffle-variant"
      variant={event.canEdit ? 'filled' : 'tinted'}
      label={t(sessionId ? 'pairings:open' : 'makePairings')}
      onPress={() => router.push(href)}
    />
  );
}
