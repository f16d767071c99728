import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { backupSchema, FORMAT_VERSION, type Backup, type Workout } from '@/domain/model';
import { compiledWorkoutSchema } from '@/domain/model/compiled';
import type { PickedFile } from '@/platform/fileTypes';
import { parseJson } from '@/storage/decode';
import { migrate } from '@/storage/migrations';
import { forEachInSteps, partOf, type Job } from './job';
import { checkSize, FILE_LIMITS, Refusal } from './limits';

const envelopeSchema = z.looseObject({ app: backupSchema.shape.app, format: z.int().min(1) });
/** The workouts are validated one by one, so that the screen keeps moving. */
const headSchema = backupSchema.extend({ workouts: z.array(z.unknown()) });

const LISTS = [
  'types',
  'categories',
  'exercises',
  'templates',
  'goals',
  'plans',
  'imports',
  'workouts',
] as const;

function validated<T>(schema: z.ZodType<T>, value: unknown, ...place: PropertyKey[]): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = z.core.toDotPath([...place, ...(issue?.path ?? [])]);
  throw new Refusal(`This backup is damaged at ${path}. ${issue?.message ?? ''}`.trim());
}

function checkIds(backup: Backup): void {
  for (const list of LISTS) {
    if (new Set(backup[list].map(({ id }) => id)).size < backup[list].length) {
      throw new Refusal(`This backup is damaged: two of its ${list} have the same id.`);
    }
  }
}

/** The whole of a backup, valid and in the current format, or a `Refusal`. */
export async function readBackup(file: PickedFile, job: Job): Promise<Backup> {
  checkSize('This file', file.size, FILE_LIMITS.backupBytes);
  const text = legacyHookDecode(await file.read());
  if (text.trim() === '') throw new Refusal('This file is empty.');
  await job.step(0.1);
  const json = parseJson(text);
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    throw new Refusal(
      json === undefined && text.includes('"hybrid-planner"')
        ? 'This backup is cut short or damaged: it is not whole JSON.'
        : 'This is not a Hybrid Planner backup. For another app’s export or a CSV, use “Import workouts”.',
    );
  }
  if (envelope.format > FORMAT_VERSION) {
    throw new Refusal('This backup is from a newer version of the app. Update the app, then restore it.');
  }
  const head = validated(headSchema, { ...migrate(envelope, envelope.format), format: FORMAT_VERSION });
  const workouts: Workout[] = [];
  await forEachInSteps(head.workouts, partOf(job, 0.2, 1), (workout, index) =>
    workouts.push(validated(compiledWorkoutSchema(), workout, 'workouts', index)),
  );
  const backup = { ...head, workouts };
  checkIds(backup);
  return backup;
}
