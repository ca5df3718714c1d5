import { addVenues } from '@hanekumi/server/src/modules/venues/venueEditing.service';

export function venueInput(details = {}) {
  const blank = { address: '', phone: '', url: null, note: '' };
  return { kind: 'practice', name: 'Central Gym', lat: 35.68, lng: 139.76, ...blank, ...details };
}

export async function addVenue(server, details = {}) {
  const venue = venueInput(details);
  const [id] = await addVenues(server.db, [venue]);
  return { id, ...venue };
}
