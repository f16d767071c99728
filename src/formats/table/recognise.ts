import { dropLastWhile, isDeepEqual } from 'remeda';
import { looksLikeDate } from '../dates';
import { Refusal } from '../limits';
import type { Shape, TableFormat } from './format';
import { findHeading, headingOf, type Heading } from './header';
import { HEADING_WORDS } from './headingWords';
import { firstRows, type Row } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADER = 30;
const SAMPLE_ROWS = 40;
const FEWEST_COLUMNS = 4;
const MOST_COLUMNS = 500;

export interface Layout {
  format: TableFormat;
  delimiter: string;
  header: Heading[];
  headerLine: number;
}

interface Candidate extends Layout {
  below: Row[];
}

/** Each way to split the text, with each row that could be its header. */
function headersIn(text: string): Omit<Candidate, 'format'>[] {
  return DELIMITERS.flatMap((delimiter) => {
    const rows = firstRows(text, delimiter, ROWS_ABOVE_HEADER + SAMPLE_ROWS);
    return rows.slice(0, ROWS_ABOVE_HEADER).flatMap(({ line, cells }, index) => {
      const labels = dropLastWhile(cells, (cell) => cell === '');
      const below = rows.slice(index + 1, index + 1 + SAMPLE_ROWS);
      const splitsRows = below.length === 0 || below.some((row) => row.cells.length * 2 > labels.length);
      const isHeader =
        labels.length >= FEWEST_COLUMNS &&
        labels.length <= MOST_COLUMNS &&
        splitsRows &&
        !labels.slice(0, FEWEST_COLUMNS).some(looksLikeDate);
      return isHeader ? [{ delimiter, header: labels.map(headingOf), headerLine: line, below }] : [];
    });
  });
}

/** The position of each column that makes the format, or -1. */
function placesOf({ header, format }: Layout): number[] {
  return format.required.map((names) => findHeading(header, names));
}

function isComplete(layout: Layout): boolean {
  return !placesOf(layout).includes(-1);
}

function renamed(candidate: Candidate, names: readonly (string | undefined)[]): Candidate {
  const header = candidate.header.map((heading, index) => ({
    ...heading,
    name: names[index] ?? heading.name,
  }));
  return { ...candidate, header };
}

function namesByWords({ header, format }: Layout): (string | undefined)[] {
  return header.map(
    ({ name }) =>
      format.namesByWords?.find(([, ...words]) => words.every((word) => HEADING_WORDS[word].test(name)))?.[0],
  );
}

function byPosition(candidate: Candidate): Candidate | undefined {
  const { header, format, below } = candidate;
  if (!below[0]?.cells.slice(0, FEWEST_COLUMNS).some(looksLikeDate)) return undefined;
  const has: Shape = (index, test) =>
    below.filter(({ cells }) => test(cells[index] ?? '')).length * 2 > below.length;
  const names = format.namesByPosition?.(header, has);
  return names ? renamed(candidate, names) : undefined;
}

/** Where the columns stand in the app's own order, that order names the ones whose words are not known. */
function byWords(candidate: Candidate): Candidate {
  const names = namesByWords(candidate);
  const worded = renamed(candidate, names);
  const ordered = isComplete(worded) && byPosition(candidate);
  if (!ordered || !isDeepEqual(placesOf(ordered), placesOf(worded))) return worded;
  // A column on which words and order agree is settled, whatever other heading has the same word in it.
  const settled = names.filter((name, index) => name === ordered.header[index]?.name);
  return renamed(
    ordered,
    names.map((name) => (settled.includes(name) ? undefined : name)),
  );
}

function refuseIfOneIsMissing(layouts: readonly Layout[]): void {
  for (const { header, format } of layouts) {
    const missing = format.required.filter((names) => findHeading(header, names) < 0);
    if (missing.length === 1 && format.required.length > 4) {
      throw new Refusal(
        `This looks like a ${format.source} file, but it has no “${missing[0]?.[0]}” column.`,
      );
    }
  }
}

/** Finds the format, the separator and the header: by the columns' names, then their words, then their order. */
export function recogniseTable(text: string, formats: readonly TableFormat[]): Layout | null {
  const candidates = headersIn(text).flatMap((found) => formats.map((format) => ({ ...found, format })));
  const english = candidates.find(isComplete);
  if (english) return english;
  const worded = candidates.map(byWords);
  const translated = worded.find(isComplete);
  if (translated) return translated;
  // A header in English with a column gone must not be read by position, as its columns have shifted.
  refuseIfOneIsMissing(candidates);
  for (const candidate of worded) {
    const ordered = byPosition(candidate);
    if (ordered) return ordered;
  }
  return null;
}
