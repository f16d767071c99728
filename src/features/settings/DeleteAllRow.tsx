import type { ReactElement } from 'react';
import { files } from '@/platform/files';
import { ListRow } from '@/ui/ListRow';
import { ask } from '@/ui/overlay/dialogs';
import { showToast } from '@/ui/toast';
import { saveBackup } from '../transfer';
import { useShowInWeek } from '../useShowInWeek';
import { useStores } from '../useStores';

function askToDelete(): Promise<'delete' | 'backUp' | 'cancel' | undefined> {
  return ask({
    title: 'Delete all data?',
    message:
      'Every workout, goal, template, exercise and setting of yours is erased from this device. This cannot be undone. A PRO subscription is kept.',
    answers: [
      { label: 'Delete everything', value: 'delete', look: 'danger' },
      { label: 'Save a backup first', value: 'backUp' },
      { label: 'Cancel', value: 'cancel' },
    ],
  });
}

export function DeleteAllRow(): ReactElement {
  const stores = useStores();
  const showInWeek = useShowInWeek();

  async function deleteAll(): Promise<void> {
    let answer = await askToDelete();
    while (answer === 'backUp') {
      await saveBackup(stores);
      answer = await askToDelete();
    }
    if (answer !== 'delete') return;
    try {
      await stores.db.replaceAll();
    } catch {
      showToast({
        title: 'Nothing was deleted',
        message: 'Storage could not be written. Free some space and try again.',
      });
      return;
    }
    showInWeek(stores.clock.today);
    files.clearCopies();
    showToast({ title: 'All data deleted' });
  }

  return <ListRow title="Delete all data" tone="danger" onPress={deleteAll} />;
}
