import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { workoutSchema } from './workout';

/** What an import changed, so that it can be removed whole. Its workouts carry its id. */
export const importRecordSchema = z.object({
  id: idSchema,
  importedAt: instantSchema,
  /** The file's name, or the apps that several files came from. */
  title: z.string(),
  workoutCount: z.int().min(0),
  createdExerciseIds: z.array(idSchema),
  /** The workouts that the import completed or added to, as they were before. */
  replaced: z.array(workoutSchema),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

export const lastBackupSchema = z.object({ at: instantSchema });
export type LastBackup = z.infer<typeof lastBackupSchema>;
