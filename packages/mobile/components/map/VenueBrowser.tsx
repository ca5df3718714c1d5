import {
  centreOfBounds,
  isWithinBounds,
  venueKinds,
  type Bounds,
  type Position,
  type VenueKind,
  type VenuePin,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { neighbourhoodOf, openingMapView, rememberMapView, streetOf } from '../../store/mapView';
import { useAccount } from '../../store/session';
import { Button, ChipGroup, Screen, SearchField, Stack } from '../ui';
import { VenueList } from './VenueList';
import { VenueMapView } from './VenueMapView';
import { VenueSheet } from './VenueSheet';

interface VenueBrowserProps {
  /** A venue to open on, with its sheet up. */
  startAt?: VenuePin;
  /** Makes it a picker. */
  onPick?: (venue: VenuePin) => void;
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});

/** The venues as a map or as a list by distance, with one set of filters for both. */
export function VenueBrowser({ startAt, onPick }: VenueBrowserProps): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  const account = useAccount();
  const [view, setView] = useState(() => (startAt ? streetOf(startAt) : openingMapView(account)));
  const [isList, setIsList] = useState(false);
  const [filter, setFilter] = useState<VenueKind | 'all'>('all');
  const [search, setSearch] = useState('');
  const [myPosition, setMyPosition] = useState<Position>();
  const [opened, setOpened] = useState(startAt ?? null);

  function show(as: 'map' | 'list', bounds = view): void {
    moveTo(bounds);
    setIsList(as === 'list');
    if (as === 'map') setSearch('');
  }
  function showOnMap(venue: VenuePin): void {
    setOpened(null);
    show('map', streetOf(venue));
  }
  function moveTo(bounds: Bounds): void {
    setView(bounds);
    rememberMapView(account.id, bounds);
  }

  const kind = filter === 'all' ? undefined : filter;
  const isFromMe = myPosition !== undefined && isWithinBounds(myPosition, view);
  const other = isList ? 'map' : 'list';

  const filters = (
    <Stack gap="xs" style={styles.filters}>
      <SearchField
        label={t('search')}
        value={search}
        maxLength={100}
        onChange={(typed) => {
          setSearch(typed);
          setIsList(true);
        }}
      />
      <ChipGroup
        scroll
        label={t('kind')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all' as const, label: t('common:all') },
          ...venueKinds.map((value) => ({ value, label: t(`filters.${value}`) })),
        ]}
      />
    </Stack>
  );

  return (
    <Screen
      fill
      width="board"
      title={t(onPick ? 'pickTitle' : 'title')}
      top={filters}
      actions={
        <Button
          label={t(other)}
          icon={isList ? 'map-outline' : 'format-list-bulleted'}
          variant="text"
          compact
          onPress={() => show(other)}
        />
      }
    >
      {isList ? (
        <VenueList
          origin={isFromMe ? myPosition : centreOfBounds(view)}
          {...{ isFromMe, kind, search }}
          onOpen={setOpened}
          onLocated={(position) => {
            setMyPosition(position);
            moveTo(neighbourhoodOf(position));
          }}
        />
      ) : (
        <VenueMapView
          {...{ view, kind, myPosition }}
          onViewChange={moveTo}
          onOpen={setOpened}
          onLocated={setMyPosition}
          onListAround={(bounds) => show('list', bounds)}
        />
      )}
      <VenueSheet
        venue={opened}
        onClose={() => setOpened(null)}
        onPick={onPick}
        onShowOnMap={isList ? showOnMap : undefined}
      />
    </Screen>
  );
}
