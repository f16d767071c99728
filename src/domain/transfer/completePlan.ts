import { firstBy, pick, sumBy } from 'remeda';
import { OUTCOME_FIELDS, type Entry, type ExerciseLookup, type Workout } from '../model';
import { likelySeconds } from '../pace';
import { totalsOf } from '../summary/lines';
import { allSets } from '../workout/entries';
import { withPlanKept } from '../workout/sets';
import { joinNotes } from './clip';

/** An activity of less than this share of the plan, such as the ride to work, is not the planned one. */
const LEAST_SHARE = 0.5;

export const hasReps = ({ sets }: Entry): boolean => sets.some((set) => set.reps);

function shareDone(plan: Workout, done: Workout): number {
  // The planks of a lifting day say nothing of its length.
  if (done.entries.some(hasReps)) return 1;
  const planned = totalsOf(allSets(plan.entries));
  const actual = totalsOf(allSets(done.entries));
  if (planned.distanceM && actual.distanceM) return actual.distanceM / planned.distanceM;
  const seconds = done.durationSec ?? actual.durationSec;
  return planned.durationSec && seconds ? seconds / planned.durationSec : 1;
}

/** A gym log is the planned workout only if they have an exercise in common. */
function isOtherLifting(plan: Workout, done: Workout): boolean {
  const lifts = done.entries.filter(hasReps);
  const isPlanned = ({ exerciseId }: Entry): boolean =>
    plan.entries.some((entry) => entry.exerciseId === exerciseId);
  return lifts.length > 0 && plan.entries.length > 0 && !lifts.some(isPlanned);
}

/** How far a workout is from a plan of its day: 0 if it is just that, and undefined if it cannot be. */
export function misfitWithPlan(done: Workout, plan: Workout): number | undefined {
  if (plan.status !== 'planned' || done.status !== 'completed') return undefined;
  if (plan.typeId !== done.typeId || isOtherLifting(plan, done)) return undefined;
  const share = shareDone(plan, done);
  return share >= LEAST_SHARE ? Math.abs(Math.log(share)) : undefined;
}

function asNotDone(entry: Entry): Entry {
  return { ...entry, sets: entry.sets.map(withPlanKept) };
}

/** The logged sets, each beside the plan for its place. Planned sets beyond them stay, unticked. */
function logAgainst(planned: Entry, logged: Entry): Entry {
  const plannedSets = asNotDone(planned).sets;
  const sets = logged.sets.map((set, index) => {
    const plan = plannedSets[index]?.planned;
    return plan ? { ...set, planned: plan } : set;
  });
  return {
    ...planned,
    restSec: logged.restSec ?? planned.restSec,
    notes: joinNotes(planned.notes, logged.notes),
    sets: [...sets, ...plannedSets.slice(sets.length)],
  };
}

/**
 * The part of a plan that a lone activity stands for. A watch says "Run" where the plan has a warm-up and a
 * "Tempo Run", so it is the longest part in that sport. A whole session is not one of its repeats,
 * poses or planks.
 */
function mainPartFor(activity: Entry, plan: Workout, exerciseOf: ExerciseLookup): Entry | undefined {
  const { measure, typeId } = exerciseOf(activity.exerciseId);
  const parts = plan.entries.filter(({ exerciseId }) => {
    const exercise = exerciseOf(exerciseId);
    if (exercise.id === activity.exerciseId) return true;
    const isAlike = exercise.measure === measure && exercise.typeId === typeId;
    return isAlike && (measure === 'endurance' || (measure === 'time' && plan.entries.length === 1));
  });
  const secondsOf = ({ sets }: Entry): number => sumBy(sets, (set) => likelySeconds(set, typeId));
  const main = firstBy(parts, [secondsOf, 'desc']);
  return main?.exerciseId === activity.exerciseId || main?.sets.length === 1 ? main : undefined;
}

/** A plan's entries with what was done logged against them. */
export function entriesAfter(plan: Workout, done: readonly Entry[], exerciseOf: ExerciseLookup): Entry[] {
  const [lone, ...others] = done;
  const main = lone && others.length === 0 && mainPartFor(lone, plan, exerciseOf);
  if (main) return plan.entries.map((entry) => (entry === main ? logAgainst(main, lone) : asNotDone(entry)));
  const open = new Set(plan.entries);
  const entries = done.map((logged) => {
    const planned = [...open].find(({ exerciseId }) => exerciseId === logged.exerciseId);
    if (!planned) return logged;
    open.delete(planned);
    return logAgainst(planned, logged);
  });
  return [...entries, ...[...open].map(asNotDone)];
}

/** The planned workout, completed with what was done. Its name, its notes and its plan all stay. */
export function completePlan(plan: Workout, done: Workout, exerciseOf: ExerciseLookup): Workout {
  return {
    ...plan,
    ...pick(done, ['status', ...OUTCOME_FIELDS]),
    notes: joinNotes(plan.notes, done.notes),
    entries: entriesAfter(plan, done.entries, exerciseOf),
  };
}
