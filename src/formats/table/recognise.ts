import { dropLastWhile } from 'remeda';
import { looksLikeDate } from '../dates';
import { Refusal } from '../limits';
import type { Shape, TableFormat } from './format';
import { findHeading, headingOf, type Heading } from './header';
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

interface Candidate extends Omit<Layout, 'format'> {
  below: Row[];
}

/** Each way to split the text, with each row that could be its header. */
function candidatesIn(text: string): Candidate[] {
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

function missingFrom(header: readonly Heading[], format: TableFormat): string[] {
  return format.required.filter((names) => findHeading(header, names) < 0).map(([name = '']) => name);
}

function translated({ header, below }: Candidate, format: TableFormat): Heading[] | undefined {
  const has: Shape = (index, test) =>
    below.filter(({ cells }) => test(cells[index] ?? '')).length * 2 > below.length;
  const names = format.namesByPosition?.(header, has);
  return names
    ? header.map((heading, index) => ({ ...heading, name: names[index] ?? heading.name }))
    : undefined;
}

/** Finds the format, the separator and the header: by the columns' names, and failing that by their order. */
export function recogniseTable(text: string, formats: readonly TableFormat[]): Layout | null {
  const pairs = candidatesIn(text).flatMap((candidate) =>
    formats.map((format) => ({ ...candidate, format })),
  );
  const byName = pairs.find(({ header, format }) => missingFrom(header, format).length === 0);
  if (byName) return byName;
  // A header in English with a column gone must not be read by position, as its columns have shifted.
  for (const { header, format } of pairs) {
    const missing = missingFrom(header, format);
    if (missing.length === 1 && format.required.length > 4) {
      throw new Refusal(`This looks like a ${format.source} file, but it has no “${missing[0]}” column.`);
    }
  }
  for (const pair of pairs) {
    const isAboveData = pair.below[0]?.cells.slice(0, FEWEST_COLUMNS).some(looksLikeDate);
    const header = isAboveData ? translated(pair, pair.format) : undefined;
    if (header) return { ...pair, header };
  }
  return null;
}
