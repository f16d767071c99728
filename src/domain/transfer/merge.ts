import { omit, pick, pickBy } from 'remeda';
import { OUTCOME_FIELDS, type ExerciseLookup, type Workout } from '../model';
import { joinNotes } from './clip';
import { sportsDoneIn } from './duplicates';
import { mergeEntries } from './mergeEntries';
import type { Traced } from './provenance';

/**
 * One workout from two records of it. `kept` gains what it lacks, and gives up only what an import wrote.
 * It is returned itself when there is nothing to gain.
 */
export function merge(kept: Traced, other: Traced, exerciseOf: ExerciseLookup): Traced {
  const [ours, theirs] = [kept.workout, other.workout];
  const { entries, isOtherRicher } = mergeEntries(kept, other, exerciseOf);
  const givesWay = isOtherRicher && kept.isSummaryImported;
  // The name and the figures of a triathlon's swim are not the triathlon's.
  const moreSports = sportsDoneIn(theirs, exerciseOf).size - sportsDoneIn(ours, exerciseOf).size;
  const wasOneLeg = givesWay && moreSports > 0;
  const takesName = wasOneLeg || (!other.isUnnamed && (givesWay || (kept.isUnnamed && moreSports >= 0)));

  const gains: Partial<Workout> = pickBy(
    pick(theirs, OUTCOME_FIELDS),
    (value, field) => Boolean(value) && (wasOneLeg || !ours[field]),
  );
  if (gains.startedAt) gains.finishedAt = theirs.finishedAt;
  if (theirs.notes && !ours.notes) gains.notes = theirs.notes;
  if (entries !== ours.entries) gains.entries = entries;
  if (givesWay) gains.typeId = theirs.typeId;
  if (takesName) gains.name = theirs.name;
  if (Object.keys(gains).length === 0) return kept;
  return {
    ...kept,
    workout: { ...ours, ...gains, importId: theirs.importId },
    setsFrom: isOtherRicher ? other.setsFrom : kept.setsFrom,
    isUnnamed: takesName ? other.isUnnamed : kept.isUnnamed,
    isByHand: kept.isByHand && !gains.startedAt,
  };
}

/** A record without those of its legs that stay workouts of their own, and without the totals that count them. */
export function withoutLegs(whole: Traced, legs: readonly Traced[], exerciseOf: ExerciseLookup): Traced {
  if (legs.length === 0) return whole;
  const sports = legs.flatMap(({ workout }) => [...sportsDoneIn(workout, exerciseOf)]);
  const entries = whole.workout.entries.filter(
    ({ exerciseId }) => !sports.includes(exerciseOf(exerciseId).typeId),
  );
  return { ...whole, workout: { ...omit(whole.workout, ['durationSec', 'climbM']), entries } };
}

export function withNotesOf(legs: readonly Workout[], whole: Traced): Traced {
  if (legs.length === 0) return whole;
  const notes = joinNotes(whole.workout.notes, ...legs.map((leg) => leg.notes));
  return { ...whole, workout: { ...whole.workout, notes } };
}
