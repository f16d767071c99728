import { omit, pick } from 'remeda';
import { WRITTEN_FIELDS, type ExerciseLookup, type Workout, type WrittenField } from '../model';
import { allSets } from '../workout/entries';
import { measuredSeconds } from '../workout/timing';
import { completePlan } from './completePlan';
import { merge } from './merge';
import { isEdit, isRecord, type Assembly, type Edit, type FileRecord, type Step } from './steps';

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

/** An edit may outlive the record that it was made on, and must then make sense on what is left. */
function fieldsToTake({ fields, workout: edited }: Edit, { status, durationSec }: Workout): WrittenField[] {
  // Having been reopened does not make a plan begun.
  if (!fields.includes('entries'))
    return fields.filter((field) => field !== 'status' || status !== 'planned');
  const withSets: WrittenField[] = [...fields, 'status', 'typeId'];
  const setsLastLonger = measuredSeconds(edited.entries) > (durationSec ?? Infinity);
  return setsLastLonger ? [...withSets, 'durationSec'] : withSets;
}

function withEdit(assembly: Assembly, edit: Edit): Assembly {
  return {
    ...assembly,
    workout: withFieldsOf(edit.workout, fieldsToTake(edit, assembly.workout), assembly.workout),
    ownFields: [...assembly.ownFields, ...edit.fields],
    ...(edit.fields.includes('entries') && { setsFrom: undefined, plan: undefined }),
  };
}

function apply(assembly: Assembly, step: Step, exerciseOf: ExerciseLookup): Assembly {
  if (isEdit(step)) return withEdit(assembly, step);
  const { workout, ownFields } = assembly;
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
export function assemble(steps: readonly Step[], exerciseOf: ExerciseLookup): Assembly {
  const base = steps.find((step) => !isEdit(step));
  if (!base) throw new Error('Edits alone make no workout.');
  const start = startWith(base, exerciseOf);
  if (base === steps[0]) return withSteps(start, steps.slice(1), exerciseOf);
  // The edits of a removed record are laid on the next one, which then adds to them as it did when it came.
  return withSteps({ ...start, steps: [] }, steps, exerciseOf);
}
