import { observer } from 'mobx-react-lite';
import { formatNearDate, localDateOf } from '@/domain/calendar';
import type { ImportRecord } from '@/domain/model';
import { countOf, joinDetails } from '@/domain/text';
import { removeImport } from '@/state/transfer/removeImport';
import { Button } from '@/ui/Button';
import { Divided, ListRow } from '@/ui/ListRow';
import { confirm } from '@/ui/overlay/dialogs';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { withProgress } from './withProgress';

export const PastImportsSheet = observer(function PastImportsSheet() {
  const stores = useStores();
  const dismiss = useDismiss();
  const offerUndo = useUndo();

  async function remove({ id, replaced }: ImportRecord): Promise<void> {
    const hasLater = stores.db.get('imports').at(-1)?.id !== id;
    const sentences = [
      'Its workouts are deleted, with any changes that you made to them.',
      replaced.length > 0 &&
        'Workouts that it completed or added to go back to how they were, but keep your changes.',
      hasLater && 'If a later file held any of the same workouts, import it again to get them back.',
    ];
    const isSure = await confirm({
      title: 'Remove this import?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Remove import',
      destructive: true,
    });
    if (!isSure) return;
    const commit = await withProgress('Removing the import', (job) => removeImport(stores, id, job));
    if (!commit) return;
    dismiss();
    offerUndo('Import removed', commit);
  }

  return (
    <Sheet title="Past imports">
      <Divided>
        {stores.db
          .get('imports')
          .toReversed()
          .map((record) => (
            <ListRow
              key={record.id}
              title={record.title}
              subtitle={joinDetails(
                countOf(record.workoutCount, 'workout'),
                formatNearDate(localDateOf(record.importedAt), stores.clock.today),
              )}
              trailing={
                <Button label="Remove" aria-label={`Remove ${record.title}`} onPress={() => remove(record)} />
              }
            />
          ))}
      </Divided>
    </Sheet>
  );
});
