import type { VenueKind } from '@hanekumi/shared';
import type { Tone } from '../../constants/palettes';
import type { IconName } from '../ui';

export const venueKindLooks: Record<VenueKind, { icon: IconName; tone: Tone }> = {
  practice: { icon: 'badminton', tone: 'brand' },
  tournament: { icon: 'trophy', tone: 'caution' },
  shop: { icon: 'shopping', tone: 'note' },
};
