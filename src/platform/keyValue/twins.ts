import { StorageError, type Batch, type KeyValueStore } from '../types';

/** One open file of values. A write that cannot be made throws. */
export interface Copy {
  get(key: string): string | undefined;
  keys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}

export type Side = 'a' | 'b';

export interface CopyFiles {
  /** A damaged file opens empty, or with whatever can be read of it when `salvage` is set. */
  open(side: Side, options: { salvage: boolean }): Copy;
  /** Deletes the file. Its open copy must not be used again. */
  destroy(side: Side): void;
}

interface Twin {
  side: Side;
  copy: Copy;
}

/** Holds the number of the last commit, and is absent while a copy is being changed. */
const SEAL = '#seal';
const UNSEALED = -1;

/**
 * All-or-nothing writes on files that have no transactions, and that a kill can empty.
 * Only the spare is ever changed. Once sealed it becomes the current copy, and the other catches up,
 * so at every instant one copy is whole, and the highest seal says which.
 */
class Twins {
  private current: Twin;
  private spare: Twin;
  private commits: number;
  private spareIsWhole: boolean;

  constructor(private readonly files: CopyFiles) {
    const a: Twin = { side: 'a', copy: files.open('a', { salvage: false }) };
    // Opening discards a damaged file, so the choice to salvage the last hope comes before it.
    const b: Twin = { side: 'b', copy: files.open('b', { salvage: sealOf(a) === UNSEALED }) };
    const lead = sealOf(a) - sealOf(b) || (sealOf(a) === UNSEALED ? sizeOf(a) - sizeOf(b) : 0);
    [this.current, this.spare] = lead >= 0 ? [a, b] : [b, a];
    this.commits = Math.max(sealOf(this.current), 0);
    this.spareIsWhole = sealOf(this.spare) === this.commits;
    this.whenPossible(() => this.repair());
  }

  get(key: string): string | undefined {
    return this.current.copy.get(key);
  }

  entries(prefix = ''): Map<string, string> {
    const found = new Map<string, string>();
    for (const key of this.current.copy.keys()) {
      const value = key !== SEAL && key.startsWith(prefix) ? this.get(key) : undefined;
      if (value !== undefined) found.set(key, value);
    }
    return found;
  }

  write(batch: Batch): void {
    this.repair();
    this.commit(() => this.changeSpare(batch));
  }

  replaceAll(values: Batch): void {
    this.sealCurrent();
    this.commit(() => this.rebuildSpare(values));
  }

  private commit(change: () => void): void {
    this.spareIsWhole = false;
    change();
    this.spare.copy.set(SEAL, String(this.commits + 1));
    this.commits += 1;
    [this.current, this.spare] = [this.spare, this.current];
    this.whenPossible(() => {
      change();
      this.sealSpare();
    });
  }

  private repair(): void {
    if (this.spareIsWhole) return;
    this.sealCurrent();
    this.rebuildSpare(this.entries());
    this.sealSpare();
  }

  /** It lacks a seal on the first launch, and after a salvage. */
  private sealCurrent(): void {
    if (sealOf(this.current) === UNSEALED) this.current.copy.set(SEAL, String(this.commits));
  }

  private sealSpare(): void {
    this.spare.copy.set(SEAL, String(this.commits));
    this.spareIsWhole = true;
  }

  private changeSpare(batch: Batch): void {
    const { copy } = this.spare;
    copy.remove(SEAL);
    for (const [key, value] of batch) {
      if (value === null) copy.remove(key);
      else copy.set(key, value);
    }
  }

  /** Starts from a new file, because removed text stays readable in an old one. */
  private rebuildSpare(values: Batch): void {
    const { side } = this.spare;
    this.files.destroy(side);
    this.spare = { side, copy: this.files.open(side, { salvage: false }) };
    // MMKV does not say when it could not delete a file, and old values must not be sealed in with the new.
    if (sizeOf(this.spare) > 0) throw new Error('The old file is still there.');
    this.changeSpare(values);
  }

  private whenPossible(updateSpare: () => void): void {
    try {
      updateSpare();
    } catch {
      // The current copy is whole. The next write repairs the spare first, or reports that it cannot.
    }
  }
}

function sealOf({ copy }: Twin): number {
  const seal = copy.get(SEAL);
  return seal !== undefined && /^\d+$/.test(seal) ? Number(seal) : UNSEALED;
}

function sizeOf({ copy }: Twin): number {
  return copy.keys().length;
}

export function openTwinStore(files: CopyFiles): KeyValueStore {
  let opened: Twins | undefined;

  async function attempt<T>(failure: StorageError['reason'], job: (twins: Twins) => T): Promise<T> {
    try {
      opened ??= new Twins(files);
      return job(opened);
    } catch (cause) {
      throw new StorageError(opened ? failure : 'unavailable', { cause });
    }
  }

  // MMKV gives no cause for a refused write. A file that cannot grow is the one that a user can meet.
  return {
    read: (keys) => attempt('unavailable', (twins) => keys.map((key) => twins.get(key))),
    readPrefix: (prefix) => attempt('unavailable', (twins) => twins.entries(prefix)),
    write: (batch) => attempt('full', (twins) => twins.write(batch)),
    replaceAll: (values) => attempt('full', (twins) => twins.replaceAll(values)),
  };
}
