import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { VenueBrowser } from '../../components/map/VenueBrowser';
import { useApiQuery } from '../../hooks/useApiQuery';

/** With `?venueId=`, the map opens on that venue. */
export default function MapScreen(): ReactElement {
  const { venueId = '' } = useLocalSearchParams<{ venueId?: string }>();
  const { data: venue } = useApiQuery(
    'getVenue',
    { params: { venueId } },
    { enabled: venueId !== '' },
  );
  return <VenueBrowser key={venue?.id} startAt={venue} />;
}
