import {
  centreOfBounds,
  isWithinBounds,
  type Bounds,
  type Position,
  type VenueKind,
  type VenuePin,
} from '@hanekumi/shared';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocate } from '../../hooks/venues/useLocate';
import { isMapAvailable } from '../../services/venues/mapAvailability';
import { getInitialViewport, getViewportAround, saveViewport } from '../../store/mapViewport';
import { useAccount } from '../../store/session';
import { Button, Screen } from '../ui';
import type { MapCamera } from './mapCanvasProps';
import { VenueFilters } from './VenueFilters';
import { VenueList } from './VenueList';
import { VenueMapView } from './VenueMapView';
import { VenueSheet } from './VenueSheet';

/** From this window width the list and the map are side by side. */
const SPLIT_BREAKPOINT = 1024;

interface VenueBrowserProps {
  /** Centres the map on this venue and opens its sheet. */
  initialVenue?: VenuePin;
  /** Replaces the sheet's directions button with a button that picks the venue. */
  onPick?: (venue: VenuePin) => void;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fullList: { flex: 1 },
  sideList: { width: 420 },
});

/** The venues on a map and in a list by distance, with one set of filters for both. */
export function VenueBrowser({ initialVenue, onPick }: VenueBrowserProps): ReactElement {
  const { t } = useTranslation('venues');
  const account = useAccount();
  const canShowMap = isMapAvailable();
  const isSplit = useWindowDimensions().width >= SPLIT_BREAKPOINT && canShowMap;
  const camera = useRef<MapCamera>(null);
  const [viewport, setViewport] = useState(() =>
    initialVenue ? getViewportAround(initialVenue, 'street') : getInitialViewport(account),
  );
  const [mode, setMode] = useState<'map' | 'list'>(canShowMap ? 'map' : 'list');
  const [kind, setKind] = useState<VenueKind>();
  const [search, setSearch] = useState('');
  const [myPosition, setMyPosition] = useState<Position>();
  const [selectedVenue, setSelectedVenue] = useState(initialVenue ?? null);
  const locate = useLocate((position) => {
    setMyPosition(position);
    moveViewport(getViewportAround(position, 'district'));
  });
  useEffect(() => saveViewport(account.id, viewport), [account.id, viewport]);

  /** A mounted map animates to `bounds`, and then reports its new viewport. */
  function moveViewport(bounds: Bounds): void {
    if (camera.current) camera.current.show(bounds);
    else setViewport(bounds);
  }
  function showMap(): void {
    setMode('map');
    setSearch('');
  }
  function showOnMap(venue: VenuePin): void {
    setSelectedVenue(null);
    moveViewport(getViewportAround(venue, 'street'));
    showMap();
  }
  function showListAround(bounds: Bounds): void {
    if (isSplit) return moveViewport(bounds);
    setViewport(bounds);
    setMode('list');
  }
  function searchVenues(text: string): void {
    setSearch(text);
    setMode('list');
  }

  const hasList = isSplit || mode === 'list';
  const hasMap = isSplit || mode === 'map';
  const isFromMe = myPosition !== undefined && isWithinBounds(myPosition, viewport);
  const paneProps = {
    kind,
    isLocating: locate.isPending,
    onLocate: () => locate.mutate(),
    onOpen: setSelectedVenue,
  };
  const modeSwitch = (
    <Button
      label={t(hasList ? 'map' : 'list')}
      icon={hasList ? 'map-outline' : 'format-list-bulleted'}
      variant="text"
      compact
      onPress={hasList ? showMap : () => setMode('list')}
    />
  );

  return (
    <Screen
      fill
      width="full"
      title={t(onPick ? 'pickTitle' : 'title')}
      actions={canShowMap && !isSplit && modeSwitch}
      top={
        <VenueFilters
          search={search}
          kind={kind}
          onSearchChange={searchVenues}
          onKindChange={setKind}
        />
      }
    >
      <View style={styles.panes}>
        {hasList && (
          <View style={isSplit ? styles.sideList : styles.fullList}>
            <VenueList
              {...paneProps}
              origin={isFromMe ? myPosition : centreOfBounds(viewport)}
              isFromMe={isFromMe}
              search={search}
            />
          </View>
        )}
        {hasMap && (
          <VenueMapView
            {...paneProps}
            camera={camera}
            view={viewport}
            myPosition={myPosition}
            onViewChange={setViewport}
            onListAround={showListAround}
            hasList={hasList}
          />
        )}
      </View>
      <VenueSheet
        venue={selectedVenue}
        onClose={() => setSelectedVenue(null)}
        onPick={onPick}
        onShowOnMap={canShowMap && hasList ? showOnMap : undefined}
      />
    </Screen>
  );
}
