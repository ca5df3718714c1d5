import { addVenues } from '@hanekumi/server/src/modules/venues/venueEditing.service';
import type { SampleLoader } from '../sampleClub';
import { sampleVenues } from '../venues';

export const venuesSample: SampleLoader = async ({ dependencies: { db } }) => {
  await addVenues(db, sampleVenues);
};
