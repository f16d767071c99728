import { range, sortBy, uniqueBy } from 'remeda';
import { addDays, dateInWeek, startOfWeek, weekdayOf } from '../calendar';
import type { NewId } from '../lists';
import type { Entry, Exercise, ExerciseLookup, IsoDate, Workout } from '../model';
import { isWorkingSet, type CopyBasis } from '../workout/sets';
import { plannedCopy } from '../workout/workouts';
import {
  growsByDefault,
  growthOf,
  isRaced,
  mapWorkingSets,
  withLengthScaled,
  withWeightAdded,
  withWorkingSets,
  type Growth,
} from './progression';
import type { GymSettings } from './rounding';

const EASY_PERCENT = 60;

export interface RepeatOptions {
  /** The first day of the first new week. */
  firstDay: IsoDate;
  /** Days that have passed get no workout. */
  today: IsoDate;
  weeks: number;
  addKg: number;
  addPercent: number;
  /** 4 makes every fourth new week easy, and 0 none. */
  easyEvery: number;
  basis: CopyBasis;
  /** By exercise id, where the user overruled whether it takes the steps. */
  switched: Readonly<Record<string, boolean | undefined>>;
}

export interface PlanningTools {
  exerciseOf: ExerciseLookup;
  settings: GymSettings;
  newId: NewId;
}

/** One week of a repeat or of a plan. */
export interface PlannedWeek {
  firstDay: IsoDate;
  isEasy: boolean;
  workouts: Workout[];
}

interface Stage {
  steps: number;
  isEasy: boolean;
}

/** An easy week takes no step, so it stands where the ordinary week before it did. */
function stageOf(weekNumber: number, easyEvery: number): Stage {
  const easyWeeks = easyEvery > 0 ? Math.floor(weekNumber / easyEvery) : 0;
  return { steps: weekNumber - easyWeeks, isEasy: easyEvery > 0 && weekNumber % easyEvery === 0 };
}

function entryAt(
  stage: Stage,
  entry: Entry,
  workout: Workout,
  options: RepeatOptions,
  tools: PlanningTools,
): Entry {
  const { settings, newId } = tools;
  const exercise = tools.exerciseOf(entry.exerciseId);
  const growth = growthOf(entry, exercise, workout);
  const grows = growth && (options.switched[exercise.id] ?? growsByDefault(growth, exercise, workout));
  if (!grows && isRaced(exercise, workout)) return entry;
  const steps = grows ? stage.steps : 0;
  const factor = (1 + options.addPercent / 100) ** steps;

  if (growth === 'length') {
    return mapWorkingSets(entry, (set) => {
      const ordinary = withLengthScaled(set, factor, exercise, settings);
      return stage.isEasy ? withLengthScaled(ordinary, EASY_PERCENT / 100, exercise, settings) : ordinary;
    });
  }
  const sets = Math.round(entry.sets.filter(isWorkingSet).length * (growth === 'repeats' ? factor : 1));
  const resized = withWorkingSets(entry, stage.isEasy ? Math.ceil((sets * EASY_PERCENT) / 100) : sets, newId);
  return growth === 'weight'
    ? mapWorkingSets(resized, (set) => withWeightAdded(set, options.addKg * steps, exercise, settings))
    : resized;
}

/** A repeat begins with the week after its source or, for a past one, the first week that it still has a day in. */
export function firstRepeatedDay(source: readonly Workout[], sourceDay: IsoDate, today: IsoDate): IsoDate {
  const thisWeek = startOfWeek(today, weekdayOf(sourceDay));
  if (sourceDay >= thisWeek) return addDays(sourceDay, 7);
  const hasDayLeft = source.some(({ date }) => dateInWeek(thisWeek, weekdayOf(date)) >= today);
  return hasDayLeft ? thisWeek : addDays(thisWeek, 7);
}

/** Every week is worked out from the source, so that rounding never adds up. */
export function repeatWeek(
  source: readonly Workout[],
  options: RepeatOptions,
  tools: PlanningTools,
): PlannedWeek[] {
  return range(0, options.weeks).map((index) => {
    const firstDay = addDays(options.firstDay, index * 7);
    const stage = stageOf(index + 1, options.easyEvery);
    const workouts = source.map((workout) => {
      const copy = plannedCopy(
        workout,
        dateInWeek(firstDay, weekdayOf(workout.date)),
        tools.newId,
        options.basis,
      );
      return { ...copy, entries: copy.entries.map((entry) => entryAt(stage, entry, copy, options, tools)) };
    });
    return { firstDay, isEasy: stage.isEasy, workouts: workouts.filter(({ date }) => date >= options.today) };
  });
}

/** An exercise that can take steps, with its entry in the source week and at the peak. */
export interface Progression {
  exercise: Exercise;
  growth: Growth;
  isOn: boolean;
  isOnByDefault: boolean;
  from: Entry;
  to: Entry;
}

function sizeOf({ from }: Progression): number {
  const sets = from.sets.filter(isWorkingSet);
  return Math.max(...sets.map((set) => set.weightKg || set.distanceM || set.durationSec || 0));
}

const isDefault = ({ isOnByDefault }: Progression): boolean => isOnByDefault;

/** Of each group, the biggest that grows by default. The order is kept. */
function biggestBy(all: readonly Progression[], keyOf: (each: Progression) => string): Progression[] {
  const biggestFirst = sortBy(all, [isDefault, 'desc'], [sizeOf, 'desc']);
  const biggest = uniqueBy(biggestFirst, keyOf);
  return all.filter((each) => biggest.includes(each));
}

/** One for each exercise, with those that grow by default first. */
export function progressionsOf(
  source: readonly Workout[],
  options: RepeatOptions,
  tools: PlanningTools,
): Progression[] {
  const peak = { steps: stageOf(options.weeks, options.easyEvery).steps, isEasy: false };
  const all = source
    .map((workout) => plannedCopy(workout, workout.date, tools.newId, options.basis))
    .flatMap((workout) =>
      workout.entries.flatMap((from) => {
        const exercise = tools.exerciseOf(from.exerciseId);
        const growth = growthOf(from, exercise, workout);
        if (!growth) return [];
        const isOnByDefault = growsByDefault(growth, exercise, workout);
        const isOn = options.switched[exercise.id] ?? isOnByDefault;
        const to = entryAt(peak, from, workout, options, tools);
        return { exercise, growth, isOn, isOnByDefault, from, to };
      }),
    );
  return sortBy(
    biggestBy(all, ({ exercise }) => exercise.id),
    [isDefault, 'desc'],
  );
}

/** One for each sport, to sum a repeat up. */
export function headlinesOf(progressions: readonly Progression[]): Progression[] {
  return biggestBy(
    progressions.filter(({ isOn }) => isOn),
    ({ exercise }) => exercise.typeId,
  );
}
