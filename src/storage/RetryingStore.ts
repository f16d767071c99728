import { StorageError, type Batch, type KeyValueStore } from '@/platform/types';

/**
 * Writes batches so that storage always holds some whole state: every value not yet known to be saved
 * rides along with the next write, so a later commit can never land without an earlier one that failed.
 */
export class RetryingStore {
  private readonly unsaved = new Map<string, string | null>();
  private lastSent: Batch | undefined;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onOutcome: (failure: StorageError | null) => void,
  ) {}

  /** Resolves with whether it was saved. */
  async write(batch: Batch): Promise<boolean> {
    for (const [key, value] of batch) this.unsaved.set(key, value);
    const sent = (this.lastSent = new Map(this.unsaved));
    try {
      await this.store.write(sent);
    } catch (cause) {
      this.onOutcome(cause instanceof StorageError ? cause : new StorageError('unavailable', { cause }));
      return false;
    }
    // While a later write is on its way, it may yet change these values, and fail to change them back.
    if (sent === this.lastSent) this.unsaved.clear();
    this.onOutcome(null);
    return true;
  }

  /** Rejects if it fails, and then nothing has changed. */
  async replaceAll(values: ReadonlyMap<string, string>): Promise<void> {
    await this.store.replaceAll(values);
    this.unsaved.clear();
    this.onOutcome(null);
  }

  /** Stored values as they will be once everything is saved. */
  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    const texts = await this.store.read(keys);
    return keys.map((key, index) =>
      this.unsaved.has(key) ? (this.unsaved.get(key) ?? undefined) : texts[index],
    );
  }

  async readPrefix(prefix: string): Promise<Map<string, string>> {
    const texts = await this.store.readPrefix(prefix);
    for (const [key, value] of this.unsaved) {
      if (value === null) texts.delete(key);
      else if (key.startsWith(prefix)) texts.set(key, value);
    }
    return texts;
  }
}
