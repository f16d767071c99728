import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { doNothing, sortBy } from 'remeda';
import type { AlertPermission, Alerts, Cue, Device } from '@/platform/types';
import type { Lifetime } from './Lifetime';

/** A cue that nobody was told of is still worth sounding for this long. */
const STILL_NEWS_MS = 60_000;
/** A timer that fires later than this was asleep, and the system has had its turn. */
const ON_TIME_MS = 3000;

/** Something that runs from stored times and has moments to announce. */
export interface CueSource {
  /** Observable. A cue stays listed until `settle` has dealt with it. */
  readonly cues: readonly Cue[];
  /** Moves on to `now`, so that no cue at or before it is left. */
  settle(now: number, isNews: boolean): void;
}

/**
 * Gives exactly one cue for each moment: a signal while the app is in front, and else the system's
 * notification, which is why all pending cues are always scheduled.
 */
export class CueStore {
  permission: AlertPermission | null = null;
  schedulingFailed = false;
  private readonly sources = observable.array<CueSource>([], { deep: false });
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly alerts: Alerts,
    private readonly device: Device,
    private readonly lifetime: Lifetime,
  ) {
    makeObservable<this, 'pending' | 'settleDue'>(this, {
      permission: observableRef,
      schedulingFailed: observableRef,
      pending: computed({ equals: compareStructural }),
      addSource: action,
      settleDue: action,
    });
  }

  /** Whether a cue will reach the user while the app is not in front. */
  get systemDelivers(): boolean {
    return this.permission?.notifications === 'granted' && !this.schedulingFailed;
  }

  addSource(source: CueSource): void {
    this.sources.push(source);
  }

  /** Call once, when every source has been added. */
  async start(): Promise<void> {
    const stopListening = this.device.lifecycle.onChange((isForeground) => {
      if (!isForeground) return;
      this.settleDue(false);
      void this.refreshPermission();
    });
    let hasEnded = false;
    this.lifetime.add(stopListening, () => {
      hasEnded = true;
      clearTimeout(this.timeout);
    });
    await this.readPermission();
    if (hasEnded) return;
    this.settleDue(false);
    this.lifetime.add(
      reaction(
        () => this.pending,
        () => void this.schedule(),
        { fireImmediately: true },
      ),
    );
  }

  async requestNotifications(): Promise<void> {
    await this.alerts.requestNotifications();
    await this.refreshPermission();
  }

  async requestExactAlarms(): Promise<void> {
    await this.alerts.requestExactAlarms();
    await this.refreshPermission();
  }

  private get pending(): Cue[] {
    return sortBy(
      this.sources.flatMap((source) => source.cues),
      (cue) => cue.at,
    );
  }

  private async refreshPermission(): Promise<void> {
    await this.readPermission();
    await this.schedule();
  }

  private async readPermission(): Promise<void> {
    const permission = await this.alerts.permission().catch(() => null);
    runInAction(() => (this.permission = permission));
  }

  private async schedule(): Promise<void> {
    this.wakeForNext();
    const cues = this.pending;
    const failed = await this.alerts.replaceCues(cues).then(
      () => false,
      () => true,
    );
    // An empty list schedules nothing, so it says nothing of whether scheduling works.
    if (cues.length > 0) runInAction(() => (this.schedulingFailed = failed));
  }

  private wakeForNext(): void {
    clearTimeout(this.timeout);
    const next = this.pending[0];
    if (!next) return;
    this.timeout = setTimeout(
      () => {
        // In the background the notification must be left to fire. The return to the app settles it.
        if (!this.device.lifecycle.isForeground()) return;
        this.settleDue(this.device.now() - next.at < ON_TIME_MS);
        this.wakeForNext();
      },
      Math.max(0, next.at - this.device.now()),
    );
  }

  private settleDue(wasWatching: boolean): void {
    const now = this.device.now();
    const latest = this.pending.findLast((cue) => cue.at <= now);
    if (!latest) return;
    const isRecent = now - latest.at < STILL_NEWS_MS;
    const isNews = wasWatching || (isRecent && !this.systemDelivers);
    if (isNews) this.alerts.signal('end', { sound: latest.sound });
    else if (isRecent) this.signalIfUndelivered(latest).catch(doNothing());
    for (const source of this.sources) source.settle(now, isNews);
  }

  /** Without exact alarms, the user can be back before the notification, which settling then cancels. */
  private async signalIfUndelivered({ id, sound }: Cue): Promise<void> {
    if (await this.alerts.isUndelivered(id)) this.alerts.signal('end', { sound });
  }
}
