import { firstBy, groupBy } from 'remeda';
import { monthOf } from '../calendar';
import { formatDuration } from '../duration';
import type { Exercise, IsoDate, UnitSystem, Workout } from '../model';
import { formatPace, paceStyleOf, paceUnit } from '../pace';
import { doneSets, type ExerciseLine, type MonthLines, type WorkoutLine } from '../summary/lines';
import { countOf } from '../text';
import { formatQuantity, fromStored, toStored, unitsFor, type Unit } from '../units';
import { describeSet } from '../workout/describe';
import { isWorkingSet } from '../workout/sets';

/** A completed workout in which an exercise was done, and the exercise's part of it. */
export interface PastSession {
  workout: WorkoutLine;
  done: ExerciseLine;
}

export interface TrendPoint {
  date: IsoDate;
  value: number;
}

/** One figure of an exercise over time, in the unit it is shown in. */
export interface Trend {
  label: string;
  unit: string;
  points: TrendPoint[];
  /** A value with its unit. */
  format: (value: number) => string;
  /** The kind of axis, where the values are counts or seconds. */
  ticks?: 'whole' | 'clock';
  lessIsBetter?: boolean;
}

interface Figure extends Omit<Trend, 'points'> {
  read: (done: ExerciseLine) => number | undefined;
}

/** Oldest first. */
export function sessionsOf(months: readonly MonthLines[], exerciseId: string): PastSession[] {
  const sessions: PastSession[] = [];
  const isWanted = (line: ExerciseLine): boolean => line.exerciseId === exerciseId && line.sets > 0;
  for (const month of months) {
    for (const workout of month) {
      const done = workout.status === 'completed' && workout.exercises.find(isWanted);
      if (done) sessions.push({ workout, done });
    }
  }
  return sessions;
}

/** "100 × 5 (3 sets)" for equal sets in a row. */
function withRepeatsCounted(sets: readonly string[]): string[] {
  const starts = sets.flatMap((set, index) => (set === sets[index - 1] ? [] : index));
  return starts.map((start, place) => {
    const count = (starts[place + 1] ?? sets.length) - start;
    return `${sets[start]}${count > 1 ? ` (${count} sets)` : ''}`;
  });
}

/** The working sets that were done, then the notes on the exercise and on its workout, a line for each. */
export function describeSession(workout: Workout, exercise: Exercise, appSystem: UnitSystem): string {
  const entries = workout.entries.filter((entry) => entry.exerciseId === exercise.id);
  const units = unitsFor(exercise, appSystem);
  const sets = entries.flatMap((entry) => doneSets(entry, workout)).filter(isWorkingSet);
  const described = sets.map((set) => describeSet(set, units)).filter(Boolean);
  // A set stays on one line.
  const figures = withRepeatsCounted(described).map((text) => text.replaceAll(' ', '\u00A0'));
  const notes = [...entries, workout].map((each) => each.notes.trim()).filter(Boolean);
  return [figures.join(', '), ...notes.map((note) => `“${note}”`)].filter(Boolean).join('\n');
}

function quantity(label: string, unit: Unit, read: Figure['read'], lessIsBetter = false): Figure {
  return {
    label,
    unit,
    lessIsBetter,
    format: (value) => formatQuantity(toStored(value, unit), unit),
    read: (done) => {
      const stored = read(done);
      return stored && fromStored(stored, unit);
    },
  };
}

function pace(exercise: Exercise, system: UnitSystem): Figure {
  const style = paceStyleOf(exercise);
  const { metres, label: unit } = paceUnit(style, system);
  const isSpeed = style === 'speed';
  return {
    label: isSpeed ? 'Speed' : 'Pace',
    unit,
    lessIsBetter: !isSpeed,
    ticks: isSpeed ? undefined : 'clock',
    format: (value) => formatPace(((isSpeed ? 3600 / value : value) * 1000) / metres, style, system),
    read: ({ paceSecPerKm }) => {
      const seconds = paceSecPerKm && (paceSecPerKm * metres) / 1000;
      return seconds && (isSpeed ? 3600 / seconds : seconds);
    },
  };
}

const DURATION: Figure = {
  label: 'Duration',
  unit: 'min',
  format: (minutes) => formatDuration(minutes * 60),
  read: (done) => done.durationSec / 60 || undefined,
};

const LONGEST: Figure = {
  ...DURATION,
  label: 'Longest',
  read: (done) => (done.bests?.longestSec ?? 0) / 60 || undefined,
};

const REPS: Figure = {
  label: 'Reps',
  unit: 'reps',
  ticks: 'whole',
  format: (reps) => countOf(reps, 'rep'),
  read: (done) => done.bests?.mostReps,
};

function figuresFor(exercise: Exercise, appSystem: UnitSystem): Figure[] {
  const { weight, distance, system } = unitsFor(exercise, appSystem);
  const heaviest = quantity('Heaviest', weight, (done) => done.bests?.heaviestKg);
  const weights = exercise.loading ? [heaviest] : [];
  if (exercise.measure === 'time') return [LONGEST, { ...DURATION, label: 'Total time' }, ...weights];
  if (exercise.measure === 'endurance') {
    const length = quantity('Distance', distance, (done) => done.distanceM || undefined);
    return [pace(exercise, system), length, DURATION, ...weights];
  }
  if (exercise.loading === 'assisted') {
    return [quantity('Assistance', weight, (done) => done.bests?.lightestKg, true), REPS];
  }
  if (exercise.loading) return [REPS, heaviest];
  return [quantity('Est. 1RM', weight, (done) => done.bests?.oneRepMaxKg), heaviest, REPS];
}

/** The trends that these sessions have figures for, the most telling first. */
export function trendsOf(
  sessions: readonly PastSession[],
  exercise: Exercise,
  appSystem: UnitSystem,
): Trend[] {
  return figuresFor(exercise, appSystem).flatMap(({ read, ...figure }) => {
    const points = sessions.flatMap(({ workout, done }) => {
      const value = read(done);
      return value === undefined ? [] : [{ date: workout.date, value }];
    });
    return points.length > 0 ? [{ ...figure, points }] : [];
  });
}

/** More sessions than this draw a blur on a phone. */
const MOST_POINTS = 130;

/** A trend from a date on. Of too many sessions, it keeps the best of each month. */
export function pointsFrom(
  from: IsoDate,
  { points, lessIsBetter }: Trend,
): { points: TrendPoint[]; sessions: number } {
  const all = points.filter(({ date }) => date >= from);
  if (all.length <= MOST_POINTS) return { points: all, sessions: all.length };
  const months = Object.values(groupBy(all, ({ date }) => monthOf(date)));
  const best = months.map((month) => firstBy(month, [({ value }) => value, lessIsBetter ? 'asc' : 'desc']));
  return { points: best, sessions: all.length };
}
