import type { Stores } from '@/state/Stores';
import { lazyComponent } from '@/ui/lazyComponent';

export const DataSection = lazyComponent(async () => (await import('./DataSection')).DataSection);

export async function saveBackup(stores: Stores): Promise<void> {
  await (await import('./exports')).saveBackup(stores);
}

export async function saveSetAside(stores: Stores): Promise<void> {
  await (await import('./exports')).saveSetAside(stores);
}
