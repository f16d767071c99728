import { z } from 'zod';
import { durationSchema, idSchema, instantSchema } from './fields';

/** The timed-work player. It runs from stored times, so it is right after a lock or a kill. */
export const playerSchema = z.object({
  workoutId: idSchema,
  /** The set being played or, before the work, the one to come. */
  setId: idSchema,
  /** The sets that it started after, played or skipped. Their places cannot say, as exercises may be moved. */
  passedIds: z.array(idSchema),
  phase: z.enum(['ready', 'rest', 'work']),
  /** When this phase began, moved later by the length of each pause. */
  startedAt: instantSchema,
  /** How long this phase lasts. Null is a stopwatch, which runs until a tap. */
  seconds: durationSchema.nullable(),
  pausedAt: instantSchema.nullable(),
  /** When it was found left running. From then on it waits to be told whether the work was done. */
  askedAt: instantSchema.optional(),
});
export type PlayerState = z.infer<typeof playerSchema>;
