import type { Commit } from '@/state/data/Database';
import { dismissAllOverlays } from '@/ui/overlay/overlays';
import { useUndo } from '../useUndo';

/** Ends a preview: makes its change, closes the sheets and offers Undo. */
export function useApply(): (title: string, change: Promise<Commit>) => Promise<void> {
  const offerUndo = useUndo();
  return async (title, change) => {
    const commit = await change;
    dismissAllOverlays();
    offerUndo(title, commit);
  };
}
