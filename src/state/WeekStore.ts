import { action, makeObservable, observableRef } from 'mobx';
import { addDays, datesBetween, startOfWeek } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import type { Core } from './Core';

export class WeekStore {
  selectedDate: IsoDate;

  constructor(private readonly core: Core) {
    this.selectedDate = core.clock.today;
    makeObservable(this, { selectedDate: observableRef, select: action });
  }

  get firstDay(): IsoDate {
    return startOfWeek(this.selectedDate, this.core.settings.current.weekStart);
  }

  select(date: IsoDate): void {
    this.selectedDate = date;
    void this.load();
  }

  /** Loads the week on screen and its neighbours. */
  load(): Promise<void> {
    return this.core.db.loadDays(datesBetween(addDays(this.firstDay, -7), addDays(this.firstDay, 13)));
  }
}
