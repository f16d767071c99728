import { fromKeys, isPlainObject } from 'remeda';
import { z } from 'zod';
import type { IsoMonth } from '@/domain/calendar';
import { collectionNames, FORMAT_VERSION, workoutSchema } from '@/domain/model';
import type { Collections, Days, IsoDate, Workout } from '@/domain/model';
import { compiledWorkoutSchema } from '@/domain/model/compiled';
import type { WorkoutLine } from '@/domain/summary/lines';
import type { KeyValueStore, StorageError } from '@/platform/types';
import { decodeCollection, decodeDay, parseJson, type Decoded } from './decode';
import { DAY_PREFIX, dayKey, INDEX_KEY, META_KEY, MONTH_PREFIX, monthKey, SET_ASIDE_PREFIX } from './keys';
import { currentMeta, metaSchema } from './meta';
import { NewerFormatError } from './migrations';
import { encodePatch, encodeStore, type Patch } from './patch';
import type { Pause, PreparedDays } from './preparedDays';
import { RetryingStore } from './RetryingStore';
import { summarise, SUMMARY_VERSION, type HistoryIndex, type Months, type Summaries } from './summaries';
import { upgradeBatch } from './upgrade';

/** More days than any screen asks for, so that launch never pays for compiling the schema. */
const WORTH_COMPILING = 45;

export interface RepositoryListener {
  /** After each write: why it failed, or null once everything is saved. */
  onSaveOutcome: (failure: StorageError | null) => void;
  onSetAside: () => void;
}

/** Turns stored text into validated records and back. It holds none of them. */
export class Repository {
  private readonly store: RetryingStore;

  constructor(
    store: KeyValueStore,
    private readonly newId: () => string,
    private readonly listener: RepositoryListener,
  ) {
    this.store = new RetryingStore(store, listener.onSaveOutcome);
  }

  /** Reads all but the days and months. Data from a newer version is left untouched, and it rejects. */
  async open(empty: Collections): Promise<{ collections: Collections; index: HistoryIndex }> {
    const [metaText, indexText, ...texts] = await this.store.read([META_KEY, INDEX_KEY, ...collectionNames]);
    const meta = metaSchema.safeParse(parseJson(metaText)).data;
    if (meta && meta.format > FORMAT_VERSION) throw new NewerFormatError(meta.format);
    if (meta && meta.format < FORMAT_VERSION) {
      await this.store.write(upgradeBatch(await this.store.readPrefix(''), meta.format));
      return this.open(empty);
    }

    const collections = fromKeys(collectionNames, (name, position) =>
      this.accept(name, texts[position], decodeCollection(name, texts[position], empty[name])),
    ) as Collections;
    // The region gives the units once. Moving abroad later does not change them.
    if (texts[collectionNames.indexOf('settings')] === undefined)
      void this.save({ settings: empty.settings });

    const index = parseJson(indexText);
    const isCurrent = meta?.summaries === SUMMARY_VERSION && isIndex(index);
    return { collections, index: isCurrent ? index : (await this.rebuildSummaries()).index };
  }

  async readDays(dates: readonly IsoDate[]): Promise<Days> {
    const texts = await this.store.read(dates.map(dayKey));
    return fromKeys(dates, (date, position) => this.acceptDay(date, texts[position], dates.length)) as Days;
  }

  async readAllDays(pause?: Pause): Promise<Days> {
    const days: Record<IsoDate, Workout[]> = {};
    const texts = [...(await this.store.readPrefix(DAY_PREFIX))];
    for (const [position, [key, text]] of texts.entries()) {
      if (pause) await pause(position / texts.length);
      const date = key.slice(DAY_PREFIX.length);
      days[date] = this.acceptDay(date, text, texts.length);
    }
    return days;
  }

  /** The given months, or every month. Null if one of them is damaged. */
  async readMonths(months?: readonly IsoMonth[]): Promise<Months | null> {
    const texts = months
      ? (await this.store.read(months.map(monthKey))).map(
          (text, at) => [monthKey(months[at] ?? ''), text] as const,
        )
      : await this.store.readPrefix(MONTH_PREFIX);
    const result: Record<IsoMonth, WorkoutLine[]> = {};
    for (const [key, text] of texts) {
      const lines = parseJson(text ?? '[]');
      if (!isLines(lines)) return null;
      result[key.slice(MONTH_PREFIX.length)] = lines;
    }
    return result;
  }

  /** Writes the summaries anew from the days. */
  async rebuildSummaries(): Promise<Summaries> {
    const oldKeys = (await this.store.readPrefix(MONTH_PREFIX)).keys();
    const summaries = summarise(await this.readAllDays());
    const removals = Array.from(oldKeys, (key) => [key, null] as const);
    void this.store.write(
      new Map([...removals, ...encodePatch(summaries), [META_KEY, JSON.stringify(currentMeta)]]),
    );
    return summaries;
  }

  /** The original text of each damaged value. */
  readSetAside(): Promise<Map<string, string>> {
    return this.store.readPrefix(SET_ASIDE_PREFIX);
  }

  save(patch: Patch, prepared?: PreparedDays): Promise<boolean> {
    return this.store.write(encodePatch(patch, prepared));
  }

  replaceAll(whole: Patch & Summaries, prepared?: PreparedDays): Promise<void> {
    return this.store.replaceAll(encodeStore(whole, prepared));
  }

  private acceptDay(date: IsoDate, text: string | undefined, daysRead: number): Workout[] {
    const schema = daysRead > WORTH_COMPILING ? compiledWorkoutSchema() : workoutSchema;
    return this.accept(dayKey(date), text, decodeDay(date, text, schema));
  }

  /** Where a value is damaged, keeps its text whole under another key and stores what could be read. */
  private accept<T>(key: string, text: string | undefined, { value, isDamaged }: Decoded<T>): T {
    if (isDamaged && text !== undefined) {
      const asideKey = `${SET_ASIDE_PREFIX}${key}/${this.newId()}`;
      void this.store.write(
        new Map([
          [asideKey, text],
          [key, JSON.stringify(value)],
        ]),
      );
      this.listener.onSetAside();
    }
    return value;
  }
}

// Summaries are a cache, so they get a glance and not a validation, which would cost ten times their parsing.

/** Launch loads the live workouts' days, so a bad date there would stop every launch. */
const indexOutline = z.object({
  exercises: z.custom(isPlainObject),
  live: z.array(workoutSchema.pick({ id: true, date: true })),
  planned: z.custom(Array.isArray),
});

function isIndex(json: unknown): json is HistoryIndex {
  return indexOutline.safeParse(json).success;
}

function isLines(json: unknown): json is WorkoutLine[] {
  return (
    Array.isArray(json) && json.every((line: Partial<WorkoutLine> | null) => Array.isArray(line?.exercises))
  );
}
