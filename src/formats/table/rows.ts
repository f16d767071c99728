import Papa from 'papaparse';
import type { Job } from '../job';
import { checkRows, FILE_LIMITS, Refusal } from '../limits';

const WINDOW_LENGTH = 65_536;

export interface Row {
  /** The line of the file that the row starts on, from 1. */
  line: number;
  cells: string[];
  /** A quotation mark that never closes has swallowed the rest of the file. */
  isUnclosed?: boolean;
  /** A quotation mark within a cell is not doubled, so the cell may have swallowed its neighbours. */
  hasStrayQuote?: boolean;
}

function parseWindow(window: string, delimiter: string, isLast: boolean): Papa.ParseResult<string[]> {
  return new Papa.Parser({ delimiter, newline: '\n' }).parse(window, 0, !isLast);
}

/** A spreadsheet that expects another separator holds each line in one cell, and saves it in quotes. */
function unwrapped(cells: string[], delimiter: string): string[] {
  const [only] = cells;
  if (cells.length > 1 || !only?.includes(delimiter)) return cells;
  const { data, errors } = parseWindow(only, delimiter, true);
  return data[0] && data.length === 1 && errors.length === 0 ? data[0] : cells;
}

/** Adds the rows that hold anything, and returns the line after them. */
function addRows(
  rows: Row[],
  { data, errors }: Papa.ParseResult<string[]>,
  firstLine: number,
  delimiter: string,
): number {
  const strays = new Set(errors.map(({ row = -1 }) => data[row]));
  let line = firstLine;
  for (const cells of data) {
    const content = cells.join('');
    if (content.trim() !== '')
      rows.push({ line, cells: unwrapped(cells, delimiter), hasStrayQuote: strays.has(cells) });
    line += content.includes('\n') ? content.split('\n').length : 1;
  }
  return line;
}

/** The rows of the text's beginning, for recognising it. */
export function firstRows(text: string, delimiter: string, count: number): Row[] {
  const rows: Row[] = [];
  const window = text.slice(0, WINDOW_LENGTH);
  addRows(rows, parseWindow(window, delimiter, window.length === text.length), 1, delimiter);
  return rows.slice(0, count).map(({ line, cells }) => ({ line, cells: cells.map((cell) => cell.trim()) }));
}

export async function allRows(text: string, delimiter: string, job: Job): Promise<Row[]> {
  const rows: Row[] = [];
  let line = 1;
  let length = WINDOW_LENGTH;
  for (let from = 0; from < text.length;) {
    await job.step(from / text.length);
    const isLast = from + length >= text.length;
    const parsed = parseWindow(text.slice(from, from + length), delimiter, isLast);
    const { errors, meta } = parsed;
    line = addRows(rows, parsed, line, delimiter);
    if (isLast) {
      const last = rows.at(-1);
      if (last) last.isUnclosed = errors.some(({ code }) => code === 'MissingQuotes');
      break;
    }
    if (meta.cursor === 0 && length > FILE_LIMITS.rowLength) {
      throw new Refusal(
        `Line ${line} never ends: it is far too long, or a quotation mark in it is not closed.`,
      );
    }
    from += meta.cursor;
    length = meta.cursor === 0 ? length * 2 : WINDOW_LENGTH;
  }
  return rows;
}

/** Counts lines without parsing them, so that the refusal is quick. */
export function checkLineCount(text: string): void {
  let lines = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) checkRows('This file', ++lines);
}
