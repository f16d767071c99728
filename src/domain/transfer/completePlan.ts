import { firstBy } from 'remeda';
import type { Entry, ExerciseLookup, Workout } from '../model';
import { totalsOf } from '../summary/lines';
import { allSets } from '../workout/entries';
import { withPlanKept } from '../workout/sets';
import { clipNotes } from './clip';

/** An activity of less than this share of the plan, such as the ride to work, is not the planned one. */
const LEAST_SHARE = 0.5;

function shareDone(plan: Workout, done: Workout): number {
  const planned = totalsOf(allSets(plan.entries));
  const actual = totalsOf(allSets(done.entries));
  if (planned.distanceM && actual.distanceM) return actual.distanceM / planned.distanceM;
  const seconds = done.durationSec ?? actual.durationSec;
  return planned.durationSec && seconds ? Math.max(seconds / planned.durationSec, LEAST_SHARE) : 1;
}

/** A gym log is the planned workout only if they have an exercise in common. */
function isOtherLifting(plan: Workout, done: Workout): boolean {
  const lifts = done.entries.filter(({ sets }) => sets.some((set) => set.reps));
  const isPlanned = ({ exerciseId }: Entry): boolean =>
    plan.entries.some((entry) => entry.exerciseId === exerciseId);
  return lifts.length > 0 && plan.entries.length > 0 && !lifts.some(isPlanned);
}

/** The workout planned on the same day that this one most nearly is. */
export function planFor(done: Workout, day: readonly Workout[]): Workout | undefined {
  const candidates = day.filter(
    (plan) =>
      plan.status === 'planned' &&
      plan.typeId === done.typeId &&
      shareDone(plan, done) >= LEAST_SHARE &&
      !isOtherLifting(plan, done),
  );
  return firstBy(candidates, (plan) => Math.abs(Math.log(shareDone(plan, done))));
}

function joinNotes(...notes: string[]): string {
  return clipNotes([...new Set(notes)].filter(Boolean).join('\n'));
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
    exerciseId: logged.exerciseId,
    restSec: logged.restSec ?? planned.restSec,
    notes: joinNotes(planned.notes, logged.notes),
    sets: [...sets, ...plannedSets.slice(sets.length)],
  };
}

/** The planned workout, completed with what was done. Its name, its notes and its plan all stay. */
export function completePlan(plan: Workout, done: Workout, exerciseOf: ExerciseLookup): Workout {
  const open = new Set(plan.entries);
  // A watch says "Run" where the plan says "Easy Run".
  const isSameSport = (a: Entry, b: Entry): boolean => {
    const [first, second] = [exerciseOf(a.exerciseId), exerciseOf(b.exerciseId)];
    return first.measure !== 'strength' && first.measure === second.measure && first.typeId === second.typeId;
  };
  const entries = done.entries.map((logged) => {
    const planned =
      [...open].find(({ exerciseId }) => exerciseId === logged.exerciseId) ??
      (done.entries.length === 1 ? [...open].find((entry) => isSameSport(entry, logged)) : undefined);
    if (!planned) return logged;
    open.delete(planned);
    return logAgainst(planned, logged);
  });
  const { id, name, categoryId, templateId } = plan;
  return {
    ...plan,
    ...done,
    ...{ id, name, categoryId, templateId },
    notes: joinNotes(plan.notes, done.notes),
    entries: [...entries, ...[...open].map(asNotDone)],
  };
}
