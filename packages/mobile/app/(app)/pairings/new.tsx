import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { NewSessionForm } from '../../../components/pairings/setup/NewSessionForm';
import { Screen } from '../../../components/ui';
import { useEvent } from '../../../hooks/events/useEvent';

export default function NewPairingsScreen(): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const { eventId = '' } = useLocalSearchParams<{ eventId?: string }>();
  const query = useEvent(eventId, { enabled: eventId !== '' });
  if (eventId === '' || query.data) return <NewSessionForm key={eventId} {...query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
