import type { ImportedWorkout, Source } from '@/domain/transfer/imported';
import type { Heading } from './header';
import type { HeadingWord } from './headingWords';
import type { Row } from './rows';
import type { Table } from './Table';

export interface RowReader {
  /** Throws a `RowProblem` to leave the row out, and then has changed nothing. */
  add(row: Row): void;
  workouts(): ImportedWorkout[];
}

/** Whether most of the first rows have such a cell at a position. */
export type Shape = (index: number, test: (cell: string) => boolean) => boolean;

export interface TableFormat {
  source: Source;
  /** The columns that make the format, each with the names it goes by. */
  required: readonly (readonly string[])[];
  /** For a translated header: English names, each with the words that its heading holds. The first that fits wins. */
  namesByWords?: readonly (readonly [name: string, ...words: HeadingWord[]])[];
  /** For a header in any language: the English names of its columns, from their order and content. */
  namesByPosition?(header: readonly Heading[], has: Shape): string[] | null;
  /** Mends text that the app is known to write as invalid CSV. */
  repair?(text: string, header: readonly Heading[]): string;
  reader(table: Table): RowReader;
}

export const isNumberOrBlank = (cell: string): boolean => /^[\d.,\s-]*(\de[+-]?\d+)?$/i.test(cell);
export const isWord = (cell: string): boolean => !isNumberOrBlank(cell);
/** A spreadsheet saves "true" in its own language. */
export const isTrue = (cell: string): boolean =>
  /^(true|yes|1|wahr|waar|vrai|ver\w+|sant?|истина)$/i.test(cell);
