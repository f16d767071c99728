import type { Exercise } from '../model';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from './labels';
import { createSearch, type Search } from './search';

/** An exercise is also found by its equipment and its main muscle. */
function keywordsOf({ measure, equipment, muscles: [muscle] = [] }: Exercise): string {
  const isLift = measure === 'strength';
  return [isLift && equipment && EQUIPMENT_LABELS[equipment], muscle && MUSCLE_LABELS[muscle]]
    .filter(Boolean)
    .join(' ');
}

export function createExerciseSearch(exercises: readonly Exercise[]): Search<Exercise> {
  return createSearch(exercises, keywordsOf);
}
