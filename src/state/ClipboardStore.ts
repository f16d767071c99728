import type { Core } from './Core';

export class ClipboardStore {
  constructor(readonly core: Core) {}
}
