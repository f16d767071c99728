import { firstBy, unique } from 'remeda';
import type { Entry, ExerciseLookup } from '../model';
import { totalsOf } from '../summary/lines';
import { allSets } from '../workout/entries';
import { joinNotes } from './clip';
import { entriesAfter, hasReps } from './completePlan';
import { isShortOf, sportsDoneIn } from './duplicates';
import { OTHER_ACTIVITY } from './sports';
import { isRecord, type Assembly } from './steps';

const distanceOf = (entries: readonly Entry[]): number => totalsOf(allSets(entries)).distanceM;

/** The whole distance beats a part of it, and then laps beat a total. A tie keeps the first. */
function isFiner(second: readonly Entry[], first: readonly Entry[]): boolean {
  const [firstM, secondM] = [distanceOf(first), distanceOf(second)];
  if (isShortOf(secondM, firstM)) return false;
  return isShortOf(firstM, secondM) || allSets(second).length > allSets(first).length;
}

/** What one record says was done. */
interface Content {
  assembly: Assembly;
  entries: Entry[];
  /** The entries that are runs, rides and the like. */
  legs: Entry[];
  sports: string[];
  isGymLog: boolean;
  hasLifts: boolean;
  /** A sport with no name may be any of the other record's. */
  isVague: boolean;
  legsLike(entry: Entry): Entry[];
}

function contentOf(assembly: Assembly, exerciseOf: ExerciseLookup): Content {
  const entries = assembly.workout.entries.flatMap((entry) => {
    const sets = entry.sets.filter((set) => set.done);
    return sets.length > 0 ? { ...entry, sets } : [];
  });
  const sportOf = ({ exerciseId }: Entry): string => exerciseOf(exerciseId).typeId;
  const legs = entries.filter(({ exerciseId }) => exerciseOf(exerciseId).measure === 'endurance');
  return {
    assembly,
    entries,
    legs,
    sports: unique(entries.map(sportOf)),
    isGymLog: assembly.setsFrom === 'gymLog' && legs.length < entries.length,
    hasLifts: entries.some(hasReps),
    isVague: assembly.workout.typeId === 'other' || legs.some((leg) => sportOf(leg) === 'other'),
    legsLike: (entry: Entry) => legs.filter((leg) => sportOf(leg) === sportOf(entry)),
  };
}

/** What was typed into a gym log beats a watch's guesses, and those beat an activity with no sets. */
function richerOf(first: Content, second: Content): Content {
  return firstBy(
    isFiner(second.entries, first.entries) ? [second, first] : [first, second],
    [({ isGymLog }) => isGymLog, 'desc'],
    [({ hasLifts }) => hasLifts, 'desc'],
    [({ sports }) => sports.length, 'desc'],
    [({ entries }) => entries.some(({ exerciseId }) => exerciseId !== OTHER_ACTIVITY), 'desc'],
  );
}

/** Where both records have the one run, it comes from the one with its laps, whichever is richer otherwise. */
function finerLeg(leg: Entry, kept: Content, other: Content): Entry {
  const [[ours, ...moreOurs], [theirs, ...moreTheirs]] = [kept.legsLike(leg), other.legsLike(leg)];
  if (!ours || !theirs || moreOurs.length + moreTheirs.length > 0) return leg;
  const finer = isFiner([theirs], [ours]) ? theirs : ours;
  const notes = joinNotes(ours.notes, theirs.notes);
  return notes === finer.notes ? finer : { ...finer, notes };
}

function missingFrom(base: Content, rest: Content, exerciseOf: ExerciseLookup): Entry[] {
  const { workout, steps } = base.assembly;
  // A sport that an earlier record had and the workout lacks was deleted or moved out.
  const recorded = steps.filter(isRecord).flatMap((record) => [...sportsDoneIn(record.workout, exerciseOf)]);
  const knownSports = [...base.sports, ...recorded, workout.typeId, 'other'];
  return rest.entries.filter((entry) =>
    rest.legs.includes(entry)
      ? !base.isVague && !knownSports.includes(exerciseOf(entry.exerciseId).typeId)
      : rest.isGymLog && !base.hasLifts && hasReps(entry),
  );
}

/**
 * The entries of two records of one workout: the richer one's, and what only the other has.
 * The user's own sets are only ever added to. With nothing to gain, they are `kept`'s very entries.
 */
export function mergeEntries(
  kept: Assembly,
  other: Assembly,
  exerciseOf: ExerciseLookup,
): { entries: Entry[]; isOtherRicher: boolean } {
  const { workout, plan, setsFrom } = kept;
  const [ours, theirs] = [contentOf(kept, exerciseOf), contentOf(other, exerciseOf)];
  if (!setsFrom && !plan) {
    const missing = missingFrom(ours, theirs, exerciseOf);
    return {
      entries: missing.length > 0 ? [...workout.entries, ...missing] : workout.entries,
      isOtherRicher: false,
    };
  }
  const isOtherRicher = richerOf(ours, theirs) === theirs;
  const [base, rest] = isOtherRicher ? [theirs, ours] : [ours, theirs];
  const done = [
    ...base.entries.map((entry) => (base.legs.includes(entry) ? finerLeg(entry, ours, theirs) : entry)),
    ...missingFrom(base, rest, exerciseOf),
  ];
  if (done.every((entry, index) => entry === ours.entries[index])) {
    return { entries: workout.entries, isOtherRicher: false };
  }
  return { entries: plan ? entriesAfter(plan, done, exerciseOf) : done, isOtherRicher };
}
