import type { Bounds, Position } from '@hanekumi/shared';
import type { ReactElement, Ref } from 'react';
import { TOUCH_TARGET } from '../../constants/tokens';

/** A marker's position is at its horizontal centre, this far from its top. */
export const MARKER_ANCHOR = TOUCH_TARGET / 2;

export interface MapMarker extends Position {
  /** Changes with the look, because both maps draw a marker only once. */
  key: string;
  label: string;
  width: number;
  height: number;
  content: ReactElement;
  onPress?: () => void;
}

export interface MapCamera {
  show(bounds: Bounds): void;
  /** Each step in doubles the scale. */
  zoom(steps: number): void;
}

export interface MapCanvasProps {
  camera: Ref<MapCamera>;
  /** Where the map opens. After that it only reports where it is. */
  view: Bounds;
  onViewChange: (view: Bounds) => void;
  markers: MapMarker[];
}
