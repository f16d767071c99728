import { createElement } from 'react';
import type { WorkoutTemplate } from '@/domain/model';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';

export { useSaveAsTemplate } from './useSaveAsTemplate';

export const LibraryScreen = lazyComponent(async () => (await import('./LibraryScreen')).LibraryScreen);
export const ExerciseScreen = lazyComponent(async () => (await import('./ExerciseScreen')).ExerciseScreen);
export const ManageKindsScreen = lazyComponent(
  async () => (await import('./ManageKindsScreen')).ManageKindsScreen,
);

const TemplatePicker = lazyComponent(async () => (await import('./TemplatePicker')).TemplatePicker);

export function pickTemplate(): Promise<WorkoutTemplate | undefined> {
  return openOverlay<WorkoutTemplate>((onPick) => createElement(TemplatePicker, { onPick }));
}
