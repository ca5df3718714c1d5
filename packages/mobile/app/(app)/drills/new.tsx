import type { ReactElement } from 'react';
import { DrillEditor } from '../../../components/drills/DrillEditor';

export default function NewDrillScreen(): ReactElement {
  return <DrillEditor />;
}
