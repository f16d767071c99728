import { unique } from 'remeda';
import { withoutImport } from '@/domain/transfer/removeImport';
import { workoutsIn } from '@/domain/workout/days';
import type { Core } from '../Core';
import type { Commit } from '../data/Database';

/** Removes an import's workouts, and the exercises that it made unless something else has come to use them. */
export async function removeImport({ db, workouts }: Core, id: string): Promise<Commit> {
  await db.loadHistory();
  const lines = db.history?.flat() ?? [];
  const dates = unique(lines.filter((line) => line.importId === id).map((line) => line.date));
  await db.loadDays(dates);
  const record = db.get('imports').find((each) => each.id === id);
  if (!record) return db.commit({});

  const { days, imports } = withoutImport(record, workouts.days(dates), db.get('imports'));
  const holders = [
    ...workoutsIn(days),
    ...db.get('templates'),
    ...(db.get('clipboard')?.workouts ?? []),
    ...imports.flatMap((other) => other.replaced),
  ];
  const uses = [
    ...lines.flatMap((line) => (line.date in days ? [] : line.exercises)),
    ...holders.flatMap((holder) => holder.entries),
    ...db.get('goals'),
  ];
  const unused = new Set<string | null>(record.createdExerciseIds);
  for (const { exerciseId } of uses) unused.delete(exerciseId);
  return db.commit({ days, imports, exercises: db.get('exercises').filter((each) => !unused.has(each.id)) });
}
