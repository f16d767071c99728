import { lazyComponent } from '@/ui/lazyComponent';

export const GoalsScreen = lazyComponent(async () => (await import('./GoalsScreen')).GoalsScreen);
export const GoalScreen = lazyComponent(async () => (await import('./GoalScreen')).GoalScreen);
export const GoalMoveRow = lazyComponent(async () => (await import('./GoalMoveRow')).GoalMoveRow);
