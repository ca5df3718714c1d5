import { gridLayer } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import { GeoJSON, useMap, type GeoJSONProps } from 'react-leaflet';
import outline from '../../assets/prefectures.geo.json';
import { palettes, type Palette } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';

/** Leaflet's vector canvas has a z-index of 100. */
const GRID_Z_INDEX = 101;

const createLandStyle = ({ mapLand, outline }: Palette): GeoJSONProps['pathOptions'] => ({
  fillColor: mapLand,
  fillOpacity: 1,
  color: outline,
  weight: 0.75,
});

// Leaflet redraws the land whenever it is given a new style object.
const landStyles = { light: createLandStyle(palettes.light), dark: createLandStyle(palettes.dark) };

/** Grid lines make panning and zooming visible where the viewport has no border or coast. */
function useGridLines(color: string): void {
  const map = useMap();
  useEffect(() => {
    const grid = gridLayer({ pane: 'overlayPane', zIndex: GRID_Z_INDEX, opacity: 0.14 });
    grid.on('tileloadstart', ({ tile }) => {
      const line = `${color} 1px, transparent 1px`;
      tile.style.backgroundImage = `linear-gradient(${line}), linear-gradient(90deg, ${line})`;
      tile.style.backgroundSize = '25% 25%';
    });
    grid.addTo(map);
    return () => void grid.remove();
  }, [map, color]);
}

/** The browser's map without a tile server: Natural Earth's prefectures, in the public domain. */
export function PrefectureOutline(): ReactElement {
  const { scheme, colors } = useTheme();
  useGridLines(colors.outline);
  return (
    <GeoJSON
      data={outline as GeoJSONProps['data']}
      interactive={false}
      pathOptions={landStyles[scheme]}
    />
  );
}
