import { sum, uniqueBy } from 'remeda';
import { adviceOnMinutes } from '../duration';
import type { NewId } from '../lists';
import type {
  Amounts,
  Entry,
  Exercise,
  ExerciseLookup,
  Instant,
  IsoDate,
  UnitSystem,
  Workout,
} from '../model';
import { problemWithPace } from '../pace';
import { timingOf } from '../player/programme';
import { stepsOf } from '../session/order';
import { describeEntry } from '../workout/describe';
import { allSets, newEntry } from '../workout/entries';
import { isPaced } from '../workout/groups';
import { fieldsOf, newSet } from '../workout/sets';
import { newWorkout } from '../workout/workouts';

/** A workout of one exercise and one ticked set, that nobody planned. It keeps only what the exercise measures. */
export function unplannedWorkout(
  { exercise, date, amounts }: { exercise: Exercise; date: IsoDate; amounts: Amounts },
  now: Instant,
  newId: NewId,
): Workout {
  const measured = Object.fromEntries(fieldsOf(exercise).map((field) => [field, amounts[field]]));
  const entry = { ...newEntry(exercise.id, newId), sets: [newSet(newId, { ...measured, done: true })] };
  return newWorkout({
    id: newId(),
    date,
    name: exercise.name,
    typeId: exercise.typeId,
    status: 'completed',
    finishedAt: now,
    entries: [entry],
  });
}

/** How long a workout with an AMRAP or EMOM took, by their clocks. Undefined where any ticked work has no time. */
export function secondsOnTheClock(entries: readonly Entry[]): number | undefined {
  const done = stepsOf(entries).filter(({ set }) => set.done);
  if (!done.some(({ entry }) => isPaced(entry.group))) return undefined;
  const parts = uniqueBy(done, ({ entry: { group }, set }) => (group?.kind === 'amrap' ? group.id : set.id));
  const seconds = parts.map(
    (step) => (isPaced(step.entry.group) ? timingOf(step).seconds : step.set.durationSec) ?? 0,
  );
  return seconds.includes(0) ? undefined : sum(seconds);
}

/** The message for a form that would log nothing, or the impossible; null when it is fine. */
export function problemWithAmounts(exercise: Exercise, amounts: Amounts): string | null {
  if (fieldsOf(exercise).some((field) => field !== 'weightKg' && amounts[field]))
    return problemWithPace(amounts, exercise.typeId);
  return {
    strength: 'Enter the reps.',
    endurance: 'Enter a distance or a duration.',
    time: 'Enter a duration.',
  }[exercise.measure];
}

export function problemWithPaces(entries: readonly Entry[], exerciseOf: ExerciseLookup): string | null {
  for (const { exerciseId, sets } of entries) {
    const { name, typeId } = exerciseOf(exerciseId);
    const problem = sets.map((set) => set.done && problemWithPace(set, typeId)).find(Boolean);
    if (problem) return `${name}: ${problem}`;
  }
  return null;
}

export function problemWithSets(entries: readonly Entry[], exerciseOf: ExerciseLookup): string | null {
  const sets = allSets(entries);
  const isUnticked = sets.length > 0 && !sets.some((set) => set.done);
  return isUnticked ? 'Tick at least one set.' : problemWithPaces(entries, exerciseOf);
}

/** Two digits typed in the field are seconds, where a whole workout's were surely meant as minutes. */
export function problemWithTotalTime({ durationSec, entries }: Workout): string | null {
  return durationSec && durationSec < 100 && durationSec !== secondsOnTheClock(entries)
    ? `That is too short for a workout. ${adviceOnMinutes(durationSec)}`
    : null;
}

export function problemWithDate(date: IsoDate, today: IsoDate): string | null {
  return date > today ? 'Choose today or an earlier day.' : null;
}

/** Whether climb is worth asking for: not in a pool, on a track or under a bar. */
export function canClimb({ measure, distanceScale }: Exercise): boolean {
  return measure === 'endurance' && !distanceScale;
}

/** What will be logged of an entry, in one line. */
export function describeLogged(entry: Entry, exercise: Exercise, appSystem: UnitSystem): string {
  const sets = entry.sets.filter((set) => set.done);
  return sets.length > 0 ? describeEntry({ ...entry, sets }, exercise, appSystem) : 'Not done';
}
