import type { ReactElement } from 'react';
import { VenueBrowser } from '../../components/map/VenueBrowser';
import { finishVenuePicker } from '../../services/venues/venuePicker';

export default function PickVenueScreen(): ReactElement {
  return <VenueBrowser onPick={finishVenuePicker} />;
}
