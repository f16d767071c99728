import { lazyComponent } from '@/ui/lazyComponent';

export { useWorkoutActions } from './useWorkoutActions';

export const WorkoutScreen = lazyComponent(async () => (await import('./WorkoutScreen')).WorkoutScreen);
export const TemplateScreen = lazyComponent(async () => (await import('./TemplateScreen')).TemplateScreen);
