import { when } from 'mobx';
import type { Commit } from '@/state/data/Database';
import { hideToast, showToast } from '@/ui/toast';
import { useStores } from './useStores';

/** Says what was done and offers Undo, for as long as the records stay as the commit left them. */
export function useUndo(): (title: string, commit: Commit, afterUndo?: () => void) => void {
  const { db } = useStores();
  return (title, commit, afterUndo) => {
    const undo = (): void => {
      if (db.undo(commit)) afterUndo?.();
    };
    const stopWatching = when(() => !db.canUndo(commit), hideToast);
    showToast({ title, action: { label: 'Undo', onPress: undo }, onHide: stopWatching });
  };
}
