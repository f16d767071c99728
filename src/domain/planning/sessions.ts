import { addDays, dayNumber } from '../calendar';
import type { ExerciseLookup, IsoDate, LaidPlan, Workout } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { demandOf, hasHeavyLegs, lengthOfLine, lengthOfWorkout, type Demand, type Usual } from './demands';

/** All that hints need to know of a workout. */
export interface Session {
  id: string;
  name: string;
  date: IsoDate;
  /** The date as a day number. */
  day: number;
  isPlanned: boolean;
  isPinned: boolean;
  /** A run that the athlete told a plan about, which is on no calendar. */
  isStated?: true;
  heavyLegs: boolean;
  demand: Demand | null;
  /** All its running, warm-up included. */
  runM: number;
}

function plainSession(id: string, name: string, date: IsoDate, runM: number): Session {
  const day = dayNumber(date);
  return { id, name, date, day, isPlanned: false, isPinned: false, heavyLegs: false, demand: null, runM };
}

export function sessionOf(workout: Workout, usual: Usual, exerciseOf: ExerciseLookup): Session {
  const { id, name, date } = workout;
  return {
    ...plainSession(id, name, date, lengthOfWorkout(workout, 'running', usual, exerciseOf)),
    isPlanned: workout.status === 'planned',
    isPinned: workout.pinned === true,
    heavyLegs: hasHeavyLegs(workout, exerciseOf),
    demand: demandOf(workout, usual, exerciseOf),
  };
}

export function movedTo(session: Session, date: IsoDate): Session {
  return { ...session, date, day: dayNumber(date) };
}

/** Two leg days, or two runs or rides that are each hard or long. */
export function areTooMuchForOneDay(first: Session, second: Session): boolean {
  return (first.heavyLegs && second.heavyLegs) || (first.demand !== null && second.demand !== null);
}

/** How full a day is for one more workout. Another of its own kind, such as a second run, counts triple. */
export function busynessFor(session: Session, onThatDay: readonly Session[]): number {
  const isAlike = (other: Session): boolean =>
    areTooMuchForOneDay(session, other) || (session.runM > 0 && other.runM > 0);
  return onThatDay.length + 2 * onThatDay.filter(isAlike).length;
}

/** Skipped workouts are left out, since they tire nobody. */
export function sessionsOf(
  workouts: readonly Workout[],
  usual: Usual,
  exerciseOf: ExerciseLookup,
): Session[] {
  return workouts
    .filter(({ status }) => status !== 'skipped')
    .map((workout) => sessionOf(workout, usual, exerciseOf));
}

interface Surroundings {
  /** The weeks before and after, of which only the length of each run matters. */
  lines: readonly WorkoutLine[];
  plans: readonly LaidPlan[];
}

/** The sessions of a few days, and the other runs that a jump in distance is measured against. */
export function withRunsAround(
  near: readonly Session[],
  { lines, plans }: Surroundings,
  usual: Usual,
  exerciseOf: ExerciseLookup,
): Session[] {
  const nearIds = new Set(near.map(({ id }) => id));
  const farRuns = lines.flatMap((line) => {
    if (line.status === 'skipped' || nearIds.has(line.id)) return [];
    const runM = lengthOfLine(line, 'running', usual, exerciseOf);
    if (runM === 0) return [];
    return { ...plainSession(line.id, line.name, line.date, runM), isPlanned: line.status === 'planned' };
  });
  const statedRuns = plans.flatMap(({ id, name, startDate, longestRunM }) =>
    longestRunM
      ? { ...plainSession(id, name, addDays(startDate, -1), longestRunM), isStated: true as const }
      : [],
  );
  return [...near, ...farRuns, ...statedRuns];
}
