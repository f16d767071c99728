import { observer } from 'mobx-react-lite';
import { countOf } from '@/domain/text';
import type { PickedFile } from '@/platform/fileTypes';
import type { Stores } from '@/state/Stores';
import { ImportDraft } from '@/state/transfer/ImportDraft';
import { Button } from '@/ui/Button';
import { openOverlay, useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { useUndo } from '../useUndo';
import { ImportDetails } from './ImportDetails';
import { ImportQuestions } from './ImportQuestions';
import { ImportSamples, ImportTotals } from './ImportSummary';
import { readWithProgress, withProgress } from './withProgress';

const ImportButton = observer(function ImportButton({ draft }: { draft: ImportDraft }) {
  const dismiss = useDismiss();
  const offerUndo = useUndo();
  const workouts = countOf(draft.workoutCount, 'workout');

  async function save(): Promise<void> {
    const commit = await withProgress('Saving your workouts', (job) => draft.save(job));
    if (!commit) return;
    dismiss();
    offerUndo(`${workouts} imported`, commit);
  }

  if (draft.workoutCount === 0 && !draft.isUpdating) return <Button large label="Done" onPress={dismiss} />;
  return (
    <Button large look="primary" label={`Import ${workouts}`} disabled={draft.isUpdating} onPress={save} />
  );
});

export async function previewImport(stores: Stores, files: readonly PickedFile[]): Promise<void> {
  const draft = await readWithProgress('Reading your workouts', 'Nothing was imported', (job) =>
    ImportDraft.open(stores, files, job),
  );
  if (!draft) return;
  const sources = draft.sources.join(', ');
  const [title, subtitle] =
    draft.sources.length === 1 ? [`Import from ${sources}`, draft.title] : [`Import ${draft.title}`, sources];
  await openOverlay(() => (
    <Sheet title={title} subtitle={subtitle} footer={<ImportButton draft={draft} />}>
      <ImportTotals draft={draft} />
      <ImportQuestions draft={draft} />
      <ImportSamples draft={draft} />
      <ImportDetails draft={draft} />
    </Sheet>
  ));
}
