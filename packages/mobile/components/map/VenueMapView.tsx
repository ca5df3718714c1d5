import {
  boundsAround,
  centreOfBounds,
  type Bounds,
  type Position,
  type VenueCluster,
  type VenueKind,
  type VenuePin,
} from '@hanekumi/shared';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { errorText } from '../../services/errorText';
import { Notice } from '../ui';
import { MapCanvas } from './MapCanvas';
import type { MapCamera } from './mapCanvasProps';
import { MapControls } from './MapControls';
import { useVenueMarkers } from './useVenueMarkers';

/** About 50 m. No zoom parts venues that are closer, so they open as a list. */
const SAME_SITE_DEGREES = 0.0005;

interface VenueMapViewProps {
  camera: RefObject<MapCamera | null>;
  view: Bounds;
  kind?: VenueKind;
  myPosition?: Position;
  isLocating: boolean;
  /** Whether the list is already visible beside the map. */
  hasList: boolean;
  onViewChange: (view: Bounds) => void;
  onLocate: () => void;
  onOpen: (venue: VenuePin) => void;
  onListAround: (view: Bounds) => void;
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: space.lg, alignSelf: 'center', width: '92%', maxWidth: 360 },
});

/** A map that is zoomed far out reports edges beyond the globe. */
const onGlobe = ({ south, north, west, east }: Bounds): Bounds => ({
  south: Math.max(south, -90),
  north: Math.min(north, 90),
  west: Math.max(west, -180),
  east: Math.min(east, 180),
});

export function VenueMapView({
  camera,
  view,
  kind,
  myPosition,
  isLocating,
  hasList,
  onViewChange,
  onLocate,
  onOpen,
  onListAround,
}: VenueMapViewProps): ReactElement {
  const { t } = useTranslation(['venues', 'common']);
  const size = useMeasuredSize();
  const query = useApiQuery(
    'getVenueMap',
    { query: { ...onGlobe(view), kind } },
    { placeholderData: keepPreviousData, gcTime: 10_000 },
  );

  function openCluster({ bounds }: VenueCluster): void {
    const spread = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
    const around = boundsAround(centreOfBounds(bounds), Math.max(spread * 0.7, SAME_SITE_DEGREES));
    if (spread < SAME_SITE_DEGREES) onListAround(around);
    else camera.current?.show(around);
  }
  const markers = useVenueMarkers(query.data, {
    view,
    size,
    myPosition,
    onPin: onOpen,
    onCluster: openCluster,
  });

  function renderNotice(): ReactNode {
    if (query.isPaused) return <Notice icon="wifi-off" message={t('offline')} />;
    if (query.error) {
      const retry = { label: t('common:retry'), onPress: () => query.refetch() };
      return <Notice tone="danger" message={errorText(query.error)} action={retry} />;
    }
    const isEmpty = query.data?.pins.length === 0 && query.data.clusters.length === 0;
    const listNearest = { label: t('listNearest'), onPress: () => onListAround(view) };
    return (
      isEmpty && <Notice message={t('noneInView')} action={hasList ? undefined : listNearest} />
    );
  }

  return (
    <View style={{ flex: 1 }} onLayout={size.onLayout}>
      <MapCanvas camera={camera} view={view} onViewChange={onViewChange} markers={markers} />
      <View style={styles.notice}>{renderNotice()}</View>
      <MapControls
        onZoom={(steps) => camera.current?.zoom(steps)}
        onLocate={onLocate}
        isLocating={isLocating}
      />
    </View>
  );
}
