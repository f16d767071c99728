import type { Core } from './Core';

export class HintStore {
  constructor(readonly core: Core) {}
}
