// The exercise cards that the workout editor, the template editor and the live screen share.
export { AddExerciseButton } from './AddExerciseButton';
export { useWorkoutEditor, type EntriesEditor } from './editor';
export { EntryCard, LIFT_AFTER_MS } from './EntryCard';
export { SetTable } from './SetTable';
export { useTyping } from './useTyping';
