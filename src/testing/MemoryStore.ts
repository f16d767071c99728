import type { Batch, KeyValueStore, StorageError } from '@/platform/types';

/** The device's key-value store, in memory. */
export class MemoryStore implements KeyValueStore {
  /** While set, every write fails with it. */
  failure: StorageError | null = null;
  readonly values: Map<string, string>;

  constructor(values: Iterable<readonly [string, string]> = []) {
    this.values = new Map(values);
  }

  async read(keys: readonly string[]): Promise<(string | undefined)[]> {
    return keys.map((key) => this.values.get(key));
  }

  async readPrefix(prefix: string): Promise<Map<string, string>> {
    return new Map([...this.values].filter(([key]) => key.startsWith(prefix)));
  }

  async write(batch: Batch): Promise<void> {
    if (this.failure) throw this.failure;
    for (const [key, value] of batch) {
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
  }

  async replaceAll(values: ReadonlyMap<string, string>): Promise<void> {
    if (this.failure) throw this.failure;
    this.values.clear();
    await this.write(values);
  }
}
