import { files } from '@/platform/files';
import type { Stores } from '@/state/Stores';
import { csvFile } from '@/state/transfer/csvFile';
import { withProgress } from './withProgress';

export async function saveCsv(stores: Stores): Promise<void> {
  const file = await withProgress('Making the CSV', (job) => csvFile(stores, job));
  if (file) await files.save(file);
}
