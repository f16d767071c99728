import { computed, makeObservable, reaction, runInAction } from 'mobx';
import type { Entry, PlayerState, Workout } from '@/domain/model';
import { endOf, pause, resume } from '@/domain/player/clock';
import { cuesOf } from '@/domain/player/cues';
import { currentStep, firstPhase } from '@/domain/player/phases';
import { complete, skip, type Playing } from '@/domain/player/play';
import { startingStep, type PlayRules } from '@/domain/player/programme';
import { withRound } from '@/domain/player/rounds';
import {
  catchUpOrAsk,
  countUnseen,
  logUnseen,
  runningSet,
  unwatchedBetween,
  type RunningSet,
} from '@/domain/player/unattended';
import type { Step } from '@/domain/session/order';
import { restSecondsOf } from '@/domain/session/rest';
import { allSets } from '@/domain/workout/entries';
import type { Cue } from '@/platform/types';
import type { Core } from './Core';
import type { CueSource } from './CueStore';
import type { Commit } from './data/Database';
import type { RestStore } from './RestStore';

/** The last seconds of a countdown are sounded, this long before its end. */
const COUNT_IN_MS = [3000, 2000, 1000];

type Move = (player: PlayerState, entries: Entry[], now: number, rules: PlayRules) => Playing;

/** Plays timed work and logs it. Only the current phase is stored, and the rest follows from the sets. */
export class PlayerStore implements CueSource {
  readonly rules: PlayRules;
  /** Sets that the clock logged while the app was not in front, since the user last logged one in person. */
  private unwatchedIds: string[] = [];
  private countIn: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly core: Core,
    private readonly rest: RestStore,
  ) {
    const { catalog, settings, db } = core;
    this.rules = {
      exerciseOf: catalog.exercise,
      restOf: (entry) => restSecondsOf(entry, catalog.exercise(entry.exerciseId), settings.current),
    };
    makeObservable(this, { current: computed, cues: computed });
    core.cues.addSource(this);
    core.lifetime.add(
      // Forgets a player whose workout or set is gone, so that an undo cannot bring it back.
      reaction(
        () => db.get('player') !== null && this.current === null,
        (isOrphaned) => isOrphaned && db.commit({ player: null }),
        { fireImmediately: true },
      ),
      // The set being played may be ticked in the list.
      reaction(
        () => this.current?.workout.entries,
        () => this.settle(),
      ),
      reaction(
        () => this.current && endOf(this.current.player),
        (end) => this.countInTo(end),
        { fireImmediately: true },
      ),
      () => this.countInTo(null),
    );
  }

  /** The player lasts only while its set is in a live workout. */
  get current(): { player: PlayerState; workout: Workout; step: Step } | null {
    const player = this.core.db.get('player');
    const workout = player && this.core.workouts.get(player.workoutId);
    if (!player || workout?.status !== 'in_progress') return null;
    const step = currentStep(player, workout.entries);
    return step ? { player, workout, step } : null;
  }

  /** How many sets went by while the player was left running, and wait for `logUnseen` or `stop`. */
  get unseenCount(): number {
    if (!this.current?.player.askedAt) return 0;
    const { player, workout } = this.current;
    return countUnseen(player, workout.entries, this.core.device.now(), this.rules);
  }

  get cues(): Cue[] {
    if (!this.current) return [];
    const { player, workout } = this.current;
    const sound = this.core.settings.current.restSound;
    return cuesOf(player, workout.entries, this.rules).map((cue) => ({ ...cue, sound }));
  }

  /** The set that `start` would begin with, if this exercise has timed work left. */
  startingStep(workout: Workout, entryId: string | undefined): Step | undefined {
    const isLive = workout.status === 'in_progress';
    return isLive && entryId ? startingStep(workout.entries, entryId, this.rules) : undefined;
  }

  /** Plays from this exercise on, in place of any rest that is running. */
  start(workout: Workout, entryId: string): void {
    const step = this.startingStep(workout, entryId);
    if (!step) return;
    const player = firstPhase(workout.id, workout.entries, step, this.core.device.now());
    this.unwatchedIds = [];
    runInAction(() => {
      this.rest.dismissEnded();
      this.core.db.commit({ player, restTimer: null });
    });
  }

  pause(): void {
    this.move((player, entries, now) => ({ player: pause(player, now), entries }));
  }

  resume(): void {
    this.move((player, entries, now) => ({ player: resume(player, now), entries }));
  }

  /** Logs the set with the time it took, and moves on. */
  complete(): void {
    this.move(complete);
    this.unwatchedIds = [];
  }

  skip(): void {
    this.move(skip);
  }

  /** What is logged stays, and the set being played stays unticked. */
  stop(): Commit | null {
    return this.move((_player, entries) => ({ player: null, entries }));
  }

  /** The ticked sets that nobody saw end. Someone who comes back only to stop may not have done them. */
  unwatchedSetIds(): string[] {
    const sets = allSets(this.current?.workout.entries ?? []);
    return sets.flatMap(({ id, done }) => (done && this.unwatchedIds.includes(id) ? id : []));
  }

  logUnseen(): void {
    this.move(logUnseen);
  }

  countRound(): void {
    const { clock, newId } = this.core;
    const group = this.current?.step.entry.group;
    if (!group) return;
    this.move((player, entries) => ({ player, entries: withRound(entries, group.id, clock.now(), newId) }));
  }

  runningSetIn(workoutId: string): RunningSet | null {
    if (this.current?.workout.id !== workoutId) return null;
    return runningSet(this.current.player, this.current.workout.entries, this.core.device.now());
  }

  settle(): void {
    this.move((player, entries) => ({ player, entries }));
  }

  /** Catches up with the clock, makes the move, and saves the player together with what it logged. */
  private move(move: Move): Commit | null {
    if (!this.current) return null;
    const { db, device, workouts } = this.core;
    const { player, workout } = this.current;
    const now = device.now();
    const due = catchUpOrAsk(player, workout.entries, now, this.rules);
    this.unwatchedIds.push(...unwatchedBetween(workout.entries, due.entries, now));
    // A tap that finds the player left running was not an answer to the question that this raises.
    const isNewlyAsked = due.player?.askedAt !== player.askedAt;
    const next = due.player && !isNewlyAsked ? move(due.player, due.entries, now, this.rules) : due;
    if (next.entries !== workout.entries) {
      return workouts.update(workout.id, () => ({ ...workout, entries: next.entries }), {
        player: next.player,
      });
    }
    return next.player === player ? null : db.commit({ player: next.player });
  }

  private countInTo(end: number | null): void {
    const { alerts, device, settings } = this.core;
    this.countIn.forEach(clearTimeout);
    const moments = end === null ? [] : COUNT_IN_MS.map((ms) => end - ms).filter((at) => at > device.now());
    this.countIn = moments.map((at) =>
      setTimeout(() => {
        // A timer that slept through its moment has nothing to count down to.
        const isOnTime = device.lifecycle.isForeground() && device.now() - at < 500;
        if (isOnTime) alerts.signal('tick', { sound: settings.current.restSound });
      }, at - device.now()),
    );
  }
}
