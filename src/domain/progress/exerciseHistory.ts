import { formatClock, formatDuration } from '../duration';
import type { Exercise, IsoDate, UnitSystem } from '../model';
import { formatPace, paceStyleOf, paceUnit } from '../pace';
import type { ExerciseLine, MonthLines, WorkoutLine } from '../summary/lines';
import { countOf } from '../text';
import { formatNumber, formatQuantity, fromStored, toStored, unitsFor, type Unit } from '../units';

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
  /** A value on the axis. */
  formatTick: (value: number) => string;
  lessIsBetter: boolean;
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

function quantity(label: string, unit: Unit, read: Figure['read'], lessIsBetter = false): Figure {
  return {
    label,
    unit,
    lessIsBetter,
    formatTick: formatNumber,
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
    formatTick: isSpeed ? formatNumber : formatClock,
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
  lessIsBetter: false,
  formatTick: formatNumber,
  format: (minutes) => formatDuration(minutes * 60),
  read: (done) => done.durationSec / 60 || undefined,
};

const REPS: Figure = {
  label: 'Reps',
  unit: 'reps',
  lessIsBetter: false,
  formatTick: formatNumber,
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
