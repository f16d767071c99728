import { lazyComponent } from '@/ui/lazyComponent';

export const ProgressSegment = lazyComponent(async () => (await import('./ProgressSegment')).ProgressSegment);
export const ExerciseHistory = lazyComponent(async () => (await import('./ExerciseHistory')).ExerciseHistory);
export const HistorySearchScreen = lazyComponent(
  async () => (await import('./HistorySearchScreen')).HistorySearchScreen,
);
