import { isWithinTop, placementLabel, type Placement } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Tag } from '../ui';

export function PlacementTag({ placement }: { placement: Placement }): ReactElement {
  const label = placementLabel(placement, useFormat().language);
  if (isWithinTop(placement, 1)) return <Tag label={label} tone="caution" icon="trophy" />;
  return <Tag label={label} tone={isWithinTop(placement, 4) ? 'brand' : 'neutral'} />;
}
