import type { Copy, CopyFiles, Side } from '@/platform/keyValue/twins';

/** How the files fail from some write on. A kill inside MMKV's compaction empties the file being written. */
export type Fault = 'kill' | 'killAndEmpty' | 'diskFull';
export const FAULTS: readonly Fault[] = ['kill', 'killAndEmpty', 'diskFull'];
export const SIDES: readonly Side[] = ['a', 'b'];

/** A phone's two storage files, in memory, that fail the ways MMKV's can. */
export class FaultyFiles implements CopyFiles {
  /** Whether the planned fault has happened. */
  hasFailed = false;
  private files = { a: new Map<string, string>(), b: new Map<string, string>() };
  /** Every value written to each file since it was created, since removing one does not erase its text. */
  private residue: Record<Side, string[]> = { a: [], b: [] };
  private readonly damaged = new Set<Side>();
  private planned: { fault: Fault; writesLeft: number } | undefined;

  /** The files as the next launch finds them. */
  afterRestart(): FaultyFiles {
    const next = new FaultyFiles();
    next.files = { a: new Map(this.files.a), b: new Map(this.files.b) };
    next.residue = { a: [...this.residue.a], b: [...this.residue.b] };
    for (const side of this.damaged) next.damaged.add(side);
    return next;
  }

  failAfter(writes: number, fault: Fault): this {
    this.planned = { fault, writesLeft: writes };
    this.hasFailed = false;
    return this;
  }

  stopFailing(): void {
    this.planned = undefined;
  }

  /** Its checksum no longer matches. */
  damage(side: Side): this {
    this.damaged.add(side);
    return this;
  }

  empty(side: Side): this {
    this.files[side].clear();
    return this;
  }

  holdsText(text: string): boolean {
    return SIDES.some((side) => this.residue[side].some((value) => value.includes(text)));
  }

  open(side: Side, { salvage }: { salvage: boolean }): Copy {
    if (this.damaged.delete(side) && !salvage) this.empty(side);
    const file = this.files[side];
    const live = (): Map<string, string> => {
      if (file !== this.files[side]) throw new Error('A deleted file was used.');
      return file;
    };
    return {
      get: (key) => live().get(key),
      keys: () => [...live().keys()],
      set: (key, value) => {
        this.beforeWrite(side);
        live().set(key, value);
        this.residue[side].push(value);
      },
      remove: (key) => {
        if (!live().has(key)) return;
        this.beforeWrite(side);
        file.delete(key);
      },
    };
  }

  destroy(side: Side): void {
    // Deleting a file needs no space.
    if (this.planned?.fault !== 'diskFull') this.beforeWrite(side);
    this.files[side] = new Map();
    this.residue[side] = [];
  }

  private beforeWrite(side: Side): void {
    if (!this.planned || this.planned.writesLeft-- > 0) return;
    if (this.planned.fault === 'killAndEmpty' && !this.hasFailed) this.empty(side);
    this.hasFailed = true;
    throw new Error(this.planned.fault);
  }
}
