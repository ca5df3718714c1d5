import type { Bounds, Position, VenueCluster, VenueMap, VenuePin } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from './mapCanvasProps';
import { clusterMarker, myPositionMarker, NAMED, pinMarker } from './markers';

interface Scene {
  view: Bounds;
  size: { width: number; height: number };
  myPosition?: Position;
  onPin: (pin: VenuePin) => void;
  onCluster: (cluster: VenueCluster) => void;
}

export function useVenueMarkers(
  { pins, clusters }: VenueMap = { pins: [], clusters: [] },
  { view, size, myPosition, onPin, onCluster }: Scene,
): MapMarker[] {
  const { t } = useTranslation('venues');

  const nameLat = (NAMED.height / size.height) * (view.north - view.south);
  const nameLng = (NAMED.width / size.width) * (view.east - view.west);
  const everything = [...pins, ...clusters];
  const hasRoomForName = (pin: Position): boolean =>
    everything.every(
      (other) =>
        other === pin ||
        Math.abs(other.lat - pin.lat) > nameLat ||
        Math.abs(other.lng - pin.lng) > nameLng,
    );

  return [
    ...(myPosition ? [{ ...myPositionMarker(myPosition), label: t('myPosition') }] : []),
    ...clusters.map((cluster) => ({
      ...clusterMarker(cluster),
      label: t('cluster', { total: cluster.count }),
      onPress: () => onCluster(cluster),
    })),
    ...pins.map((pin) => ({
      ...pinMarker(pin, hasRoomForName(pin)),
      label: pin.name,
      onPress: () => onPin(pin),
    })),
  ];
}
