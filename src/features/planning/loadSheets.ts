import type * as Sheets from './sheets';

/** The sheets, their rules and the plans stay out of the first bundle. */
export function loadSheets(): Promise<typeof Sheets> {
  return import('./sheets');
}
