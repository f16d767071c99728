import type { Entry, Exercise, Settings } from '../model';
import { LIMITS } from '../model';
import { barbellFor, nearestLoadable, platesPerSide } from '../plates';
import type { ExerciseSummary } from '../summary/exerciseSummaries';
import { fieldValue, fromStored, roundTo, toStored, unitsFor } from '../units';

/** The usual jump between dumbbells, or on a machine's stack. */
const STEPS = { kg: 2.5, lb: 5 };

/** The nearest weight that can really be lifted: on the user's own plates, or in the usual steps. */
export function liftableKg(weightKg: number, exercise: Exercise, settings: Settings): number {
  const unit = unitsFor(exercise, settings.unitSystem).weight;
  const weight = fromStored(weightKg, unit);
  const liftable =
    exercise.equipment === 'barbell'
      ? nearestLoadable(weight, barbellFor(settings, unit))
      : roundTo(weight, STEPS[unit]);
  return Math.min(toStored(liftable, unit), LIMITS.weightKg);
}

/** Gives a weight to each undone set that is planned as a share of the estimated 1RM, where there is one. */
export function withLoadsResolved(
  entry: Entry,
  exercise: Exercise,
  summary: ExerciseSummary | undefined,
  settings: Settings,
): Entry {
  const oneRepMaxKg = summary?.bests.oneRepMaxKg?.value;
  if (!oneRepMaxKg || !entry.sets.some((set) => set.shareOfMax)) return entry;
  const sets = entry.sets.map((set) =>
    set.shareOfMax && !set.done
      ? { ...set, weightKg: liftableKg(oneRepMaxKg * set.shareOfMax, exercise, settings) }
      : set,
  );
  return { ...entry, sets };
}

/** "Per side 25 + 15 + 1.25" for a barbell lift, and null for anything else. */
export function describePlates(
  weightKg: number | null,
  exercise: Exercise,
  settings: Settings,
): string | null {
  if (!weightKg || exercise.equipment !== 'barbell') return null;
  const unit = unitsFor(exercise, settings.unitSystem).weight;
  const barbell = barbellFor(settings, unit);
  const weight = fieldValue(weightKg, unit);
  const plates = platesPerSide(weight, barbell);
  if (!plates) return `Nearest on your plates: ${nearestLoadable(weight, barbell)} ${unit}`;
  return plates.length > 0 ? `Per side ${plates.join(' + ')}` : 'Empty bar';
}
