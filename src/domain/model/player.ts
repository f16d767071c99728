import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** The timed-work player. It runs from stored times, so it is right after a lock or a kill. */
export const playerSchema = z.object({
  workoutId: idSchema,
  startedAt: instantSchema,
  pausedAt: instantSchema.nullable(),
});
export type PlayerState = z.infer<typeof playerSchema>;
