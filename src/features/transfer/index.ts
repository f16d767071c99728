import type { Stores } from '@/state/Stores';
export function DataSection(): null {
  return null;
}
export function saveBackup(_stores: Stores): Promise<void> {
  return Promise.resolve();
}
export function saveSetAside(_stores: Stores): Promise<void> {
  return Promise.resolve();
}
