import type { OriginStep, Workout, WrittenField } from '../model';

/** One thing that went into a workout: the user's own plan or log, a file's record of it, or an edit. */
export type Step = OriginStep & { workout: Workout };

export type FileRecord = Extract<Step, { serial: number }>;

export type Edit = Extract<Step, { kind: 'edit' }>;

export const isRecord = (step: Step): step is FileRecord => 'serial' in step;

export const isEdit = (step: Step): step is Edit => step.kind === 'edit';

export function hasEditOf(field: WrittenField, steps: readonly Step[]): boolean {
  return steps.some((step) => isEdit(step) && step.fields.includes(field));
}

/** A workout with the steps that made it, and what they say may give way to a better record. */
export interface Assembly {
  workout: Workout;
  steps: readonly Step[];
  /** The fields that the user gave. */
  ownFields: readonly WrittenField[];
  /** Absent once the user has logged or changed a set. */
  setsFrom?: FileRecord['kind'];
  /** No file gave it a name. */
  isUnnamed?: boolean;
  /** What was planned, before a record was logged against it. */
  plan?: Workout;
}
