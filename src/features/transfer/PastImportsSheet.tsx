import { observer } from 'mobx-react-lite';
import { formatNearDate, localDateOf } from '@/domain/calendar';
import type { ImportRecord } from '@/domain/model';
import { countOf, joinDetails } from '@/domain/text';
import { heldCount } from '@/domain/transfer/holdings';
import { countRemoval, removeImport } from '@/state/transfer/removeImport';
import { Button } from '@/ui/Button';
import { Divided, ListRow } from '@/ui/ListRow';
import { confirm } from '@/ui/overlay/dialogs';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { describeRemoval } from './describe';
import { withProgress } from './withProgress';

export const PastImportsSheet = observer(function PastImportsSheet() {
  const stores = useStores();
  const dismiss = useDismiss();
  const offerUndo = useUndo();

  async function remove({ id }: ImportRecord): Promise<void> {
    const counts = await countRemoval(stores, id);
    const isSure = await confirm({
      title: 'Remove this import?',
      message: describeRemoval(counts),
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
                countOf(heldCount(record), 'workout'),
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
