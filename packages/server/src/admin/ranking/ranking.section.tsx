import { DEFAULT_POINTS_TABLE, finalsDetailsSchema, idSchema } from '@hanekumi/shared';
import { z } from 'zod';
import {
  deleteFinals,
  getSeniorOverview,
  saveFinals,
  savePointsTable,
} from '../../modules/ranking/ranking.service';
import { venueChoices } from '../../modules/venues/venues.service';
import { readForm, typedNumber } from '../readForm';
import { redirect } from '../replies';
import type { ConsoleSection } from '../section';
import { commonTexts } from '../texts';
import { FINALS_PATH, FinalsPage, POINTS_PATH, PointsPage } from './RankingPages';
import { rankingTexts } from './rankingTexts';

const { en, ja } = rankingTexts;

const finalsFormSchema = finalsDetailsSchema.extend({ venueId: idSchema.nullable().default(null) });

const pointsSchema = typedNumber(z.int().min(0).max(100_000));

const pointsFormSchema = z
  .object(Object.fromEntries(DEFAULT_POINTS_TABLE.map(({ top }) => [`top${top}`, pointsSchema])))
  .transform((typed) =>
    DEFAULT_POINTS_TABLE.map(({ top }) => ({ top, points: typed[`top${top}`] ?? 0 })),
  )
  .superRefine((table, context) => {
    const risen = table.find(({ points }, tier) => points > (table[tier - 1]?.points ?? Infinity));
    const params = { en: en.morePointsThanBetter, ja: ja.morePointsThanBetter };
    if (risen) context.addIssue({ code: 'custom', path: [`top${risen.top}`], params });
  });

export const rankingSection: ConsoleSection = {
  menu: { href: FINALS_PATH, position: 3, label: { en: en.menuLabel, ja: ja.menuLabel } },
  routes: {
    'GET /admin/ranking': async ({ context: { db } }) => {
      const { finals } = await getSeniorOverview(db);
      const venueId = finals?.venue?.id;
      return (
        <FinalsPage
          form={{ values: { ...finals, venueId } }}
          venues={await venueChoices(db, venueId)}
          isSaved={finals !== null}
        />
      );
    },

    'POST /admin/ranking': async ({ context: { db }, body, language }) => {
      const { data, form } = readForm(finalsFormSchema, { body, language });
      if (form) return <FinalsPage form={form} venues={await venueChoices(db, body.venueId)} />;
      await saveFinals(db, data);
      return redirect(FINALS_PATH, commonTexts[language].saved);
    },

    'POST /admin/ranking/delete': async ({ context: { db }, language }) => {
      await deleteFinals(db);
      return redirect(FINALS_PATH, commonTexts[language].deleted);
    },

    'GET /admin/ranking/points': async ({ context: { db } }) => {
      const { points: table } = await getSeniorOverview(db);
      const values = Object.fromEntries(table.map(({ top, points }) => [`top${top}`, points]));
      return <PointsPage form={{ values }} />;
    },

    'POST /admin/ranking/points': async ({ context: { db }, body, language }) => {
      const { data, form } = readForm(pointsFormSchema, { body, language });
      if (form) return <PointsPage form={form} />;
      await savePointsTable(db, data);
      return redirect(POINTS_PATH, commonTexts[language].saved);
    },
  },
};
