import { formatClock, formatDuration } from '../duration';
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

/** One figure of an exercise over time, in the unit it is shown in. */
export interface Trend {
  label: string;
  unit: string;
  points: { date: IsoDate; value: number }[];
  /** A value with its unit. */
  format: (value: number) => string;
  /** A value on the axis, where it is no plain number. */
  formatTick?: (value: number) => string;
  isWhole?: boolean;
  lessIsBetter?: boolean;
}

interface Figure extends Omit<Trend, 'points'> {
  read: (done: ExerciseLine) => number | undefined;
}

/** Oldest first. */
export function sessionsOf(months: readonly MonthLines[], exerciseId: string): PastSession[] {
  const sessions: PastSession[] = [];
  for (const workout of months.flat()) {
    if (workout.status !== 'completed') continue;
    const done = workout.exercises.find((line) => line.exerciseId === exerciseId);
    if (done && done.sets > 0) sessions.push({ workout, done });
  }
  return sessions;
}

/** The working sets that were done, then the notes on the exercise and on its workout, a line for each. */
export function describeSession(workout: Workout, exercise: Exercise, appSystem: UnitSystem): string {
  const entries = workout.entries.filter((entry) => entry.exerciseId === exercise.id);
  const units = unitsFor(exercise, appSystem);
  const sets = entries.flatMap((entry) => doneSets(entry, workout)).filter(isWorkingSet);
  // A set stays on one line.
  const figures = sets.map((set) => describeSet(set, units).replaceAll(' ', '\u00A0')).filter(Boolean);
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
    ...(!isSpeed && { formatTick: formatClock, isWhole: true }),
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

const REPS: Figure = {
  label: 'Reps',
  unit: 'reps',
  isWhole: true,
  format: (reps) => countOf(reps, 'rep'),
  read: (done) => done.bests?.mostReps,
};

function figuresFor(exercise: Exercise, appSystem: UnitSystem): Figure[] {
  const { weight, distance, system } = unitsFor(exercise, appSystem);
  const heaviest = quantity('Heaviest', weight, (done) => done.bests?.heaviestKg);
  const weights = exercise.loading ? [heaviest] : [];
  if (exercise.measure === 'time') return [DURATION, ...weights];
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
