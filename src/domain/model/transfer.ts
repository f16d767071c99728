import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** How a workout went, beside its sets. */
export const OUTCOME_FIELDS = [
  'startedAt',
  'finishedAt',
  'durationSec',
  'effort',
  'avgHeartRate',
  'climbM',
] as const;

/** The fields of a workout that an import may write. */
export const WRITTEN_FIELDS = [
  'date',
  'name',
  'typeId',
  'status',
  'notes',
  'entries',
  ...OUTCOME_FIELDS,
] as const;
export const writtenFieldSchema = z.enum(WRITTEN_FIELDS);
export type WrittenField = z.infer<typeof writtenFieldSchema>;

/** A file's record of a workout is numbered when it is first imported, and imports hold it by that number. */
export const serialSchema = z.int().min(0);

/** What it takes to remove an import. The rest is in its workouts' `origin`, as launch reads all of this. */
export const importRecordSchema = z.object({
  id: idSchema,
  importedAt: instantSchema,
  /** The file's name, or the apps that several files came from. */
  title: z.string(),
  /** The serials of its files' workouts, new or not. Those that one import first brought make one range. */
  held: z.array(z.object({ first: serialSchema, last: serialSchema })),
  /** How many workouts it added or changed. */
  changeCount: z.int().min(0),
  createdExerciseIds: z.array(idSchema),
  /** Names in the files that the user matched, or that are exercises of their own, for later imports to follow. */
  matches: z.array(z.object({ key: z.string(), exerciseId: idSchema })),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const lastBackupSchema = z.object({ at: instantSchema });
export type LastBackup = z.infer<typeof lastBackupSchema>;
