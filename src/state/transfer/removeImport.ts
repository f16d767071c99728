import { unique } from 'remeda';
import { refersToExercise } from '@/domain/library/references';
import { withoutImport } from '@/domain/transfer/removeImport';
import { workoutsIn } from '@/domain/workout/days';
import type { Job } from '@/formats/job';
import type { Core } from '../Core';
import type { Commit } from '../data/Database';
import { loadDaysInSteps } from './loadDays';

/** Removes an import's workouts, and the exercises that it made unless something else has come to use them. */
export async function removeImport({ db, workouts }: Core, id: string, job: Job): Promise<Commit> {
  await db.loadHistory();
  const lines = db.history?.flat() ?? [];
  const replaced = db.get('imports').find((each) => each.id === id)?.replaced ?? [];
  const replacedIds = new Set(replaced.map((workout) => workout.id));
  const touched = lines.filter((line) => line.importId === id || replacedIds.has(line.id));
  const dates = unique([...touched, ...replaced].map(({ date }) => date));
  await loadDaysInSteps(db, dates, job);
  const record = db.get('imports').find((each) => each.id === id);
  if (!record) return db.commit({});

  const { days, imports } = withoutImport(record, workouts.days(dates), db.get('imports'));
  const logged = [
    ...lines.flatMap((line) => (line.date in days ? [] : line.exercises)),
    ...workoutsIn(days).flatMap(({ entries }) => entries),
  ];
  const loggedIds = new Set(logged.map(({ exerciseId }) => exerciseId));
  const exercises = db.get('exercises');
  const referrers = {
    exercises,
    imports,
    templates: db.get('templates'),
    goals: db.get('goals'),
    clipboard: db.get('clipboard'),
  };
  const unused = new Set(
    record.createdExerciseIds.filter((made) => !loggedIds.has(made) && !refersToExercise(referrers, made)),
  );
  return db.commit({ days, imports, exercises: exercises.filter((each) => !unused.has(each.id)) });
}
