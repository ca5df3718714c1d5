import type { Position } from '@hanekumi/shared';
import { Platform } from 'react-native';

/** A link that the device's own maps app answers with a route. */
export function directionsUrl({ lat, lng }: Position): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
