import type { Core } from './Core';
import type { GoalStore } from './GoalStore';
import type { SessionStore } from './SessionStore';

export class RecapStore {
  constructor(
    readonly core: Core,
    readonly goals: GoalStore,
    readonly session: SessionStore,
  ) {}

  finish(workoutId: string, options: { tickRest: boolean }): void {
    this.session.finish(workoutId, options);
  }
}
