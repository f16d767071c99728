import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { fromKeys, groupBy, mapValues, omitBy } from 'remeda';
import type { IsoMonth } from '@/domain/calendar';
import { emptyCollections, userCollectionsSchema } from '@/domain/model';
import type {
  CollectionName,
  Collections,
  Days,
  IsoDate,
  UserCollections,
  UserData,
  Workout,
  WorkoutRef,
} from '@/domain/model';
import type { ExerciseSummaries } from '@/domain/summary/exerciseSummaries';
import type { WorkoutLine } from '@/domain/summary/lines';
import type { PlannedMonth } from '@/domain/summary/plannedMonths';
import { workoutsIn } from '@/domain/workout/days';
import type { Device, KeyValueStore } from '@/platform/types';
import { collectionsIn, validateChange, type Change } from '@/storage/patch';
import { prepareDays, type Pause, type PreparedDays } from '@/storage/preparedDays';
import { Repository } from '@/storage/Repository';
import { summarise, summariseChange } from '@/storage/summaries';
import { Loader } from './Loader';
import { Records } from './Records';
import { StorageHealth } from './StorageHealth';

export type { Change };

/** A change that was made, with all it takes to undo it. */
export interface Commit {
  before: Change;
  after: Change;
  /** Never rejects: a failure shows in `health`, and the values ride along with the next commit. */
  saved: Promise<boolean>;
  generation: number;
}

/** Sees each change before it is made, and throws to refuse it. */
export type Guard = (change: Change) => void;

/** The one way to the user's data. Reads are observable, and every change is one all-or-nothing commit. */
export class Database {
  readonly health = new StorageHealth();
  /** Goes up whenever all the data is replaced. */
  generation = 0;
  private readonly records = new Records();
  private readonly repository: Repository;
  private readonly loader: Loader;
  private readonly guards: Guard[] = [];
  private isReplacing = false;

  constructor(
    store: KeyValueStore,
    private readonly device: Device,
  ) {
    this.repository = new Repository(store, () => device.newId(), this.health);
    this.loader = new Loader(this.repository, this.records);
    makeObservable(this, { generation: observableRef, commit: action, undo: action });
  }

  async open(): Promise<void> {
    const { collections, index } = await this.repository.open(emptyCollections(this.device.unitSystem()));
    this.records.apply({ ...collections, index });
    await this.loadDays(index.live.map(({ date }) => date));
    await this.loader.recountIfNeeded();
  }

  get<Name extends CollectionName>(name: Name): Collections[Name] {
    return this.records.collection(name);
  }

  /** Undefined until the day is loaded. */
  day(date: IsoDate): readonly Workout[] | undefined {
    return this.records.days.get(date);
  }

  /** Finds a workout among the days that are loaded. */
  workout(id: string): Workout | undefined {
    return this.records.workouts.get(id);
  }

  /** Undefined until the month is loaded. The array is replaced only when the month changes. */
  month(month: IsoMonth): readonly WorkoutLine[] | undefined {
    return this.records.months.get(month) ?? (this.records.hasAllMonths ? NO_LINES : undefined);
  }

  /** Every month with workouts, oldest first. Undefined until `loadHistory`. */
  get history(): readonly (readonly WorkoutLine[])[] | undefined {
    return this.records.history;
  }

  get exerciseSummaries(): ExerciseSummaries {
    return this.records.exerciseSummaries;
  }

  /** The workouts in progress. Their days are always loaded. */
  get live(): readonly WorkoutRef[] {
    return this.records.live;
  }

  get plannedMonths(): readonly PlannedMonth[] {
    return this.records.index.planned;
  }

  loadDays(dates: readonly IsoDate[]): Promise<void> {
    return this.loader.loadDays(dates);
  }

  loadMonths(months: readonly IsoMonth[]): Promise<void> {
    return this.loader.loadMonths(months);
  }

  loadHistory(): Promise<void> {
    return this.loader.loadHistory();
  }

  addGuard(guard: Guard): void {
    this.guards.push(guard);
  }

  /** Validates a change, shows it at once and starts saving it. Its days must be loaded. */
  commit(change: Change): Commit {
    for (const guard of this.guards) guard(change);
    return this.make(change);
  }

  /**
   * `commit` for a change of many days, with pauses in which the screen is drawn. Nothing has changed if it
   * rejects, as it does when `pause` throws or one of its records has changed meanwhile.
   */
  async commitInSteps(change: Change, pause: Pause): Promise<Commit> {
    const { generation } = this;
    const before = this.currentValuesOf(change);
    const prepared = await prepareDays(change.days ?? {}, pause);
    if (!this.holds(before, generation)) throw new Error('Your workouts changed meanwhile. Try again.');
    for (const guard of this.guards) guard(change);
    return runInAction(() => this.make(change, prepared));
  }

  /** Undo is on offer only while the commit's records have not changed since. */
  canUndo({ after, generation }: Commit): boolean {
    return this.holds(after, generation);
  }

  undo(commit: Commit): boolean {
    if (!this.canUndo(commit)) return false;
    this.make(commit.before);
    return true;
  }

  retrySave(): Promise<boolean> {
    return this.repository.save({});
  }

  /** All of the user's data, unsaved changes included. */
  async readAll(pause?: Pause): Promise<UserData> {
    const days = { ...(await this.repository.readAllDays(pause)), ...Object.fromEntries(this.records.days) };
    const collections = fromKeys(userCollectionsSchema.keyof().options, (name) => this.get(name));
    return { ...(collections as UserCollections), workouts: workoutsIn(days) };
  }

  readSetAside(): Promise<Map<string, string>> {
    return this.repository.readSetAside();
  }

  /**
   * Puts validated data, or nothing, in place of everything but the PRO status. It rejects if that cannot
   * be saved or `pause` throws, and then nothing has changed.
   */
  async replaceAll(
    { workouts = [], ...values }: Partial<Collections & UserData> = {},
    pause?: Pause,
  ): Promise<void> {
    const days: Days = groupBy(workouts, (workout) => workout.date);
    const prepared = pause && (await prepareDays(days, pause));
    const collections = { ...emptyCollections(this.device.unitSystem()), ...values, pro: this.get('pro') };
    const { months, index } = summarise(days, prepared);
    this.isReplacing = true;
    try {
      await this.repository.replaceAll({ ...collections, days, months, index }, prepared);
    } finally {
      this.isReplacing = false;
    }
    runInAction(() => {
      const dates = [...this.records.days.keys(), ...index.live.map(({ date }) => date)];
      this.records.apply({
        ...collections,
        days: fromKeys(dates, (date) => days[date] ?? []) as Days,
        months: {
          ...(fromKeys([...this.records.months.keys()], () => NO_LINES) as typeof months),
          ...months,
        },
        index,
      });
      this.health.acknowledgeSetAside();
      this.generation += 1;
    });
  }

  private make(change: Change, prepared?: PreparedDays): Commit {
    const { generation } = this;
    // A timer that fires while everything is being replaced must not write old data over the new.
    if (this.isReplacing) return { before: {}, after: {}, saved: Promise.resolve(false), generation };

    validateChange(change, (id) => this.workout(id), prepared);
    const days = omitBy(change.days ?? {}, (workouts, date) => workouts === this.day(date)) as Days;
    const after = { ...change, days };
    const before = this.currentValuesOf(after);
    const patch = {
      ...after,
      ...summariseChange(days, this.records.index, (month) => this.month(month) ?? NO_LINES, prepared),
    };
    this.records.apply(patch);
    const saved = this.repository.save(patch, prepared);
    // A failed recount leaves its mark in the index, so the next commit or launch tries again.
    this.loader.recountIfNeeded().catch(() => undefined);
    return { before, after, saved, generation };
  }

  private currentValuesOf(change: Change): Change {
    return {
      ...Object.fromEntries(collectionsIn(change).map(([name]) => [name, this.get(name)])),
      days: mapValues(change.days ?? {}, (_, date) => this.loadedDay(date)),
    };
  }

  private holds(values: Change, generation: number): boolean {
    return (
      generation === this.generation &&
      collectionsIn(values).every(([name, value]) => this.get(name) === value) &&
      Object.entries(values.days ?? {}).every(([date, workouts]) => this.day(date) === workouts)
    );
  }

  private loadedDay(date: IsoDate): readonly Workout[] {
    const workouts = this.day(date);
    if (!workouts) throw new Error(`${date} must be loaded before it is changed.`);
    return workouts;
  }
}

const NO_LINES: readonly WorkoutLine[] = [];
