import { useState, type ReactElement, type ReactNode } from 'react';
import type { Workout } from '@/domain/model';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Input';
import { confirmDiscard } from '@/ui/overlay/dialogs';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

interface LogSheetProps {
  title: string;
  subtitle?: string;
  isEdited: boolean;
  /** What keeps the form from being saved. It is repeated by Save, as its field may be out of view. */
  problem: string | null;
  /** The completed workout that the form describes. */
  build: () => Workout;
  children: ReactNode;
}

/** The frame of both forms: Save, and a question before typing is thrown away. */
export function LogSheet({ isEdited, problem, build, ...sheet }: LogSheetProps): ReactElement {
  const { recap } = useStores();
  const close = useDismiss();
  const offerUndo = useUndo();
  const showInWeek = useShowInWeek();
  const [wasRefused, setWasRefused] = useState(false);

  async function save(): Promise<void> {
    setWasRefused(problem !== null);
    if (problem) return;
    const workout = build();
    const commit = await recap.log(workout);
    close();
    showInWeek(workout.date);
    offerUndo(`${workout.name} logged`, commit);
  }

  async function dismiss(): Promise<void> {
    if (!isEdited || (await confirmDiscard())) close();
  }

  const footer = (
    <>
      <FieldError message={wasRefused ? problem : null} />
      <Button large look="primary" label="Save" onPress={save} />
    </>
  );
  return <Sheet {...sheet} footer={footer} onDismiss={dismiss} />;
}
