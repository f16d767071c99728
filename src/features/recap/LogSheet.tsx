import type { ComponentProps, ReactElement } from 'react';
import type { Workout } from '@/domain/model';
import { useDismiss } from '@/ui/overlay/overlays';
import { FormSheet } from '../FormSheet';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

interface LogSheetProps extends Omit<ComponentProps<typeof FormSheet>, 'onSave'> {
  /** The completed workout that the form describes. */
  build: () => Workout;
}

/** A form whose Save logs a workout, shows it on Week and offers Undo. */
export function LogSheet({ build, ...form }: LogSheetProps): ReactElement {
  const { recap } = useStores();
  const close = useDismiss();
  const offerUndo = useUndo();
  const showInWeek = useShowInWeek();

  async function save(): Promise<void> {
    const workout = build();
    const commit = await recap.log(workout);
    close();
    showInWeek(workout.date);
    offerUndo(`${workout.name} logged`, commit);
  }

  return <FormSheet {...form} onSave={save} />;
}
