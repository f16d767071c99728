import { omit, unique } from 'remeda';
import { removeById, upsert } from '../lists';
import type { Exercise, ImportRecord, Workout } from '../model';
import type { WorkoutLine } from '../summary/lines';
import type { Corrections, Match } from './matches';
import { hiddenExerciseIdsIn, recordLinesOf } from './recordLines';

interface LibraryChange {
  created: Exercise[];
  /** An exercise of the user's is remembered too, so that later files find it after it is renamed. */
  remembered: ImportRecord['matches'];
}

/** What to keep of an import's matches, given the workouts that it stores. */
export function libraryChangeOf(
  matches: readonly Match[],
  corrections: Corrections,
  workouts: readonly Workout[],
  imports: readonly ImportRecord[],
): LibraryChange {
  const shown = new Set(workouts.flatMap(({ entries }) => entries.map(({ exerciseId }) => exerciseId)));
  const hidden = new Set(workouts.flatMap((workout) => hiddenExerciseIdsIn(recordLinesOf(workout))));
  const earlier = new Map(imports.flatMap((each) => each.matches).map((each) => [each.key, each.exerciseId]));
  const kept = matches.filter(({ isNew, exercise: { id } }) => !isNew || shown.has(id) || hidden.has(id));
  const created = unique(kept.flatMap(({ exercise, isNew }) => (isNew ? exercise : [])));
  return {
    // A watch's guess that gave way to a gym log is not worth a place in the pickers.
    created: created.map((exercise) =>
      shown.has(exercise.id) ? omit(exercise, ['archived']) : { ...exercise, archived: true },
    ),
    remembered: kept
      .filter(({ key, exercise }) => corrections.has(key) || !exercise.isBuiltIn)
      .filter(({ key, exercise }) => earlier.get(key) !== exercise.id)
      .map(({ key, exercise }) => ({ key, exerciseId: exercise.id })),
  };
}

/** The other imports. The next one takes over the matches and the exercises that imported workouts still use. */
export function importsWithout(
  removed: ImportRecord,
  imports: readonly ImportRecord[],
  lines: readonly WorkoutLine[],
): ImportRecord[] {
  const used = exerciseIdsUsedBy(lines.filter(({ records }) => records));
  const heir = imports[imports.indexOf(removed) + 1];
  const others = removeById(imports, removed.id);
  if (!heir) return others;
  return upsert(others, {
    ...heir,
    createdExerciseIds: [
      ...removed.createdExerciseIds.filter((id) => used.has(id)),
      ...heir.createdExerciseIds,
    ],
    matches: [...removed.matches.filter(({ exerciseId }) => used.has(exerciseId)), ...heir.matches],
  });
}

export function exerciseIdsUsedBy(lines: readonly WorkoutLine[]): Set<string> {
  return new Set(
    lines.flatMap(({ exercises, records }) => [
      ...exercises.map(({ exerciseId }) => exerciseId),
      ...hiddenExerciseIdsIn(records),
    ]),
  );
}
