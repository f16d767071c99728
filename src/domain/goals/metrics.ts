import type { Exercise, Goal, GoalMetric, GoalUnit, UnitSystem } from '../model';
import { fromStored, roundTo, systemUnits, toStored, unitsFor } from '../units';

interface Metric {
  label: string;
  /** What counts, in a sentence for the editor. */
  explanation: string;
  /** How the workouts' amounts make one value. */
  rule: 'sum' | 'highest' | 'lowest';
  units: readonly GoalUnit[];
}

export const METRICS: Record<GoalMetric, Metric> = {
  sessions_count: {
    label: 'Sessions',
    explanation: 'Counts each completed workout once.',
    rule: 'sum',
    units: ['sessions'],
  },
  total_distance: {
    label: 'Distance',
    explanation: 'Adds up the distance of the sets you tick.',
    rule: 'sum',
    units: ['km', 'mi', 'm', 'yd'],
  },
  total_duration: {
    label: 'Duration',
    explanation: 'Adds up the time entered in the sets you tick, not the length of the workout.',
    rule: 'sum',
    units: ['h', 'min'],
  },
  max_weight: {
    label: 'Max weight',
    explanation: 'Takes the heaviest set you tick.',
    rule: 'highest',
    units: ['kg', 'lb'],
  },
  total_volume: {
    label: 'Volume',
    explanation: 'Adds up reps × weight over the sets you tick, warm-ups included.',
    rule: 'sum',
    units: ['kg', 'lb'],
  },
  best_time: {
    label: 'Best time',
    explanation: 'Takes your fastest set within 2% of the distance.',
    rule: 'lowest',
    units: ['clock'],
  },
};

/** Sums of converted units fall a hair short: 26 runs of 1 mi must reach 26 mi. */
const TOLERANCE = 1e-9;

export function isSum({ metric }: Pick<Goal, 'metric'>): boolean {
  return METRICS[metric].rule === 'sum';
}

export function isByWeight({ metric }: Pick<Goal, 'metric'>): boolean {
  return metric === 'max_weight' || metric === 'total_volume';
}

const MERGERS = { sum: (a: number, b: number): number => a + b, highest: Math.max, lowest: Math.min };

export function mergerOf({ metric }: Pick<Goal, 'metric'>): (a: number, b: number) => number {
  return MERGERS[METRICS[metric].rule];
}

/** The goal's value after one more amount. Null is no value yet. */
export function combine(goal: Pick<Goal, 'metric'>, value: number | null, amount: number): number {
  return value === null ? amount : mergerOf(goal)(value, amount);
}

/** How much better `value` is than `other`; negative when it is worse. */
export function leadOver({ metric }: Pick<Goal, 'metric'>, value: number, other: number): number {
  return METRICS[metric].rule === 'lowest' ? other - value : value - other;
}

export function reaches(goal: Goal, value: number | null): boolean {
  return value !== null && leadOver(goal, value, goal.target) >= -goal.target * TOLERANCE;
}

/** How much of the bar to fill, 0 to 1. It stays visibly short of full until the target is reached. */
export function shareOf(goal: Goal, value: number | null): number {
  if (reaches(goal, value)) return 1;
  if (!value) return 0;
  return Math.min(0.98, METRICS[goal.metric].rule === 'lowest' ? goal.target / value : value / goal.target);
}

export function toGoalStored(value: number, unit: GoalUnit): number {
  if (unit === 'sessions' || unit === 'clock') return value;
  if (unit === 'h' || unit === 'min') return value * (unit === 'h' ? 3600 : 60);
  return toStored(value, unit);
}

export function fromGoalStored(stored: number, unit: GoalUnit): number {
  if (unit === 'sessions' || unit === 'clock') return stored;
  if (unit === 'h' || unit === 'min') return stored / toGoalStored(1, unit);
  return fromStored(stored, unit);
}

/** The target as it was typed. */
export function typedTarget({ target, unit }: Pick<Goal, 'target' | 'unit'>): number {
  return roundTo(fromGoalStored(target, unit), 0.0001);
}

/** The unit that the athlete would expect: the exercise's own where there is one. */
export function usualUnit(metric: GoalMetric, exercise: Exercise | null, appSystem: UnitSystem): GoalUnit {
  const { weight, system } = exercise ? unitsFor(exercise, appSystem) : systemUnits(appSystem);
  const units: Record<GoalMetric, GoalUnit> = {
    sessions_count: 'sessions',
    total_distance: system === 'metric' ? 'km' : 'mi',
    total_duration: 'h',
    max_weight: weight,
    total_volume: weight,
    best_time: 'clock',
  };
  return units[metric];
}
