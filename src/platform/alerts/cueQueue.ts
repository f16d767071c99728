import { doNothing, isDeepEqual, sortBy } from 'remeda';
import { lifecycle } from '../lifecycle';
import type { Cue } from '../types';
import { cancel, createChannels, schedule, scheduledIds } from './notifications';

/** iOS keeps no more pending notifications than this. */
const MAX_CUES = 64;

/** Brings the system's pending notifications in line with one list. A call at a time, so a cancel never overtakes its schedule. */
export class CueQueue {
  private wanted: readonly Cue[] | undefined;
  /** What the system holds, by id. Null stands for a cue that cannot be trusted as it is. */
  private held: Map<string, Cue | null> | undefined;
  private tail: Promise<unknown> = Promise.resolve();

  replace(cues: readonly Cue[]): Promise<void> {
    this.wanted = cues;
    return this.enqueue(() => this.sync());
  }

  /** Exactness is fixed when a cue is scheduled, and iOS may drop one scheduled without permission. */
  reschedule(): Promise<void> {
    return this.enqueue(() => {
      for (const [id, cue] of this.held ?? []) if (cue && cue.at > Date.now()) this.held?.set(id, null);
      return this.sync();
    });
  }

  /** Both systems take a notification off their list as they deliver it. */
  isUndelivered(id: string): Promise<boolean> {
    return this.enqueue(async () => (await scheduledIds()).includes(id));
  }

  private enqueue<T>(job: () => Promise<T>): Promise<T> {
    const done = this.tail.then(job);
    this.tail = done.catch(doNothing());
    return done;
  }

  private async sync(): Promise<void> {
    if (!this.wanted) return;
    const held = (this.held ??= await leftByEarlierRun());
    const upcoming = this.wanted.filter((cue) => cue.at > Date.now());
    const next = sortBy(upcoming, (cue) => cue.at).slice(0, MAX_CUES);

    for (const [id, cue] of held) {
      if (next.some((other) => isDeepEqual(other, cue)) || (cue && isBeingDelivered(cue))) continue;
      await cancel(id);
      held.delete(id);
    }
    for (const cue of next) {
      if (isDeepEqual(held.get(cue.id), cue)) continue;
      held.set(cue.id, null);
      await schedule(cue);
      held.set(cue.id, cue);
    }
  }
}

async function leftByEarlierRun(): Promise<Map<string, Cue | null>> {
  await createChannels();
  return new Map((await scheduledIds()).map((id) => [id, null]));
}

/** Code can still run in the background as a timer ends. Cancelling then would take away the only cue. */
function isBeingDelivered(cue: Cue): boolean {
  return cue.at <= Date.now() && !lifecycle.isForeground();
}
