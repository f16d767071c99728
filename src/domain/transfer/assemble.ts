import { omit, pick } from 'remeda';
import { WRITTEN_FIELDS, type ExerciseLookup, type Workout } from '../model';
import { allSets } from '../workout/entries';
import { completePlan } from './completePlan';
import { merge } from './merge';
import { isRecord, type Assembly, type FileRecord, type Step } from './steps';

const isUnlogged = ({ entries }: Workout): boolean => !allSets(entries).some((set) => set.done);

/** A record without those of its legs that stay workouts of their own, and without the totals that count them. */
function partThatCounts({ workout, sportsApart }: FileRecord, exerciseOf: ExerciseLookup): Workout {
  if (!sportsApart?.length) return workout;
  const entries = workout.entries.filter(
    ({ exerciseId }) => !sportsApart.includes(exerciseOf(exerciseId).typeId),
  );
  return { ...omit(workout, ['durationSec', 'climbM']), entries };
}

function startWith(step: Step, exerciseOf: ExerciseLookup): Assembly {
  const steps = [step];
  if (isRecord(step)) {
    const workout = partThatCounts(step, exerciseOf);
    return { workout, steps, ownFields: [], setsFrom: step.kind, isUnnamed: step.isUnnamed };
  }
  return { workout: step.workout, steps, ownFields: WRITTEN_FIELDS.filter((field) => step.workout[field]) };
}

function apply(assembly: Assembly, step: Step, exerciseOf: ExerciseLookup): Assembly {
  const { workout, ownFields } = assembly;
  if (step.kind === 'edit') {
    return {
      ...assembly,
      workout: withFieldsOf(step.workout, step.fields, workout),
      ownFields: [...ownFields, ...step.fields],
      ...(step.fields.includes('entries') && { setsFrom: undefined, plan: undefined }),
    };
  }
  const record = startWith(step, exerciseOf);
  if (workout.status === 'planned') {
    return {
      ...assembly,
      workout: completePlan(workout, record.workout, exerciseOf),
      ownFields: [...ownFields, 'name', 'typeId'],
      setsFrom: record.setsFrom,
      plan: workout,
    };
  }
  return merge(isUnlogged(workout) ? { ...assembly, plan: workout } : assembly, record, exerciseOf);
}

/** Those of the fields that `source` lacks are removed. */
export function withFieldsOf(source: Workout, fields: readonly (keyof Workout)[], target: Workout): Workout {
  return { ...omit(target, fields), ...pick(source, fields) } as Workout;
}

/** Its workout stays the very same object if the steps add nothing to it. */
export function withSteps(assembly: Assembly, steps: readonly Step[], exerciseOf: ExerciseLookup): Assembly {
  const applied = steps.reduce((sofar, step) => apply(sofar, step, exerciseOf), assembly);
  return { ...applied, steps: [...assembly.steps, ...steps] };
}

/** Makes a workout from its steps. Importing adds a step and removing takes one out, so the two always agree. */
export function assemble([first, ...rest]: readonly Step[], exerciseOf: ExerciseLookup): Assembly {
  if (!first) throw new Error('A workout needs a step.');
  return withSteps(startWith(first, exerciseOf), rest, exerciseOf);
}
