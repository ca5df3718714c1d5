import { z } from 'zod';
import { idSchema, requiredTextSchema } from '../api/fields';
import { boardSchema } from '../court/board';
import { timerPlanSchema } from '../timer/timerPlan';

export const MOST_MENU_ITEMS = 50;

export const practiceNameSchema = requiredTextSchema(60);

export const drillFields = { name: practiceNameSchema, board: boardSchema };

const menuItemSchema = z.strictObject({
  drillId: idSchema,
  seconds: timerPlanSchema.shape.workSeconds,
});

export const practiceMenuFields = {
  name: practiceNameSchema,
  items: z.array(menuItemSchema).min(1).max(MOST_MENU_ITEMS),
  restSeconds: timerPlanSchema.shape.restSeconds,
};
