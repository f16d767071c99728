import type { NewId } from '../lists';
import type { Amounts, Exercise, Instant, IsoDate, Workout } from '../model';
import { newEntry } from '../workout/entries';
import { fieldsOf, newSet } from '../workout/sets';
import { newWorkout } from '../workout/workouts';

/** A workout of one exercise and one ticked set, that nobody planned. It keeps only what the exercise measures. */
export function unplannedWorkout(
  { exercise, date, amounts }: { exercise: Exercise; date: IsoDate; amounts: Amounts },
  now: Instant,
  newId: NewId,
): Workout {
  const measured = Object.fromEntries(fieldsOf(exercise).map((field) => [field, amounts[field]]));
  const entry = { ...newEntry(exercise.id, newId), sets: [newSet(newId, { ...measured, done: true })] };
  return newWorkout({
    id: newId(),
    date,
    name: exercise.name,
    typeId: exercise.typeId,
    status: 'completed',
    finishedAt: now,
    entries: [entry],
  });
}

/** The message for a form that would log nothing; null when it is fine. */
export function problemWithAmounts(exercise: Exercise, amounts: Amounts): string | null {
  if (fieldsOf(exercise).some((field) => field !== 'weightKg' && amounts[field])) return null;
  return {
    strength: 'Enter the reps.',
    endurance: 'Enter a distance or a duration.',
    time: 'Enter a duration.',
  }[exercise.measure];
}

export function problemWithDate(date: IsoDate, today: IsoDate): string | null {
  return date > today ? 'Choose today or an earlier day.' : null;
}

/** Whether climb is worth asking for: not in a pool, on a track or under a bar. */
export function canClimb({ measure, distanceScale }: Exercise): boolean {
  return measure === 'endurance' && !distanceScale;
}
