import { isWithinBounds, JAPAN_BOUNDS, venueDetailsSchema } from '@hanekumi/shared';
import { z } from 'zod';
import { readPosition } from '../../modules/venues/readPosition';
import {
  addVenues,
  countNewVenues,
  deleteVenue,
  updateVenue,
} from '../../modules/venues/venueEditing.service';
import { getVenue, searchVenues } from '../../modules/venues/venues.service';
import { readForm } from '../readForm';
import { redirect } from '../replies';
import type { ConsoleSection } from '../section';
import { commonTexts } from '../texts';
import { Options } from '../ui';
import { venueOption } from './VenueField';
import { VenueFormPage } from './VenueFormPage';
import { venueImportRoutes } from './venueImportRoutes';
import { VenueListPage } from './VenueListPage';
import { venueTexts } from './venueTexts';

const positionSchema = z.string().transform((typed, context) => {
  const position = readPosition(typed);
  if (position && isWithinBounds(position, JAPAN_BOUNDS)) return position;
  const params = { en: venueTexts.en.badPosition, ja: venueTexts.ja.badPosition };
  context.addIssue({ code: 'custom', params });
  return z.NEVER;
});

const venueFormSchema = venueDetailsSchema
  .extend({ position: positionSchema })
  .transform(({ position, ...details }) => ({ ...details, ...position }));

export const venuesSection: ConsoleSection = {
  menu: {
    href: '/admin/venues',
    position: 4,
    label: { en: venueTexts.en.title, ja: venueTexts.ja.title },
  },
  routes: {
    ...venueImportRoutes,

    'GET /admin/venues': async ({ context: { db }, query: { q = '' }, page }) => (
      <VenueListPage {...await searchVenues(db, q, page)} page={page} search={q} />
    ),

    'GET /admin/venues/options': async ({ context: { db }, query: { q = '' } }) => (
      <Options options={(await searchVenues(db, q)).items.map(venueOption)} />
    ),

    'GET /admin/venues/new': () => <VenueFormPage />,

    'POST /admin/venues/new': async ({ context: { db }, body, language }) => {
      const { data, form } = readForm(venueFormSchema, { body, language });
      if (form) return <VenueFormPage form={form} />;
      if ((await countNewVenues(db, [data])) === 0) {
        const errors = { name: venueTexts[language].duplicate };
        return <VenueFormPage form={{ values: body, errors }} />;
      }
      const [venueId] = await addVenues(db, [data]);
      return redirect(`/admin/venues/${venueId}`, commonTexts[language].saved);
    },

    'GET /admin/venues/:venueId': async ({ context: { db }, id }) => (
      <VenueFormPage venue={await getVenue(db, id('venueId'))} />
    ),

    'POST /admin/venues/:venueId': async ({ context: { db }, id, body, language }) => {
      const venueId = id('venueId');
      const { data, form } = readForm(venueFormSchema, { body, language });
      if (form) return <VenueFormPage venue={await getVenue(db, venueId)} form={form} />;
      await updateVenue(db, venueId, data);
      return redirect(`/admin/venues/${venueId}`, commonTexts[language].saved);
    },

    'POST /admin/venues/:venueId/delete': async ({ context: { db }, id, language }) => {
      await deleteVenue(db, id('venueId'));
      return redirect('/admin/venues', commonTexts[language].deleted);
    },
  },
};
