import type { Workout } from '@/domain/model';
export function PlayerDock(_props: { workout: Workout; entryId: string | undefined }): null {
  return null;
}
