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
  /** A browser saves the file. A phone offers it in the share sheet, which closes alike whether or not it was sent. */
  save(file: OutgoingFile): Promise<'saved' | 'offered'>;
  /** Removes the copies that picking and sharing leave in the app's cache. */
  clearCopies(): void;
}

export const MIME_TYPES = { json: 'application/json', csv: 'text/csv' } as const;
