import type { Workout } from '@/domain/model';
export function RecapCard(): null {
  return null;
}
export function useLogAsDone(): (workout: Workout) => Promise<void> {
  return () => Promise.resolve();
}
