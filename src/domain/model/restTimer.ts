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
  /** Set once the system holds a notification for `endsAt`. */
  notificationId: z.string().nullable(),
});
export type RestTimer = z.infer<typeof restTimerSchema>;
