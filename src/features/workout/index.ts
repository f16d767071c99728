import { lazyComponent } from '@/ui/lazyComponent';
import type { Workout } from '@/domain/model';
export const WorkoutScreen = lazyComponent(async () => (await import('./WorkoutScreen')).WorkoutScreen);
export const TemplateScreen = lazyComponent(async () => (await import('./TemplateScreen')).TemplateScreen);
export function useWorkoutActions(): {
  open: (workout: Workout) => void;
  start: (workout: Workout) => void;
  showMenu: (workout: Workout) => Promise<void>;
} {
  return { open: () => undefined, start: () => undefined, showMenu: () => Promise.resolve() };
}
