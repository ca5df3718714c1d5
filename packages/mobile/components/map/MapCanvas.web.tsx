import { lazy, Suspense, type ReactElement } from 'react';
import type { MapCanvasProps } from './mapCanvasProps';

// Keeps Leaflet and the prefecture outline out of the main bundle.
const LeafletMap = lazy(() => import('./LeafletMap'));

export function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
