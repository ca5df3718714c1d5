import { centreOfBounds, type Bounds } from '@hanekumi/shared';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { MARKER_ANCHOR, type MapCanvasProps } from './mapCanvasProps';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

/** Wider than Japan. Apple's map rejects a region that passes a pole. */
const WIDEST_DEGREES = 60;

function toRegion(bounds: Bounds, scale = 1): Region {
  const { lat, lng } = centreOfBounds(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min((bounds.north - bounds.south) * scale, WIDEST_DEGREES),
    longitudeDelta: Math.min((bounds.east - bounds.west) * scale, WIDEST_DEGREES),
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - Math.abs(longitudeDelta) / 2,
    east: longitude + Math.abs(longitudeDelta) / 2,
  };
}

export function MapCanvas({ camera, view, onViewChange, markers }: MapCanvasProps): ReactElement {
  const { scheme } = useTheme();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(view));
  const duration = useReducedMotion() ? 0 : motionMs.slow;
  const orderedMarkers = useAppendOnlyOrder(markers);

  useImperativeHandle(camera, () => ({
    show: (bounds) => map.current?.animateToRegion(toRegion(bounds), duration),
    zoom: (steps) => map.current?.animateToRegion(toRegion(view, 2 ** -steps), duration),
  }));

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onRegionChangeComplete={(region) => onViewChange(toBounds(region))}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {orderedMarkers.map(({ key, lat, lng, label, height, content, onPress }) => (
        <Marker
          key={`${key} ${scheme}`}
          coordinate={{ latitude: lat, longitude: lng }}
          // Google's map takes the anchor, and Apple's the offset.
          anchor={{ x: 0.5, y: MARKER_ANCHOR / height }}
          centerOffset={{ x: 0, y: height / 2 - MARKER_ANCHOR }}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
