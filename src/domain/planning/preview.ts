import type { Entry, Exercise, UnitSystem } from '../model';
import { formatDuration } from '../duration';
import { minutesOf, type LoadContext } from '../progress/load';
import { lineOf } from '../summary/lines';
import { formatNumber, labelValue, unitsFor } from '../units';
import { isWorkingSet } from '../workout/sets';
import type { Growth } from './progression';
import type { PlannedWeek, Progression } from './repeat';

/** A week's estimated minutes, by type id. */
export function minutesByType({ workouts }: PlannedWeek, context: LoadContext): Record<string, number> {
  const minutes: Record<string, number> = {};
  for (const workout of workouts) {
    minutes[workout.typeId] = (minutes[workout.typeId] ?? 0) + minutesOf(lineOf(workout), context);
  }
  return minutes;
}

function figureOf(
  entry: Entry,
  growth: Growth,
  exercise: Exercise,
  system: UnitSystem,
): [figure: string, unit: string] {
  const sets = entry.sets.filter(isWorkingSet);
  const units = unitsFor(exercise, system);
  const [distanceM, durationSec] = [sets[0]?.distanceM, sets[0]?.durationSec];
  if (growth === 'repeats') return [String(sets.length), ' sets'];
  if (growth === 'weight') {
    const topKg = Math.max(...sets.map(({ weightKg }) => weightKg ?? 0));
    return [formatNumber(labelValue(topKg, units.weight)), ` ${units.weight}`];
  }
  if (distanceM) return [formatNumber(labelValue(distanceM, units.distance)), ` ${units.distance}`];
  return [formatDuration(durationSec ?? 0), ''];
}

/** "102.5 → 117.5 kg", or "102.5 kg" where it stays the same. */
export function describeProgression({ exercise, growth, from, to }: Progression, system: UnitSystem): string {
  const [start] = figureOf(from, growth, exercise, system);
  const [peak, unit] = figureOf(to, growth, exercise, system);
  if (start !== peak) return `${start} → ${peak}${unit}`;
  return peak === '0' ? 'Bodyweight' : peak + unit;
}
