import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/data/QueryView';
import { VenueBrowser } from '../../components/map/VenueBrowser';
import { Screen } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

function LinkedVenueMap({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation('venues');
  const query = useApiQuery('getVenue', { params: { venueId } });
  if (query.data) return <VenueBrowser key={venueId} initialVenue={query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** With `?venueId=`, the map opens on that venue. */
export default function MapScreen(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId?: string }>();
  return venueId ? <LinkedVenueMap venueId={venueId} /> : <VenueBrowser />;
}
