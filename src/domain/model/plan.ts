import { z } from 'zod';
import { dateSchema, distanceSchema, idSchema, nameSchema } from './fields';

/** A plan or a repeated week on the calendar. Its workouts are ordinary ones that carry its id. */
export const laidPlanSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startDate: dateSchema,
  /** The longest recent run that the plan was built on. Hints count it, whether or not it was logged. */
  longestRunM: distanceSchema.optional(),
  /** The race that the app pinned, for a plan that was laid up to its date. */
  raceId: idSchema.optional(),
});
export type LaidPlan = z.infer<typeof laidPlanSchema>;

/** The date is that of the hint's workout, so that old dismissals can be forgotten. */
export const dismissedHintSchema = z.object({ id: z.string(), date: dateSchema });
