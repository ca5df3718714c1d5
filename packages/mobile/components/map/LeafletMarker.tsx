import { divIcon } from 'leaflet';
import { useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';
import { MARKER_ANCHOR, type MapMarker } from './mapCanvasProps';

/** The content goes through a portal, so it is the phone's own marker and names stay text. */
export function LeafletMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { lat, lng, label, width, height, content, onPress } = marker;
  const [html] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    divIcon({
      html,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width / 2, MARKER_ANCHOR],
    }),
  );
  return (
    <Marker
      position={[lat, lng]}
      icon={icon}
      interactive={Boolean(onPress)}
      keyboard={Boolean(onPress)}
      eventHandlers={{
        click: () => onPress?.(),
        keypress: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress?.(),
      }}
    >
      {createPortal(
        <div role="img" aria-label={label}>
          {content}
        </div>,
        html,
      )}
    </Marker>
  );
}
