import { DEFAULT_TYPE_ID } from '../library/builtIn';
import type { NewId } from '../lists';
import type { Entry, ExerciseLookup, IsoDate, Workout, WorkoutTemplate } from '../model';
import { allSets, freshEntries } from './entries';
import { differsFromPlan, type CopyBasis } from './sets';
import { withDurationFollowing } from './timing';

export function newWorkout(values: Pick<Workout, 'id' | 'date' | 'name'> & Partial<Workout>): Workout {
  return {
    typeId: DEFAULT_TYPE_ID,
    categoryId: null,
    status: 'planned',
    startedAt: null,
    finishedAt: null,
    notes: '',
    templateId: null,
    entries: [],
    ...values,
  };
}

type Plan = Pick<Workout, 'name' | 'typeId' | 'categoryId' | 'notes' | 'entries'>;

function workoutFrom(plan: Plan, date: IsoDate, newId: NewId, basis?: CopyBasis): Workout {
  const { name, typeId, categoryId, notes } = plan;
  return newWorkout({
    id: newId(),
    date,
    name,
    typeId,
    categoryId,
    notes,
    entries: freshEntries(plan.entries, newId, basis),
  });
}

/** A lift that was cut short has only its done sets. Repeats, and an exercise that was left out whole, keep their plan. */
function entriesAsDone({ entries, status }: Workout): Entry[] {
  return entries.map((entry) => {
    const done = entry.sets.filter((set) => set.done);
    return status === 'completed' && done.some((set) => set.reps) ? { ...entry, sets: done } : entry;
  });
}

/** Whether "Use what I did" would change the copies of these workouts. */
export function hasLogsApartFromPlan(workouts: readonly Workout[]): boolean {
  return workouts.some((workout) => {
    const sets = allSets(workout.entries);
    return sets.some(differsFromPlan) || allSets(entriesAsDone(workout)).length < sets.length;
  });
}

/** A planned copy on `date`: the plan and the notes, and nothing of how it went. */
export function plannedCopy(workout: Workout, date: IsoDate, newId: NewId, basis?: CopyBasis): Workout {
  const { templateId, typeChosen } = workout;
  const entries = basis === 'done' ? entriesAsDone(workout) : workout.entries;
  return {
    ...workoutFrom({ ...workout, entries }, date, newId, basis),
    templateId,
    ...(typeChosen && { typeChosen }),
  };
}

export function workoutFromTemplate(template: WorkoutTemplate, date: IsoDate, newId: NewId): Workout {
  return { ...workoutFrom(template, date, newId), templateId: template.id, typeChosen: true };
}

/** Replaces the entries. Until a type is chosen, it follows a change of the first exercise. */
export function withEntries(workout: Workout, entries: Entry[], exerciseOf: ExerciseLookup): Workout {
  const firstId = entries[0]?.exerciseId;
  const follows = !workout.typeChosen && firstId && firstId !== workout.entries[0]?.exerciseId;
  const typeId = follows ? exerciseOf(firstId).typeId : workout.typeId;
  return withDurationFollowing(workout, { ...workout, entries, typeId }, exerciseOf);
}
