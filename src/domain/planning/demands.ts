import { median, sumBy } from 'remeda';
import type { Amounts, Entry, Exercise, ExerciseLookup, Muscle, SetRecord, Workout } from '../model';
import { doneSets, totalsOf, type WorkoutLine } from '../summary/lines';
import { isWorkingSet, repsOf } from '../workout/sets';

// What "heavy", "hard" and "long" mean. Nothing else in the app defines them.

const LEG_MUSCLES: readonly Muscle[] = ['quads', 'hamstrings', 'glutes'];
const HEAVY = { sets: 3, mostReps: 12 };
const HARD_EFFORT = 7;
/** Fewer or shorter repeats than these are drills. */
const INTERVALS = { repeats: 3, distanceM: 1000, durationSec: 240 };
const HARD_CATEGORY_IDS = new Set<string | null>(['speed', 'race']);
const EASY_REPEAT_IDS = new Set(['strides', 'run-walk']);
const LONG_EXERCISE_IDS = new Set(['long-run', 'long-ride']);
const LONG_AGAINST_USUAL = 1.3;
export const USUAL_OVER_DAYS = 56;

export type Sport = 'running' | 'cycling';

/** A run's length is in metres and a ride's in seconds, as each is usually planned. */
const SPORTS = {
  running: { noun: 'run', field: 'distanceM', longFrom: 10_000, alwaysLong: 15_000, speed: 1000 / 360 },
  cycling: { noun: 'ride', field: 'durationSec', longFrom: 5400, alwaysLong: 9000, speed: 25_000 / 3600 },
} as const;

export type Demand = `${'hard' | 'long'} ${'run' | 'ride'}`;

/** The athlete's median length, and their speed in metres a second. */
export type Usual = Record<Sport, { length: number | null; speed: number }>;

type Extent = Pick<Amounts, 'distanceM' | 'durationSec'>;

/** Where only the other figure is given, the usual speed converts it. */
function lengthOf(parts: readonly Extent[], sport: Sport, speed: number): number {
  return sumBy(parts, ({ distanceM, durationSec }) =>
    SPORTS[sport].field === 'distanceM'
      ? distanceM || (durationSec ?? 0) * speed
      : durationSec || (distanceM ?? 0) / speed,
  );
}

function isOfSport({ typeId, measure }: Exercise, sport: Sport): boolean {
  return typeId === sport && measure !== 'strength';
}

function partsOf(line: WorkoutLine, sport: Sport, exerciseOf: ExerciseLookup): WorkoutLine['exercises'] {
  return line.exercises.filter(({ exerciseId }) => isOfSport(exerciseOf(exerciseId), sport));
}

export function lengthOfLine(
  line: WorkoutLine,
  sport: Sport,
  usual: Usual,
  exerciseOf: ExerciseLookup,
): number {
  return lengthOf(partsOf(line, sport, exerciseOf), sport, usual[sport].speed);
}

export function usualOf(lines: readonly WorkoutLine[], exerciseOf: ExerciseLookup): Usual {
  const completed = lines.filter(({ status }) => status === 'completed');
  const usualIn = (sport: Sport): Usual[Sport] => {
    const outings = completed.map((line) => partsOf(line, sport, exerciseOf));
    const timed = outings.flat().filter((part) => part.distanceM > 0 && part.durationSec > 0);
    const speed = median(timed.map((part) => part.distanceM / part.durationSec)) ?? SPORTS[sport].speed;
    const lengths = outings.map((parts) => lengthOf(parts, sport, speed)).filter((length) => length > 0);
    return { length: median(lengths) ?? null, speed };
  };
  return { running: usualIn('running'), cycling: usualIn('cycling') };
}

function setsThatCount(entry: Entry, workout: Workout): SetRecord[] {
  return workout.status === 'completed' ? doneSets(entry, workout) : entry.sets;
}

/** The user's own exercise may name no muscles, and then its category speaks for it. */
function isLegLift({ measure, muscles: [main] = [], categoryId, equipment }: Exercise): boolean {
  const worksLegs = main ? LEG_MUSCLES.includes(main) : categoryId === 'legs';
  return measure === 'strength' && worksLegs && equipment !== 'band';
}

/** A lift that always takes a weight is loaded even while its weight is blank. */
function isHeavySet(set: SetRecord, { loading }: Exercise): boolean {
  const isLoaded = loading ? loading === 'bodyweight' && Boolean(set.weightKg) : set.weightKg !== 0;
  return isWorkingSet(set) && isLoaded && (repsOf(set) ?? 0) <= HEAVY.mostReps;
}

export function hasHeavyLegs(workout: Workout, exerciseOf: ExerciseLookup): boolean {
  const heavySets = sumBy(workout.entries, (entry) => {
    const exercise = exerciseOf(entry.exerciseId);
    if (!isLegLift(exercise)) return 0;
    return setsThatCount(entry, workout).filter((set) => isHeavySet(set, exercise)).length;
  });
  return heavySets >= HEAVY.sets;
}

/** A stated effort settles it. Without one, the kind of exercise or the shape of its sets does. */
function isHardEntry(entry: Entry, workout: Workout, { id, categoryId }: Exercise): boolean {
  const sets = setsThatCount(entry, workout).filter(isWorkingSet);
  const efforts = sets.flatMap((set) => set.effort ?? set.plannedEffort ?? []);
  if (efforts.length > 0) return Math.max(...efforts) >= HARD_EFFORT;
  if (EASY_REPEAT_IDS.has(id)) return false;
  if (HARD_CATEGORY_IDS.has(categoryId)) return sets.length > 0;
  const { distanceM, durationSec } = totalsOf(sets);
  return (
    sets.length >= INTERVALS.repeats &&
    (distanceM >= INTERVALS.distanceM || durationSec >= INTERVALS.durationSec)
  );
}

function entriesOf(workout: Workout, sport: Sport, exerciseOf: ExerciseLookup): Entry[] {
  return workout.entries.filter(({ exerciseId }) => isOfSport(exerciseOf(exerciseId), sport));
}

export function lengthOfWorkout(
  workout: Workout,
  sport: Sport,
  usual: Usual,
  exerciseOf: ExerciseLookup,
): number {
  const sets = entriesOf(workout, sport, exerciseOf).flatMap((entry) => setsThatCount(entry, workout));
  return lengthOf(sets, sport, usual[sport].speed);
}

function demandIn(sport: Sport, workout: Workout, usual: Usual, exerciseOf: ExerciseLookup): Demand | null {
  const entries = entriesOf(workout, sport, exerciseOf);
  if (entries.length === 0) return null;
  const { noun, longFrom, alwaysLong } = SPORTS[sport];
  const feltHard = workout.typeId === sport && (workout.effort ?? 0) >= HARD_EFFORT;
  if (feltHard || entries.some((entry) => isHardEntry(entry, workout, exerciseOf(entry.exerciseId))))
    return `hard ${noun}`;
  const againstUsual = Math.max(longFrom, (usual[sport].length ?? Infinity) * LONG_AGAINST_USUAL);
  const isLong =
    lengthOfWorkout(workout, sport, usual, exerciseOf) >= Math.min(alwaysLong, againstUsual) ||
    entries.some(({ exerciseId }) => LONG_EXERCISE_IDS.has(exerciseId));
  return isLong ? `long ${noun}` : null;
}

/** What makes a run or ride one to be fresh for, or null for an easy one and for any other workout. */
export function demandOf(workout: Workout, usual: Usual, exerciseOf: ExerciseLookup): Demand | null {
  return demandIn('running', workout, usual, exerciseOf) ?? demandIn('cycling', workout, usual, exerciseOf);
}
