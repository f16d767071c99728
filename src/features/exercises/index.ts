import { createElement } from 'react';
import type { Exercise } from '@/domain/model';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';
import type { PickerOptions } from './ExercisePicker';

const ExercisePicker = lazyComponent(async () => (await import('./ExercisePicker')).ExercisePicker);

/** The ids that were picked, in the order they were tapped. Empty if the picker was dismissed. */
export async function pickExercises(options: PickerOptions = {}): Promise<string[]> {
  return (
    (await openOverlay<string[]>((onPick) => createElement(ExercisePicker, { ...options, onPick }))) ?? []
  );
}

export const ExerciseBrowser = lazyComponent(async () => (await import('./ExerciseBrowser')).ExerciseBrowser);

/** Opens the Exercise Editor on an exercise or a draft. Resolves with what was saved, if anything. */
export async function editExercise(exercise: Exercise): Promise<Exercise | undefined> {
  return (await import('./ExerciseEditor')).openExerciseEditor(exercise);
}

/** Opens the unit, rest and standing note of any exercise, built-in or not. */
export async function editPreferences(exercise: Exercise): Promise<void> {
  const { PreferencesEditor } = await import('./PreferencesEditor');
  await openOverlay(() => createElement(PreferencesEditor, { exercise }));
}
