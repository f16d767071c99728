import { uniqueBy } from 'remeda';
import type { NewId } from '../lists';
import type { Entry, Exercise, Settings } from '../model';
import { isWorkingSet, newSet } from '../workout/sets';
import { liftableKg } from './loads';

/** A share of nothing lands on the empty bar, and drops out where there is no bar. */
const RAMP = [
  { share: 0, reps: 10 },
  { share: 0.5, reps: 5 },
  { share: 0.7, reps: 3 },
  { share: 0.85, reps: 2 },
];

/** The weights and reps that lead up to the first working set. None if it has no weight, or a light one. */
export function warmUpRamp(
  entry: Entry,
  exercise: Exercise,
  settings: Settings,
): { weightKg: number; reps: number }[] {
  const workKg = entry.sets.find(isWorkingSet)?.weightKg ?? 0;
  if (exercise.measure !== 'strength' || exercise.loading === 'assisted') return [];
  const ramp = RAMP.map(({ share, reps }) => ({
    weightKg: liftableKg(workKg * share, exercise, settings),
    reps,
  }));
  return uniqueBy(ramp, (step) => step.weightKg).filter(
    ({ weightKg }) => weightKg > 0 && weightKg < workKg - 1e-6,
  );
}

export function withWarmUps(entry: Entry, exercise: Exercise, settings: Settings, newId: NewId): Entry {
  const warmUps = warmUpRamp(entry, exercise, settings).map((step) =>
    newSet(newId, { ...step, kind: 'warmup' }),
  );
  return { ...entry, sets: [...warmUps, ...entry.sets] };
}
