import type { Core } from './Core';
import type { RestStore } from './RestStore';

export class PlayerStore {
  constructor(
    readonly core: Core,
    readonly rest: RestStore,
  ) {}

  get isActive(): boolean {
    return this.core.db.get('player') !== null;
  }

  logStopwatch(): void {}
}
