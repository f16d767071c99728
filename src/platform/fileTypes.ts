export interface PickedFile {
  name: string;
  /** In bytes, so that a file past a limit is refused without being read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  kind: 'json' | 'csv';
  text: string;
}

export interface Files {
  /** Opens the system's picker. It gives no files when that is dismissed. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Hands a file to the share sheet, or to the browser's downloads. */
  save(file: OutgoingFile): Promise<void>;
  /** Removes the copies that picking and sharing leave in the app's cache. */
  clearCopies(): void;
}

export const MIME_TYPES = { json: 'application/json', csv: 'text/csv' } as const;
