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

function workKgOf({ sets }: Entry): number {
  return sets.find(isWorkingSet)?.weightKg ?? 0;
}

/** The weights and reps that lead up to the first working set. None if it has no weight, or a light one. */
export function warmUpRamp(
  entry: Entry,
  exercise: Exercise,
  settings: Settings,
): { weightKg: number; reps: number }[] {
  const workKg = workKgOf(entry);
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

/** Puts warm-ups on the ramp to the first working set: the blank ones, and those that were on the ramp `before`. */
export function withWarmUpsLoaded(
  entry: Entry,
  exercise: Exercise,
  settings: Settings,
  before: Entry = entry,
): Entry {
  if (exercise.measure !== 'strength' || exercise.loading) return entry;
  const warmUps = entry.sets.filter((set) => !isWorkingSet(set));
  // Only a full ramp has a set to spare for the empty bar.
  const ramp = warmUps.length < RAMP.length ? RAMP.slice(1) : RAMP;
  const weightAt = (share: number, workKg: number): number | null =>
    Math.min(liftableKg(workKg * share, exercise, settings), workKg) || null;
  const sets = entry.sets.map((set) => {
    if (isWorkingSet(set) || set.done) return set;
    const step =
      set.weightKg === null
        ? ramp[warmUps.indexOf(set)]
        : RAMP.find(({ share }) => weightAt(share, workKgOf(before)) === set.weightKg);
    return step ? { ...set, weightKg: weightAt(step.share, workKgOf(entry)) } : set;
  });
  return { ...entry, sets };
}
