import type { Bounds, Position, VenueCluster, VenueMap, VenuePin } from '@hanekumi/shared';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from './mapCanvasProps';
import { clusterMarker, myPositionMarker, pinMarker } from './markers';
import { selectLabelledPins } from './selectLabelledPins';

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
  const labelledPins = selectLabelledPins({ pins, clusters }, view, size);

  return [
    ...(myPosition ? [{ ...myPositionMarker(myPosition), label: t('myPosition') }] : []),
    ...clusters.map((cluster) => ({
      ...clusterMarker(cluster),
      label: t('cluster', { total: cluster.count }),
      onPress: () => onCluster(cluster),
    })),
    ...pins.map((pin) => ({
      ...pinMarker(pin, labelledPins.has(pin)),
      label: pin.name,
      onPress: () => onPin(pin),
    })),
  ];
}
