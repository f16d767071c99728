import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from './fields';

/** A plan that was laid on the calendar. Its workouts are ordinary ones that carry its id. */
export const laidPlanSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
});
export type LaidPlan = z.infer<typeof laidPlanSchema>;

export const dismissedHintSchema = z.object({ id: z.string(), date: dateSchema });
export type DismissedHint = z.infer<typeof dismissedHintSchema>;
