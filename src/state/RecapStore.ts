import { action, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { omit } from 'remeda';
import type { Workout } from '@/domain/model';
import type { ExerciseSummaries } from '@/domain/summary/exerciseSummaries';
import { moveWorkout, putWorkouts } from '@/domain/workout/days';
import type { Core } from './Core';
import type { Commit } from './data/Database';
import type { GoalStore } from './GoalStore';
import type { SessionStore } from './SessionStore';

/** The two ways to complete a workout, and the summary that follows either. */
export class RecapStore {
  private latest: { workoutId: string; bestsBefore: ExerciseSummaries } | null = null;

  constructor(
    private readonly core: Core,
    private readonly goals: GoalStore,
    private readonly session: SessionStore,
  ) {
    makeObservable<this, 'latest'>(this, { latest: observableRef, finish: action, dismiss: action });
    core.lifetime.add(
      reaction(
        () => core.db.generation,
        () => this.dismiss(),
      ),
    );
  }

  /** The workout to sum up, with the bests that stood before it. It goes once reopened, undone or deleted. */
  get shown(): { workout: Workout; bestsBefore: ExerciseSummaries } | null {
    const workout = this.latest && this.core.workouts.get(this.latest.workoutId);
    return this.latest && workout?.status === 'completed'
      ? { workout, bestsBefore: this.latest.bestsBefore }
      : null;
  }

  finish(workoutId: string, options: { tickRest: boolean }): void {
    const bestsBefore = this.core.db.exerciseSummaries;
    if (this.session.finish(workoutId, options)) this.show(workoutId, bestsBefore);
  }

  /** Saves a workout that was completed without a timer, moving it if it was planned for another day. */
  async log(workout: Workout): Promise<Commit> {
    const { db, workouts } = this.core;
    const bestsBefore = db.exerciseSummaries;
    const planned = workouts.get(workout.id) ?? workout;
    const commit = await workouts.changeDays([planned.date, workout.date], (days) =>
      putWorkouts(planned.date === workout.date ? days : moveWorkout(days, planned, workout.date), [workout]),
    );
    this.show(workout.id, bestsBefore);
    return commit;
  }

  /** Null takes the rating back. */
  rate(workoutId: string, effort: number | null): void {
    this.core.workouts.update(workoutId, (workout) =>
      effort === null ? omit(workout, ['effort']) : { ...workout, effort },
    );
  }

  dismiss(): void {
    this.latest = null;
  }

  private show(workoutId: string, bestsBefore: ExerciseSummaries): void {
    runInAction(() => (this.latest = { workoutId, bestsBefore }));
    // The summary stands without its goals, and the Goals tab reports a failure to read them.
    this.goals.load().catch(() => undefined);
  }
}
