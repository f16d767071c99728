import type { Core } from './Core';

export class GoalStore {
  constructor(readonly core: Core) {}
}
