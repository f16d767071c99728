import type { ExerciseLookup } from '../model';
import { misfitWithPlan } from './completePlan';
import { isSameWorkout, misfitWithLogged, outlineOf, shareSportDone, type Outline } from './duplicates';
import { isRecord, type FileRecord, type Step } from './steps';

function belongsWith(record: FileRecord, step: Step, exerciseOf: ExerciseLookup): boolean {
  const outline = (each: Step): Outline =>
    outlineOf({ workout: each.workout, setsFrom: isRecord(each) ? each.kind : undefined }, exerciseOf);
  const [a, b] = [outline(record), outline(step)];
  // Edited sets stay whole, so a leg that they hold would be counted twice as a workout of its own.
  if (step.kind === 'edit') return shareSportDone(a, b);
  if (step.workout.status === 'planned') return misfitWithPlan(record.workout, step.workout) !== undefined;
  // They were found on one date, though the user may have moved the workout between them.
  return (
    isSameWorkout({ ...a, date: b.date }, b) || (step.kind === 'own' && misfitWithLogged(a, b) !== undefined)
  );
}

/** Sorts what is left of a workout's steps into workouts: without a triathlon's file, its legs come apart. */
export function regroup(steps: readonly Step[], exerciseOf: ExerciseLookup): Step[][] {
  const rest = [...steps];
  const group: Step[] = [];
  const fits = (step: Step): boolean =>
    !isRecord(step) || group.some((member) => belongsWith(step, member, exerciseOf));
  for (let at = rest.findIndex(({ kind }) => kind !== 'edit'); at >= 0; at = rest.findIndex(fits)) {
    group.push(...rest.splice(at, 1));
  }
  return group.length > 0 ? [group, ...regroup(rest, exerciseOf)] : [];
}
