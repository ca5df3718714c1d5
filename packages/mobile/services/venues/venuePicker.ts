import type { VenuePin } from '@hanekumi/shared';
import { router } from 'expo-router';
import { goBack } from '../goBack';

let waitingForm: ((venue: VenuePin) => void) | undefined;

/** Opens the map over a form, which stays mounted and gets the choice. */
export function openVenuePicker(onPicked: (venue: VenuePin) => void): void {
  waitingForm = onPicked;
  router.push('/pick-venue');
}

export function finishVenuePicker(venue: VenuePin): void {
  waitingForm?.(venue);
  waitingForm = undefined;
  goBack();
}
