import {
  NEARBY_VENUES_LIMIT,
  type Position,
  type VenueKind,
  type VenuePin,
} from '@hanekumi/shared';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../store/connection';
import { QueryView } from '../data/QueryView';
import { Button, EmptyState, ListRow, Row, Skeleton, Text, VirtualList } from '../ui';
import { venueKindLooks } from './venueKindLooks';

interface VenueListProps {
  origin: Position;
  isFromMe: boolean;
  kind?: VenueKind;
  search: string;
  isLocating: boolean;
  onLocate: () => void;
  onOpen: (venue: VenuePin) => void;
}

function formatDistance(km: number): string {
  if (km < 0.995) return `${Math.round(km * 100) * 10} m`;
  return `${km.toFixed(km < 9.95 ? 1 : 0)} km`;
}

export function VenueList({
  origin,
  isFromMe,
  kind,
  search,
  isLocating,
  onLocate,
  onOpen,
}: VenueListProps): ReactElement {
  const { t } = useTranslation('venues');
  const debouncedSearch = useDebouncedValue(search);
  // An offline query never resolves, so the previous rows would pass for the new filter's result.
  const placeholderData = useIsOffline() ? undefined : keepPreviousData;
  const query = useApiQuery(
    'listNearbyVenues',
    { query: { ...origin, kind, search: debouncedSearch } },
    { placeholderData },
  );

  const header = (
    <Row>
      <Text variant="small" tone="secondary" grow>
        {t(isFromMe ? 'nearestToMe' : 'nearestToCentre')}
      </Text>
      {!isFromMe && (
        <Button
          label={t('locate')}
          icon="crosshairs-gps"
          variant="tinted"
          compact
          busy={isLocating}
          onPress={onLocate}
        />
      )}
    </Row>
  );
  const limitNote = (
    <Text variant="small" tone="secondary" align="center">
      {t('listLimit', { total: NEARBY_VENUES_LIMIT })}
    </Text>
  );
  const reason = search || kind ? 'noMatch' : 'noVenues';

  return (
    <QueryView query={query} skeleton={<Skeleton rows={6} padded />}>
      {(venues) => (
        <VirtualList
          items={venues}
          keyOf={({ id }) => id}
          header={venues.length > 0 && header}
          footer={venues.length === NEARBY_VENUES_LIMIT && limitNote}
          empty={
            <EmptyState icon="map-search-outline" title={t(reason)} message={t(`${reason}Hint`)} />
          }
          renderItem={(venue) => (
            <ListRow
              {...venueKindLooks[venue.kind]}
              title={venue.name}
              subtitle={venue.address || t(`kinds.${venue.kind}`)}
              value={formatDistance(venue.distanceKm)}
              chevron={false}
              onPress={() => onOpen(venue)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
