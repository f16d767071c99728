import { files } from '@/platform/files';
import type { Stores } from '@/state/Stores';
import { backupFile, setAsideFile, shareBackup } from '@/state/transfer/backups';
import { withProgress } from './withProgress';

export async function saveBackup(stores: Stores): Promise<void> {
  const file = await withProgress('Making a backup', (job) => backupFile(stores, job));
  if (file) await shareBackup(stores, files, file);
}

export async function saveSetAside(stores: Stores): Promise<void> {
  await files.save(await setAsideFile(stores));
}
