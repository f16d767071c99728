import type { ExerciseLookup, WorkoutTemplate, WorkoutType } from '../model';
import { createSearch, type Search } from './search';

/** A template is also found by its sport and by the exercises in it. */
export function createTemplateSearch(
  templates: readonly WorkoutTemplate[],
  exerciseOf: ExerciseLookup,
  typeOf: (id: string) => WorkoutType,
): Search<WorkoutTemplate> {
  return createSearch(templates, ({ typeId, entries }) =>
    [typeOf(typeId), ...entries.map(({ exerciseId }) => exerciseOf(exerciseId))]
      .map(({ name }) => name)
      .join(' '),
  );
}
