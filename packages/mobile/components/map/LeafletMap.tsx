import 'leaflet/dist/leaflet.css';
import type { Bounds } from '@hanekumi/shared';
import type { LatLngBoundsLiteral } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { MapContainer, ScaleControl, TileLayer, useMap } from 'react-leaflet';
import { StyleSheet } from 'react-native';
import { clamp, useReducedMotion } from 'react-native-reanimated';
import { motionMs, space } from '../../constants/tokens';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Stack, Text } from '../ui';
import { LeafletMarker } from './LeafletMarker';
import type { MapCanvasProps } from './mapCanvasProps';
import { PrefectureOutline } from './PrefectureOutline';

const toCorners = ({ south, north, west, east }: Bounds): LatLngBoundsLiteral => [
  [south, west],
  [north, east],
];

const AROUND_JAPAN = toCorners({ south: 0, north: 62, west: 90, east: 180 });

function Camera({
  camera,
  onViewChange,
}: Pick<MapCanvasProps, 'camera' | 'onViewChange'>): ReactNode {
  const map = useMap();
  const motion = { animate: !useReducedMotion(), duration: motionMs.normal / 1000 };
  useImperativeHandle(camera, () => ({
    show: (bounds) => map.flyToBounds(toCorners(bounds), motion),
    zoom(steps) {
      const zoom = clamp(map.getZoom() + steps, map.getMinZoom(), map.getMaxZoom());
      map.flyTo(map.getCenter(), zoom, motion);
    },
  }));

  const reportView = useEffectEvent(() => {
    const view = map.getBounds();
    onViewChange({
      south: view.getSouth(),
      north: view.getNorth(),
      west: view.getWest(),
      east: view.getEast(),
    });
  });
  useEffect(() => {
    const report = (): void => reportView();
    map.on('moveend', report);
    report();
    return () => void map.off('moveend', report);
  }, [map]);
  return null;
}

const styles = StyleSheet.create({
  credit: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: space.sm },
});

export default function LeafletMap({ view, markers, ...camera }: MapCanvasProps): ReactElement {
  const { t } = useTranslation('venues');
  const { data: config, isLoading } = useApiQuery('getConfig');
  const tiles = config?.mapTiles;
  return (
    <Stack background="mapWater" style={StyleSheet.absoluteFill}>
      <MapContainer
        bounds={toCorners(view)}
        maxBounds={AROUND_JAPAN}
        minZoom={4}
        maxZoom={18}
        zoomSnap={0.5}
        // Leaflet 1.9 throws if the map is removed during this animation. It does cancel `flyTo`.
        zoomAnimation={false}
        zoomControl={false}
        attributionControl={false}
        preferCanvas
        style={{ flex: 1, zIndex: 0, background: 'none' }}
      >
        <Camera {...camera} />
        <ScaleControl imperial={false} />
        {tiles && <TileLayer url={tiles.url} />}
        {!tiles && !isLoading && <PrefectureOutline />}
        {markers.map((marker) => (
          <LeafletMarker key={marker.key} marker={marker} />
        ))}
      </MapContainer>
      <Stack background="card" style={styles.credit}>
        <Text variant="caption" tone="secondary">
          {tiles ? tiles.attribution : t('outlineCredit')}
        </Text>
      </Stack>
    </Stack>
  );
}
