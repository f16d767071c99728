import { LIMITS, type Exercise, type Settings } from '../model';
import { barbellFor, nearestLoadable } from '../plates';
import { fromStored, roundTo, toStored, unitsFor } from '../units';

const POOL_LENGTH = 25;
const RACK_STEPS = { kg: 2.5, lb: 5 };

export type GymSettings = Pick<Settings, 'unitSystem' | 'barbells'>;

/** A weight that can be put on the bar. What is not lifted on the barbell goes to a quarter of its unit. */
export function roundWeight(weightKg: number, exercise: Exercise, settings: GymSettings): number {
  const unit = unitsFor(exercise, settings.unitSystem).weight;
  const barbell = barbellFor(settings, unit);
  const weight = fromStored(weightKg, unit);
  const isOnBar = exercise.equipment === 'barbell' && weight >= barbell.bar;
  const rounded = isOnBar ? nearestLoadable(weight, barbell) : roundTo(weight, 0.25);
  return Math.min(toStored(rounded, unit), LIMITS.weightKg);
}

/** For a weight that was worked out rather than stepped up: plates on a bar, and else the steps of a rack or stack. */
export function roundToGymWeight(weightKg: number, exercise: Exercise, settings: GymSettings): number {
  const unit = unitsFor(exercise, settings.unitSystem).weight;
  const step = toStored(RACK_STEPS[unit], unit);
  const onRack = Math.max(step, Math.round(weightKg / step) * step);
  const isOnBar =
    exercise.equipment === 'barbell' && fromStored(weightKg, unit) >= barbellFor(settings, unit).bar;
  return roundWeight(isOnBar ? weightKg : onRack, exercise, settings);
}

/** In metres: a pool length, 0.1 km or mi, or a round figure for what is counted in metres or yards. */
export function distanceStep(distanceM: number, exercise: Exercise, { unitSystem }: GymSettings): number {
  const unit = unitsFor(exercise, unitSystem).distance;
  if (unit === 'km' || unit === 'mi') return toStored(0.1, unit);
  if (exercise.typeId === 'swimming') return toStored(POOL_LENGTH, unit);
  return toStored(distanceM >= 1000 ? 100 : 5, unit);
}

export function roundDistance(distanceM: number, exercise: Exercise, settings: GymSettings): number {
  const step = distanceStep(distanceM, exercise, settings);
  return Math.min(Math.max(roundTo(distanceM, step), step), LIMITS.distanceM);
}

/** To the minute from ten minutes up, and to five seconds below. */
export function roundDuration(durationSec: number): number {
  return Math.min(Math.max(roundTo(durationSec, durationSec >= 600 ? 60 : 5), 5), LIMITS.durationSec);
}
