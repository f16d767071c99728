import { computed, makeObservable, runInAction } from 'mobx';
import { firstBy } from 'remeda';
import { removeById, updateById } from '@/domain/lists';
import type { Workout } from '@/domain/model';
import { withLoadsResolved } from '@/domain/session/loads';
import { stepsOf } from '@/domain/session/order';
import { restSecondsOf } from '@/domain/session/rest';
import { withWarmUpsLoaded } from '@/domain/session/warmUps';
import { allSets, updateSet, withoutHiddenAmounts } from '@/domain/workout/entries';
import { withBlanksFilled } from '@/domain/workout/lastTime';
import { finish, hasBegun, start, tickRemaining } from '@/domain/workout/status';
import type { Core } from './Core';
import type { Commit } from './data/Database';
import type { RestStore } from './RestStore';

const DOUBLE_TAP_MS = 500;

/** Training a workout: Start, ticking sets, Finish. */
export class SessionStore {
  constructor(
    private readonly core: Core,
    private readonly rest: RestStore,
  ) {
    makeObservable(this, { current: computed });
  }

  /** The workout in progress that was started last. */
  get current(): Workout | undefined {
    const live = this.core.db.live.flatMap(({ id }) => this.core.workouts.get(id) ?? []);
    return firstBy(live, [(workout) => workout.startedAt ?? '', 'desc']);
  }

  /** The workout with each load that is planned as a share of the 1RM turned into a weight. */
  withLoads(workout: Workout): Workout {
    const { catalog, db, settings } = this.core;
    const entries = workout.entries.map((entry) =>
      withLoadsResolved(
        entry,
        catalog.exercise(entry.exerciseId),
        db.exerciseSummaries[entry.exerciseId],
        settings.current,
      ),
    );
    return { ...workout, entries };
  }

  /** The workout as it is to be done: loads resolved, and blanks filled from whichever last times are loaded. */
  readied(workout: Workout): Workout {
    const { workouts, catalog, settings } = this.core;
    const entries = this.withLoads(workout).entries.map((entry) => {
      const filled = withBlanksFilled(entry, workouts.lastTimeOf(entry, workout.entries));
      const exercise = catalog.exercise(entry.exerciseId);
      return withWarmUpsLoaded(withoutHiddenAmounts(filled, exercise), exercise, settings.current);
    });
    return { ...workout, entries };
  }

  /** Starts a workout, or reopens a completed one. */
  start(id: string): Commit {
    const { workouts, clock } = this.core;
    return workouts.update(id, (workout) =>
      start(hasBegun(workout) ? workout : this.readied(workout), clock.now()),
    );
  }

  /** Logs what the set shows, and in a live workout starts the rest that follows it. */
  tick(workoutId: string, setId: string): void {
    const { db, workouts, catalog, settings, clock } = this.core;
    const workout = workouts.get(workoutId);
    const step = stepsOf(workout?.entries ?? []).find(({ set }) => set.id === setId);
    if (!workout || !step || step.set.done) return;

    const { entry, endsRound } = step;
    const isLive = workout.status === 'in_progress';
    // While the player runs, it gives the rests itself.
    const isRestDue = endsRound && db.get('player')?.workoutId !== workoutId;
    const seconds = isRestDue
      ? restSecondsOf(entry, catalog.exercise(entry.exerciseId), settings.current)
      : 0;
    const restTimer = this.rest.timerFor({ workoutId, entryId: entry.id, setId }, seconds);
    const ticked = updateSet(entry, setId, (set) => ({
      ...set,
      done: true,
      doneAt: isLive ? clock.now() : null,
    }));
    runInAction(() => {
      this.rest.dismissEnded();
      const entries = updateById(workout.entries, entry.id, () => ticked);
      workouts.update(workoutId, () => ({ ...workout, entries }), isLive ? { restTimer } : {});
    });
  }

  untick(workoutId: string, entryId: string, setId: string): void {
    const { workouts, device } = this.core;
    // A tick can open the next exercise under the thumb, where the second half of a double tap then lands.
    const isSlip = allSets(removeById(workouts.get(workoutId)?.entries ?? [], entryId)).some(
      ({ doneAt }) => doneAt && Math.abs(device.now() - Date.parse(doneAt)) < DOUBLE_TAP_MS,
    );
    if (isSlip) return;
    workouts.updateEntries(workoutId, (entries) =>
      updateById(entries, entryId, (entry) =>
        updateSet(entry, setId, (set) => ({ ...set, done: false, doneAt: null })),
      ),
    );
  }

  /** Null if the workout is not in progress, as on a second tap. */
  finish(id: string, { tickRest = false } = {}): Commit | null {
    const { workouts, catalog, clock } = this.core;
    if (workouts.get(id)?.status !== 'in_progress') return null;
    return workouts.update(id, (workout) =>
      finish(tickRest ? tickRemaining(workout) : workout, clock.now(), catalog.exercise),
    );
  }
}
