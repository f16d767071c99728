import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { workoutSchema } from './workout';

/** How a workout went, beside its sets. */
export const OUTCOME_FIELDS = [
  'startedAt',
  'finishedAt',
  'durationSec',
  'effort',
  'avgHeartRate',
  'climbM',
] as const;

/** The fields that an import may write in a workout that was there before it. */
export const writtenFieldSchema = z.enum([
  'name',
  'typeId',
  'typeChosen',
  'notes',
  'entries',
  ...OUTCOME_FIELDS,
]);
export type WrittenField = z.infer<typeof writtenFieldSchema>;

/** What an import left in one workout. A fingerprint that no longer fits shows that the user has edited that part. */
const importTraceSchema = z.object({
  id: idSchema,
  /** The workouts, of the files or of the log, that became part of this one. */
  joinedIds: z.array(idSchema).optional(),
  /** The kind of file that all of its done sets are from, and their fingerprint. */
  setsFrom: z.enum(['gymLog', 'watch']).optional(),
  sets: z.string().optional(),
  /** The fingerprint of its name, type and figures, where they are all from files. */
  summary: z.string().optional(),
  /** The fingerprint of each field that the import wrote, in a workout that was there before. */
  filled: z.partialRecord(writtenFieldSchema, z.string()).optional(),
});
export type ImportTrace = z.infer<typeof importTraceSchema>;

/** What an import changed, so that it can be removed whole. Its workouts carry its id. */
export const importRecordSchema = z.object({
  id: idSchema,
  importedAt: instantSchema,
  /** The file's name, or the apps that several files came from. */
  title: z.string(),
  workoutCount: z.int().min(0),
  createdExerciseIds: z.array(idSchema),
  /** The workouts that the import completed, added to or joined to another, as they were before. */
  replaced: z.array(workoutSchema),
  traces: z.array(importTraceSchema),
  /** The exercises that the user chose for names in the files, for later imports to follow. */
  corrections: z.array(z.object({ key: z.string(), exerciseId: idSchema })),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const lastBackupSchema = z.object({ at: instantSchema });
export type LastBackup = z.infer<typeof lastBackupSchema>;
