import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import icon from '../../assets/icon.svg';

/** The app's icon. It always stands beside the name, so screen readers skip it. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Image
      source={icon}
      accessibilityLabel=""
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.225 }}
    />
  );
}
