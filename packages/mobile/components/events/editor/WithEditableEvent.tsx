import type { ClubEvent } from '@hanekumi/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../../hooks/events/useEvent';
import { QueryView } from '../../data/QueryView';
import { Screen } from '../../ui';
import { AdminsOnly } from './AdminsOnly';

/** Loads the route's event for a screen that only its editors may use. */
export function WithEditableEvent({
  children,
}: {
  children: (event: ClubEvent) => ReactElement;
}): ReactElement {
  const { t } = useTranslation('events');
  const query = useEvent(useLocalSearchParams<{ eventId: string }>().eventId);
  if (query.data?.event.canEdit) return children(query.data.event);
  return (
    <Screen title={t('event')}>
      <QueryView query={query}>{() => <AdminsOnly />}</QueryView>
    </Screen>
  );
}
