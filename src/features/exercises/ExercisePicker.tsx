import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { countOf } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/fields/Chip';
import { Sheet } from '@/ui/overlay/Sheet';
import { useStores } from '../useStores';
import { ExerciseBrowser } from './ExerciseBrowser';
import { openExerciseEditor } from './ExerciseEditor';

export interface PickerOptions {
  title?: string;
  /** Leaves out the mode for picking several. */
  single?: boolean;
}

export function ExercisePicker(props: PickerOptions & { onPick: (ids: string[]) => void }): ReactElement {
  const { title = 'Exercises', single, onPick } = props;
  const { library } = useStores();
  /** Undefined while one tap picks and closes. */
  const [checkedIds, setCheckedIds] = useState<string[]>();

  function finish(ids: string[]): void {
    onPick(ids);
    library.notePicked(ids);
  }

  function press(id: string): void {
    if (!checkedIds) finish([id]);
    else
      setCheckedIds(
        checkedIds.includes(id) ? checkedIds.filter((other) => other !== id) : [...checkedIds, id],
      );
  }

  async function create(): Promise<void> {
    const saved = await openExerciseEditor(library.newExercise());
    if (saved) press(saved.id);
  }

  return (
    <Sheet
      full
      title={title}
      actions={<Button label="New" aria-label="New exercise" icon={Plus} onPress={create} />}
      footer={
        checkedIds && (
          <Button
            large
            look="primary"
            label={
              checkedIds.length > 0 ? `Add ${countOf(checkedIds.length, 'exercise')}` : 'Tap the ones to add'
            }
            disabled={checkedIds.length === 0}
            onPress={() => finish(checkedIds)}
          />
        )
      }
    >
      <ExerciseBrowser
        onPress={press}
        checkedIds={checkedIds}
        chips={
          !single && (
            <Chip
              label="Several"
              aria-label="Pick several"
              icon={ListChecks}
              isOn={checkedIds !== undefined}
              onPress={() => setCheckedIds(checkedIds ? undefined : [])}
            />
          )
        }
      />
    </Sheet>
  );
}
