import { clamp, sumBy, unique } from 'remeda';
import { z } from 'zod';
import { weightSchema, type ExerciseLookup, type UnitSystem } from '../model';
import type { ExerciseLine, WorkoutLine } from '../summary/lines';
import { roundTo, toStored } from '../units';
import { lengthOfLine, usualOf } from './demands';
import type { Longest, PlanStep, TrainingPlan } from './planFormat';

/** A lift is looked for further back than a run, since strength fades more slowly. */
export const LIFTS_OVER_DAYS = 180;

/** Where an athlete starts from. */
export interface Athlete {
  longest: Longest;
  /** By exercise id. A lift that is missing is planned as a share of a maximum yet to be found. */
  oneRepMaxKg: Readonly<Record<string, number | undefined>>;
}

function stepsOf({ days }: Pick<TrainingPlan, 'days'>): PlanStep[] {
  return days.flatMap(({ sessions }) => sessions.flatMap(({ steps }) => steps));
}

/** The lifts whose weights the plan works out. */
export function mainLiftsOf(plan: Pick<TrainingPlan, 'days'>): string[] {
  return unique(stepsOf(plan).flatMap(({ share, exerciseId }) => (share ? exerciseId : [])));
}

/** The longest completed outing in each sport that has one. */
export function longestIn(lines: readonly WorkoutLine[], exerciseOf: ExerciseLookup): Partial<Longest> {
  const completed = lines.filter(({ status }) => status === 'completed');
  const usual = usualOf(completed, exerciseOf);
  const longestBy = (lengthOf: (line: WorkoutLine) => number): number | undefined =>
    Math.max(0, ...completed.map(lengthOf)) || undefined;
  const isSwim = ({ exerciseId }: ExerciseLine): boolean => exerciseOf(exerciseId).typeId === 'swimming';
  return {
    running: longestBy((line) => lengthOfLine(line, 'running', usual, exerciseOf)),
    cycling: longestBy((line) => lengthOfLine(line, 'cycling', usual, exerciseOf)),
    swimming: longestBy((line) => sumBy(line.exercises.filter(isSwim), ({ distanceM }) => distanceM)),
  };
}

export function oneRepMaxesIn(lines: readonly WorkoutLine[]): Athlete['oneRepMaxKg'] {
  const maxes: Record<string, number> = {};
  for (const { exerciseId, bests } of lines.flatMap((line) => line.exercises)) {
    if (bests?.oneRepMaxKg) maxes[exerciseId] = Math.max(maxes[exerciseId] ?? 0, bests.oneRepMaxKg);
  }
  return maxes;
}

/** Epley's estimate, turned round: the share of the maximum that can be lifted so many times. */
export function shareLiftedFor(reps: number): number {
  return 1 / (1 + reps / 30);
}

const answer = z.number('Enter a number.');

/** What a plan can start from. */
export const answerSchemas = {
  running: answer.min(2000, 'Enter at least 2 km (1.25 mi).').max(300_000, 'Enter at most 300 km (186 mi).'),
  cycling: answer.min(600, 'Enter at least 10 minutes.').max(86_400, 'Enter at most 1,440 minutes.'),
  swimming: answer.min(20, 'Enter at least one length.').max(50_000, 'Enter at most 50,000 m.'),
  lift: weightSchema.positive('Enter more than 0, or leave it blank.'),
};

/** A plan's own figures are round in metres. These are the nearest that are round in miles and yards. */
const IMPERIAL_STEPS = { running: toStored(0.5, 'mi'), cycling: 1, swimming: toStored(25, 'yd') };

/** The athlete's own figure where the log has one that a plan can start from, and else the plan's. */
export function startingPoint(plan: TrainingPlan, logged: Partial<Longest>, system: UnitSystem): Longest {
  const longest = { ...plan.writtenFor };
  for (const sport of sportsOf(plan)) {
    const { minValue, maxValue } = answerSchemas[sport];
    const own = logged[sport];
    if (own) longest[sport] = clamp(own, { min: minValue ?? 0, max: maxValue ?? own });
    else if (system === 'imperial') longest[sport] = roundTo(longest[sport] ?? 0, IMPERIAL_STEPS[sport]);
  }
  return longest;
}

export function sportsOf({ writtenFor }: TrainingPlan): (keyof Longest)[] {
  return (['running', 'cycling', 'swimming'] as const).filter((sport) => writtenFor[sport]);
}
