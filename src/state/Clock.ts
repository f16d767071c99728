import { action, makeObservable, observableRef } from 'mobx';
import { instantOf, localDateOf } from '@/domain/calendar';
import type { Instant, IsoDate } from '@/domain/model';
import type { Device } from '@/platform/types';
import type { Lifetime } from './Lifetime';

const CHECK_EVERY_MS = 30_000;

/** Today's date, which moves on at midnight and when the app returns in another day or zone. */
export class Clock {
  today: IsoDate;

  constructor(
    private readonly device: Device,
    lifetime: Lifetime,
  ) {
    this.today = localDateOf(device.now());
    makeObservable(this, { today: observableRef });
    const refresh = action(() => {
      this.today = localDateOf(device.now());
    });
    const interval = setInterval(refresh, CHECK_EVERY_MS);
    lifetime.add(() => clearInterval(interval), device.lifecycle.onChange(refresh));
  }

  now(): Instant {
    return instantOf(this.device.now());
  }
}
