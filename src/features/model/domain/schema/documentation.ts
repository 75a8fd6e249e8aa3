import { z } from 'zod';
import { categorySchema } from './category';
import { idSchema } from './values';
import { filterRuleSchema } from './views';

export const scheduleSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: categorySchema.extract(['room', 'door', 'window', 'wall']),
  columns: z.array(z.string()),
  sort: z.object({ param: z.string(), isDescending: z.boolean() }).nullable(),
  /** A row is listed if it satisfies every rule. */
  filter: z.array(filterRuleSchema),
  hasTotals: z.boolean(),
  /** The default is the latest phase. */
  phaseId: idSchema.optional(),
  /** A set that is not listed shows its primary option. */
  designOptionIds: z.array(idSchema).optional(),
});
export type Schedule = z.infer<typeof scheduleSchema>;
