import type { Answers, Reading, Remark } from '@/domain/transfer/imported';
import { forEachInSteps, partOf, type Job } from '../job';
import type { TableFormat } from './format';
import { recogniseTable } from './recognise';
import { allRows, checkLineCount, type Row } from './rows';
import { RowProblem, Table } from './Table';

/** CSV allows no space between a separator and an opening quote, but people type one. */
const SPACE_BEFORE_QUOTED_CELL = /([,;]) (?="(?!"[^,;\n]))/g;

function checkShape(row: Row, width: number, rows: readonly Row[]): void {
  if (row.isUnclosed) {
    throw new RowProblem('A quotation mark never closes, so nothing from here to the end could be read.');
  }
  if (row.hasStrayQuote && row.cells.length < width) {
    throw new RowProblem(
      'A stray quotation mark has joined two cells, so the columns after it are out of place.',
    );
  }
  if (row.cells.length > width && row.cells.slice(width).some((cell) => cell.trim() !== '')) {
    throw new RowProblem('The row has more cells than the header has columns.');
  }
  if (row === rows.at(-1) && row.cells.length < Math.min(width, rows.at(-2)?.cells.length ?? width) - 1) {
    throw new RowProblem('The row is cut short.');
  }
}

/** Reads a CSV in one of the formats, or gives null for text that is in none of them. */
export async function readTable(
  fileName: string,
  content: string,
  formats: readonly TableFormat[],
  answers: Answers,
  job: Job,
): Promise<Reading | null> {
  const text = content.replace(/\r\n?/g, '\n').replace(SPACE_BEFORE_QUOTED_CELL, '$1');
  const layout = recogniseTable(text, formats);
  if (!layout) return null;
  checkLineCount(text);
  const { format, delimiter, header, headerLine } = layout;
  const parsed = await allRows(format.repair?.(text, header) ?? text, delimiter, partOf(job, 0.1, 0.4));
  const rows = parsed.filter(({ line }) => line > headerLine);
  const table = new Table(header, rows, delimiter, answers);
  const reader = format.reader(table);
  const leftOut: Remark[] = [];
  await forEachInSteps(rows, partOf(job, 0.4, 1), (row) => {
    try {
      checkShape(row, header.length, rows);
      reader.add(row);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      leftOut.push({ fileName, line: row.line, cause: error.message });
    }
  });
  return {
    fileName,
    source: format.source,
    workouts: reader.workouts(),
    leftOut,
    questions: table.questions,
  };
}
