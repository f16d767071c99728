import { runInAction } from 'mobx';
import { fromKeys, omitBy, unique } from 'remeda';
import { monthOf, type IsoMonth } from '@/domain/calendar';
import type { Days, IsoDate } from '@/domain/model';
import type { Repository } from '@/storage/Repository';
import { indexOf, type Months } from '@/storage/summaries';
import type { Records } from './Records';

/** Brings days and months into memory when they are asked for, and mends summaries that prove wrong. */
export class Loader {
  /** Days on their way, so that two screens that ask at once share one read. */
  private readonly reads = new Map<IsoDate, Promise<void>>();
  private allMonths: Promise<void> | undefined;

  constructor(
    private readonly repository: Repository,
    private readonly records: Records,
  ) {}

  /** A day comes with its month's summary, which a commit to that day must update. */
  async loadDays(dates: readonly IsoDate[]): Promise<void> {
    const missing = unique(dates).filter((date) => !this.records.days.has(date));
    const unread = missing.filter((date) => !this.reads.has(date));
    if (unread.length > 0) {
      const read = this.readDays(unread).finally(() => unread.forEach((date) => this.reads.delete(date)));
      for (const date of unread) this.reads.set(date, read);
    }
    if (missing.length > 0) await Promise.all(new Set(missing.map((date) => this.reads.get(date))));
  }

  async loadMonths(months: readonly IsoMonth[]): Promise<void> {
    const missing = unique(months).filter((month) => !this.records.months.has(month));
    if (missing.length > 0) this.addMonths(await this.readMonths(missing));
  }

  loadHistory(): Promise<void> {
    this.allMonths ??= this.readMonths().then(
      (months) =>
        runInAction(() => {
          this.addMonths(months);
          this.records.hasAllMonths = true;
        }),
      (error: unknown) => {
        this.allMonths = undefined;
        throw error;
      },
    );
    return this.allMonths;
  }

  /** Finds the bests again after a workout that held one has changed. */
  async recountIfNeeded(): Promise<void> {
    if (!this.records.index.needsRecount) return;
    await this.loadHistory();
    if (!this.records.index.needsRecount) return;
    const index = indexOf(this.records.history?.flat() ?? []);
    this.records.apply({ index });
    await this.repository.save({ index });
  }

  async rebuildSummaries(): Promise<Months> {
    const { months, index } = await this.repository.rebuildSummaries();
    const emptied = fromKeys([...this.records.months.keys()], () => []);
    this.records.apply({ months: { ...emptied, ...months } as Months, index });
    return months;
  }

  private async readDays(dates: readonly IsoDate[]): Promise<void> {
    const [days] = await Promise.all([this.repository.readDays(dates), this.loadMonths(dates.map(monthOf))]);
    // Memory is newer than storage wherever a restore got there first.
    const fresh = omitBy(days, (_, date) => this.records.days.has(date)) as Days;
    const agrees = this.agreeWithSummaries(fresh);
    this.records.apply({ days: fresh });
    if (!agrees) await this.rebuildSummaries();
  }

  private async readMonths(months?: readonly IsoMonth[]): Promise<Months> {
    const stored = await this.repository.readMonths(months);
    return stored ?? ({ ...fromKeys(months ?? [], () => []), ...(await this.rebuildSummaries()) } as Months);
  }

  private addMonths(months: Months): void {
    this.records.apply({ months: omitBy(months, (_, month) => this.records.months.has(month)) as Months });
  }

  private agreeWithSummaries(days: Days): boolean {
    const idsOf = (items: readonly { id: string }[]): string => items.map(({ id }) => id).join();
    return Object.entries(days).every(([date, workouts]) => {
      const lines = this.records.months.get(monthOf(date)) ?? [];
      return idsOf(workouts) === idsOf(lines.filter((line) => line.date === date));
    });
  }
}
