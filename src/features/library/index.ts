import { lazyComponent } from '@/ui/lazyComponent';
import type { WorkoutTemplate } from '@/domain/model';
export const LibraryScreen = lazyComponent(async () => (await import('./LibraryScreen')).LibraryScreen);
export const ExerciseScreen = lazyComponent(async () => (await import('./ExerciseScreen')).ExerciseScreen);
export const ManageKindsScreen = lazyComponent(
  async () => (await import('./ManageKindsScreen')).ManageKindsScreen,
);
export function pickTemplate(): Promise<WorkoutTemplate | undefined> {
  return Promise.resolve(undefined);
}
export function useSaveAsTemplate(): (
  source: Pick<WorkoutTemplate, 'name' | 'typeId' | 'categoryId' | 'notes' | 'entries'>,
) => Promise<void> {
  return () => Promise.resolve();
}
