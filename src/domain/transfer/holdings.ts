import { sortBy, sortedIndexWith, sumBy, unique } from 'remeda';
import type { ImportRecord } from '../model';

export function rangesOf(serials: readonly number[]): ImportRecord['held'] {
  const ranges: ImportRecord['held'] = [];
  for (const serial of sortBy(unique(serials), (each) => each)) {
    const range = ranges.at(-1);
    if (range?.last === serial - 1) range.last = serial;
    else ranges.push({ first: serial, last: serial });
  }
  return ranges;
}

export function holds({ held }: ImportRecord, serial: number): boolean {
  const range = held[sortedIndexWith(held, ({ last }) => last < serial)];
  return range !== undefined && range.first <= serial;
}

/** How many workouts its files had, whether or not they were new. */
export function heldCount({ held }: ImportRecord): number {
  return sumBy(held, ({ first, last }) => last - first + 1);
}
