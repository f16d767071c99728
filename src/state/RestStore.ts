import { action, computed, makeObservable, observableRef, reaction } from 'mobx';
import { instantOf } from '@/domain/calendar';
import type { RestTimer } from '@/domain/model';
import { nextStep } from '@/domain/session/order';
import type { Cue } from '@/platform/types';
import type { Core } from './Core';
import type { CueSource } from './CueStore';

/** The rest between sets. Only its end is stored, so it is right after a lock or a kill. */
export class RestStore implements CueSource {
  /** The rest that just ended in front of the user, until the next one starts or it is dismissed. */
  ended: Cue | null = null;

  constructor(private readonly core: Core) {
    makeObservable(this, {
      ended: observableRef,
      timer: computed,
      nextLabel: computed,
      settle: action,
      dismissEnded: action,
    });
    core.cues.addSource(this);
    core.lifetime.add(
      // Forgets a timer whose set is gone, so that an undo cannot bring it back.
      reaction(
        () => core.db.get('restTimer') !== null && this.timer === null,
        (isOrphaned) => isOrphaned && this.skip(),
        { fireImmediately: true },
      ),
      reaction(
        () => core.db.live.length,
        () => this.dismissEnded(),
      ),
    );
  }

  /** A rest lasts only while the set that began it stays ticked in a live workout. */
  get timer(): RestTimer | null {
    const timer = this.core.db.get('restTimer');
    const workout = timer && this.core.workouts.get(timer.workoutId);
    if (!timer || workout?.status !== 'in_progress') return null;
    const entry = workout.entries.find(({ id }) => id === timer.entryId);
    return entry?.sets.some((set) => set.id === timer.setId && set.done) ? timer : null;
  }

  /** "Next set: Squat". */
  get nextLabel(): string {
    const entries = (this.timer && this.core.workouts.get(this.timer.workoutId)?.entries) ?? [];
    const entry = nextStep(entries)?.entry ?? entries.find(({ id }) => id === this.timer?.entryId);
    return entry ? `Next set: ${this.core.catalog.exercise(entry.exerciseId).name}` : '';
  }

  get cues(): Cue[] {
    if (!this.timer) return [];
    const { notificationId: id, endsAt } = this.timer;
    const sound = this.core.settings.current.restSound;
    return [{ id, at: Date.parse(endsAt), title: 'Rest over', body: this.nextLabel, sound }];
  }

  /** A timer to commit with the tick that starts it. No rest gives none, which ends a running one. */
  timerFor(tick: Pick<RestTimer, 'workoutId' | 'entryId' | 'setId'>, seconds: number): RestTimer | null {
    if (seconds === 0) return null;
    const now = this.core.device.now();
    return {
      ...tick,
      startedAt: instantOf(now),
      endsAt: instantOf(now + seconds * 1000),
      notificationId: `rest-${this.core.newId()}`,
    };
  }

  adjust(seconds: number): void {
    if (!this.timer) return;
    const endsAt = Math.max(Date.parse(this.timer.endsAt) + seconds * 1000, this.core.device.now());
    this.core.db.commit({ restTimer: { ...this.timer, endsAt: instantOf(endsAt) } });
  }

  skip(): void {
    if (this.core.db.get('restTimer')) this.core.db.commit({ restTimer: null });
  }

  settle(now: number, isNews: boolean): void {
    const [cue] = this.cues;
    if (!cue || cue.at > now) return;
    this.ended = isNews ? cue : null;
    this.skip();
  }

  dismissEnded(): void {
    this.ended = null;
  }
}
