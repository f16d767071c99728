import { observable, runInAction, type IObservableValue } from 'mobx';
import { observer } from 'mobx-react-lite';
import { Cancelled, createJob, type Job } from '@/formats/job';
import { Refusal } from '@/formats/limits';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/overlay/dialogs';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { ProgressBar } from '@/ui/ProgressBar';

/** Work that is over sooner than this shows no sheet, which would only flash. */
const QUIET_MS = 150;

interface ProgressSheetProps {
  title: string;
  done: IObservableValue<number>;
  onCancel: () => void;
}

const ProgressSheet = observer(function ProgressSheet({ title, done, onCancel }: ProgressSheetProps) {
  return (
    <Sheet title={title} footer={<Button large label="Cancel" onPress={onCancel} />}>
      <ProgressBar label={title} fraction={done.get()} />
    </Sheet>
  );
});

/**
 * Runs long work under a sheet that shows its progress. It gives undefined if the user stops it, which they can
 * until its last step: from there on, a save is made and is reported.
 */
export async function withProgress<T>(title: string, work: (job: Job) => Promise<T>): Promise<T | undefined> {
  const done = observable.box(0);
  const cancelling = new AbortController();
  let closeSheet: (() => void) | undefined;
  const timer = setTimeout(() => {
    void openOverlay((close) => {
      closeSheet = close;
      return <ProgressSheet title={title} done={done} onCancel={() => close()} />;
    }).then(() => cancelling.abort());
  }, QUIET_MS);
  try {
    return await work(createJob((share) => runInAction(() => done.set(share)), cancelling.signal));
  } catch (error) {
    if (error instanceof Cancelled) return undefined;
    throw error;
  } finally {
    clearTimeout(timer);
    closeSheet?.();
  }
}

/** Like `withProgress`, for reading a user's file: a refusal is explained, and gives undefined. */
export async function readWithProgress<T>(
  title: string,
  refusedTitle: string,
  read: (job: Job) => Promise<T>,
): Promise<T | undefined> {
  try {
    return await withProgress(title, read);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const answers = [{ label: 'OK', value: undefined, look: 'primary' as const }];
    return ask({ title: refusedTitle, message: error.message, answers });
  }
}
