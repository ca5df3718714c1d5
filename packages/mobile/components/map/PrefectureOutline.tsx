import type { ReactElement } from 'react';
import { GeoJSON, type GeoJSONProps } from 'react-leaflet';
import outline from '../../assets/prefectures.geo.json';
import { palettes, type Palette } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';

const landStyle = ({ card, outline }: Palette): GeoJSONProps['pathOptions'] => ({
  fillColor: card,
  fillOpacity: 1,
  color: outline,
  weight: 0.75,
});

// Leaflet redraws the land whenever it is given a new style object.
const landStyles = { light: landStyle(palettes.light), dark: landStyle(palettes.dark) };

/** The browser's map without a tile server: Natural Earth's prefectures, in the public domain. */
export default function PrefectureOutline(): ReactElement {
  const { scheme } = useTheme();
  return (
    <GeoJSON
      data={outline as GeoJSONProps['data']}
      interactive={false}
      pathOptions={landStyles[scheme]}
    />
  );
}
