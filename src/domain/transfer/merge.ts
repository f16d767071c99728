import { pick, pickBy } from 'remeda';
import { OUTCOME_FIELDS, type ExerciseLookup, type Workout, type WrittenField } from '../model';
import { joinNotes } from './clip';
import { coversMore, outlineOf } from './duplicates';
import { mergeEntries } from './mergeEntries';
import type { Assembly } from './steps';

/**
 * One workout from two records of it. `kept` gains what it lacks, and gives up only what an import wrote.
 * It is returned itself when there is nothing to gain.
 */
export function merge(kept: Assembly, other: Assembly, exerciseOf: ExerciseLookup): Assembly {
  const [ours, theirs] = [kept.workout, other.workout];
  const isImported = (field: WrittenField): boolean => !kept.ownFields.includes(field);
  const { entries, isOtherRicher } = mergeEntries(kept, other, exerciseOf);
  const covers = (whole: Assembly, part: Assembly): boolean =>
    coversMore(outlineOf(whole, exerciseOf), outlineOf(part, exerciseOf));
  // The name and the figures of a triathlon's swim are not the triathlon's.
  const wasOneLeg = isOtherRicher && covers(other, kept);
  const hasBetterName = !other.isUnnamed && (isOtherRicher || (kept.isUnnamed && !covers(kept, other)));
  const takesName = isImported('name') && (wasOneLeg || hasBetterName);
  const notes = joinNotes(ours.notes, theirs.notes);

  const gains: Partial<Workout> = pickBy(
    pick(theirs, OUTCOME_FIELDS),
    (value, field) => Boolean(value) && isImported(field) && (wasOneLeg || !ours[field]),
  );
  if (gains.startedAt) gains.finishedAt = theirs.finishedAt;
  if (notes !== ours.notes) gains.notes = notes;
  if (entries !== ours.entries) gains.entries = entries;
  if (isOtherRicher && isImported('typeId')) gains.typeId = theirs.typeId;
  if (takesName) gains.name = theirs.name;
  if (Object.keys(gains).length === 0) return kept;
  return {
    ...kept,
    workout: { ...ours, ...gains },
    setsFrom: isOtherRicher ? other.setsFrom : kept.setsFrom,
    isUnnamed: takesName ? other.isUnnamed : kept.isUnnamed,
  };
}
