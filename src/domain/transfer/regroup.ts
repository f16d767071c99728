import type { ExerciseLookup } from '../model';
import { misfitWithPlan } from './completePlan';
import { isSameWorkout, misfitWithLogged, outlineOf, type Outline } from './duplicates';
import { hasEditOf, isEdit, isRecord, type FileRecord, type Step } from './steps';

function belongsWith(record: FileRecord, step: Step, exerciseOf: ExerciseLookup): boolean {
  const outline = (each: Step): Outline =>
    outlineOf({ workout: each.workout, setsFrom: isRecord(each) ? each.kind : undefined }, exerciseOf);
  const [a, b] = [outline(record), outline(step)];
  if (step.workout.status === 'planned') return misfitWithPlan(record.workout, step.workout) !== undefined;
  // They were found on one date, though the user may have moved the workout between them.
  return (
    isSameWorkout({ ...a, date: b.date }, b) || (step.kind === 'own' && misfitWithLogged(a, b) !== undefined)
  );
}

/** Sorts what is left of a workout's steps into workouts: without a triathlon's file, its legs come apart. */
export function regroup(steps: readonly Step[], exerciseOf: ExerciseLookup): Step[][] {
  if (steps.every(isEdit)) return [];
  // Edited sets stay whole, so a leg that came apart from them would count twice, or undo its deletion.
  if (hasEditOf('entries', steps)) return [[...steps]];
  const rest = [...steps];
  const group: Step[] = [];
  function fits(step: Step): boolean {
    const members = group.filter((member) => !isEdit(member));
    if (!isRecord(step) || members.length === 0) return true;
    return members.some((member) => belongsWith(step, member, exerciseOf));
  }
  for (let at = 0; at >= 0; at = rest.findIndex(fits)) group.push(...rest.splice(at, 1));
  return [group, ...regroup(rest, exerciseOf)];
}
