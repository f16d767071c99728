import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** Stored, so that the countdown is right after a lock or a kill. */
export const restTimerSchema = z.object({
  workoutId: idSchema,
  entryId: idSchema,
  /** The set whose tick began this rest. */
  setId: idSchema,
  startedAt: instantSchema,
  endsAt: instantSchema,
  /** Chosen by the app, so that a quick Skip can cancel a notification that is still being scheduled. */
  notificationId: z.string(),
});
export type RestTimer = z.infer<typeof restTimerSchema>;
