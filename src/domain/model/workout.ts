import { z } from 'zod';
import {
  climbSchema,
  dateSchema,
  distanceSchema,
  durationSchema,
  effortSchema,
  heartRateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  repsSchema,
  restSchema,
  weightSchema,
} from './fields';
import { serialSchema, writtenFieldSchema } from './transfer';

export const amountSchemas = {
  reps: repsSchema,
  weightKg: weightSchema,
  distanceM: distanceSchema,
  durationSec: durationSchema,
};

/** The four things a set can measure. Null is a blank field; 0 is 0. */
export const amountsSchema = z.object({
  reps: repsSchema.nullable(),
  weightKg: weightSchema.nullable(),
  distanceM: distanceSchema.nullable(),
  durationSec: durationSchema.nullable(),
});
export type Amounts = z.infer<typeof amountsSchema>;
export type AmountField = keyof Amounts;

export const setKindSchema = z.enum(['warmup', 'drop', 'failure']);
export type SetKind = z.infer<typeof setKindSchema>;

/** A set's own amounts are the ones on screen: the plan until the workout starts, and the log from then on. */
export const setSchema = z.object({
  id: idSchema,
  ...amountsSchema.shape,
  done: z.boolean(),
  doneAt: instantSchema.nullable(),
  /** The amounts as they stood when the workout started. Absent from a set that was never planned. */
  planned: z.object(amountSchemas).partial().optional(),
  kind: setKindSchema.optional(),
  /** How hard it felt (RPE). */
  effort: effortSchema.optional(),
  repRange: z.object({ min: repsSchema, max: repsSchema }).optional(),
  /** The planned load as a share of the estimated one-rep maximum: 0.8 is 80%. */
  shareOfMax: z.number().min(0.1, 'Enter 10 to 120%.').max(1.2, 'Enter 10 to 120%.').optional(),
  plannedPaceSecPerKm: z.number().positive('Enter more than 0.').optional(),
  plannedEffort: effortSchema.optional(),
});
export type SetRecord = z.infer<typeof setSchema>;

/** Neighbouring entries that share a group's id are done in rounds. A group of one is an EMOM or AMRAP alone. */
export const groupSchema = z.object({
  id: idSchema,
  kind: z.enum(['superset', 'circuit', 'emom', 'amrap']),
  /** The time for each set of an EMOM, or for the whole of an AMRAP. */
  seconds: durationSchema.optional(),
});
export type Group = z.infer<typeof groupSchema>;

export const entrySchema = z.object({
  id: idSchema,
  exerciseId: idSchema,
  notes: notesSchema,
  restSec: restSchema.nullable(),
  sets: z.array(setSchema),
  group: groupSchema.optional(),
  /** The rounds of its group that were done before it was swapped in. */
  roundsMissed: z.int().min(0).max(10_000).optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export const workoutStatusSchema = z.enum(['planned', 'in_progress', 'completed', 'skipped']);
export type WorkoutStatus = z.infer<typeof workoutStatusSchema>;

/** A workout's slot is its place in its day's list, as an entry's order and a set's index are theirs. */
const plainWorkoutSchema = z.object({
  id: idSchema,
  date: dateSchema,
  name: nameSchema,
  typeId: idSchema,
  categoryId: idSchema.nullable(),
  status: workoutStatusSchema,
  startedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  notes: notesSchema,
  templateId: idSchema.nullable(),
  entries: z.array(entrySchema),
  /** Until the user chooses a type, it follows the first exercise. */
  typeChosen: z.literal(true).optional(),
  effort: effortSchema.optional(),
  durationSec: durationSchema.optional(),
  avgHeartRate: heartRateSchema.optional(),
  climbM: climbSchema.optional(),
  pinned: z.literal(true).optional(),
  planId: idSchema.optional(),
});

const originStepSchema = z.discriminatedUnion('kind', [
  /** What the user had planned or logged before any import. */
  z.object({ kind: z.literal('own'), workout: plainWorkoutSchema }),
  /** A file's record of the workout. */
  z.object({
    kind: z.enum(['gymLog', 'watch']),
    serial: serialSchema,
    /** Absent from an only step, which would repeat the workout itself. */
    workout: plainWorkoutSchema.optional(),
    isUnnamed: z.literal(true).optional(),
    /** The types of those of its legs that are workouts of their own, and so do not count here. */
    sportsApart: z.array(idSchema).optional(),
  }),
  /** The fields that the user changed between two imports, and a workout that has their values. */
  z.object({ kind: z.literal('edit'), fields: z.array(writtenFieldSchema), workout: plainWorkoutSchema }),
]);
export type OriginStep = z.infer<typeof originStepSchema>;

/** How imports made a workout, so that it can be made again without one of them. */
const originSchema = z.object({
  steps: z.array(originStepSchema).min(1),
  /** Of each field as the steps left it. One that no longer fits shows an edit. */
  fingerprints: z.partialRecord(writtenFieldSchema, z.string()),
});

export const workoutSchema = plainWorkoutSchema.extend({ origin: originSchema.optional() });
export type Workout = z.infer<typeof workoutSchema>;

export const daySchema = z.array(workoutSchema);

/** Workouts by date, each day's in slot order. */
export type Days = Readonly<Record<string, readonly Workout[]>>;

/** Enough to load a workout and find it. */
export const workoutRefSchema = workoutSchema.pick({ id: true, date: true });
export type WorkoutRef = z.infer<typeof workoutRefSchema>;

export const clipboardSchema = z.object({
  sourceWeekStart: dateSchema,
  workouts: z.array(plainWorkoutSchema),
});
export type WeekClipboard = z.infer<typeof clipboardSchema>;
