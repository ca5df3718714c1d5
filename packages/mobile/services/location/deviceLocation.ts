import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface DeviceLocation {
  /** Asks for permission if need be. Rejects when the device cannot find itself. */
  currentPosition(): Promise<{ lat: number; lng: number } | 'denied'>;
}

// Indoors a fix may never come, and expo-location has no time limit of its own.
const FIX_TIMEOUT_MS = 10_000;

export const deviceLocation: DeviceLocation = {
  async currentPosition() {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<never>((_, reject) =>
        setTimeout(() => reject(new Error('No position in time')), FIX_TIMEOUT_MS),
      ),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
