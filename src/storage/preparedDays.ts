import type { Days, IsoDate } from '@/domain/model';
import { compiledWorkoutSchema } from '@/domain/model/compiled';
import { lineOf, type WorkoutLine } from '@/domain/summary/lines';

/** Awaited between the steps of long work, with the share that is done. It throws to stop the work. */
export type Pause = (done: number) => Promise<void>;

/** Valid days, each with its summary and its stored text. */
export type PreparedDays = ReadonlyMap<IsoDate, { lines: WorkoutLine[]; text: string }>;

/** Does the costly part of storing many days ahead, a day at a time, and changes nothing. */
export async function prepareDays(days: Days, pause: Pause): Promise<PreparedDays> {
  const prepared = new Map<IsoDate, { lines: WorkoutLine[]; text: string }>();
  const all = Object.entries(days);
  for (const [date, workouts] of all) {
    await pause(prepared.size / all.length);
    for (const workout of workouts) compiledWorkoutSchema().parse(workout);
    prepared.set(date, { lines: workouts.map(lineOf), text: JSON.stringify(workouts) });
  }
  await pause(1);
  return prepared;
}
