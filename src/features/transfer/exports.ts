import { files } from '@/platform/files';
import type { Stores } from '@/state/Stores';
import { backupFile, noteBackup, setAsideFile } from '@/state/transfer/backups';
import { confirm } from '@/ui/overlay/dialogs';
import { withProgress } from './withProgress';

function confirmSaved(): Promise<boolean> {
  return confirm({
    title: 'Did you save the backup?',
    message: 'The app cannot see where it went. It is safest somewhere other than this phone.',
    confirmLabel: 'Yes, it is saved',
    cancelLabel: 'Not yet',
  });
}

export async function saveBackup(stores: Stores): Promise<void> {
  const file = await withProgress('Making a backup', (job) => backupFile(stores, job));
  if (!file) return;
  if ((await files.save(file)) === 'saved' || (await confirmSaved())) noteBackup(stores);
}

export async function saveSetAside(stores: Stores): Promise<void> {
  await files.save(await setAsideFile(stores));
}
