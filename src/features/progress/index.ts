import { lazyComponent } from '@/ui/lazyComponent';
export const HistorySearchScreen = lazyComponent(
  async () => (await import('./HistorySearchScreen')).HistorySearchScreen,
);
export function ExerciseHistory(_props: { exerciseId: string }): null {
  return null;
}
