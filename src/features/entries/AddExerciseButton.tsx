import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Button } from '@/ui/Button';
import { pickExercises } from '../exercises';
import { useStores } from '../useStores';
import type { EntriesEditor } from './editor';

interface AddExerciseButtonProps {
  editor: EntriesEditor;
  onAdded: (entryId: string) => void;
}

export const AddExerciseButton = memo(function AddExerciseButton({
  editor,
  onAdded,
}: AddExerciseButtonProps) {
  const { workouts } = useStores();
  async function add(): Promise<void> {
    const added = await workouts.newEntries(await pickExercises());
    if (!added[0]) return;
    editor.change((entries) => [...entries, ...added]);
    onAdded(added[0].id);
  }
  return <Button large label="Add exercise" icon={Plus} onPress={add} />;
});
