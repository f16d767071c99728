import type { Workout } from '../model';

/** What imports need to know of a file's record, without loading the workout that it is part of. */
export interface RecordLine {
  /** The same whenever its file is read. */
  id: string;
  serial: number;
  /** Its exercises that a richer record hides. They return if that one is removed. */
  hiddenExerciseIds?: string[];
}

const exerciseIdsIn = ({ entries }: Workout): string[] => entries.map(({ exerciseId }) => exerciseId);

export function recordLinesOf(workout: Workout): RecordLine[] | undefined {
  return workout.origin?.steps.flatMap((step) => {
    if (!('serial' in step)) return [];
    const { serial, workout: recorded = workout } = step;
    const shown = new Set(exerciseIdsIn(workout));
    const hidden = exerciseIdsIn(recorded).filter((id) => !shown.has(id));
    return { id: recorded.id, serial, ...(hidden.length > 0 && { hiddenExerciseIds: hidden }) };
  });
}

export function hiddenExerciseIdsIn(records: readonly RecordLine[] = []): string[] {
  return records.flatMap(({ hiddenExerciseIds = [] }) => hiddenExerciseIds);
}
