import type { ImportedWorkout } from '@/domain/transfer/imported';
import { sportNamed } from '@/domain/transfer/sports';
import { toStored } from '@/domain/units';
import { looksLikeDate, startOf } from '../dates';
import { isNumberOrBlank, isWord, type TableFormat } from '../table/format';
import { parseNumber } from '../table/numbers';
import { optional, type Column, type Table } from '../table/Table';
import { activityEntry, lap } from './activity';

const FIRST_COLUMNS = [
  'activity type',
  'date',
  'favorite',
  'title',
  'distance',
  'calories',
  'time',
  'avg hr',
];
/** A whole number that would be faster than this in kilometres is in metres. */
const FASTEST_KM_PER_HOUR = 80;

/** Long distances have two decimals and short ones none, so three digits after a mark are always thousands. */
function distanceColumn(
  table: Table,
  sport: Column<string>,
  time: Column<number | null>,
): Column<number | null> {
  const text = table.text('distance');
  const checked = table.number('distance');
  // A spreadsheet turns 5.00 into 5, and then only the speed tells kilometres from metres.
  const keepsZeros = table.hasCell('distance', /[.,]\d0$/);
  return (row) => {
    const value = checked(row) && parseNumber(text(row));
    if (!value) return null;
    const { isSwim = false } = sportNamed(sport(row)) ?? {};
    const hours = (time(row) || 36_000) / 3600;
    const isTooFar = value / hours > FASTEST_KM_PER_HOUR || (isSwim && value >= 25);
    const hasDecimals = /[.,]\d\d$/.test(text(row));
    const isShort = hasDecimals
      ? isTooFar && value >= 400
      : isTooFar || (keepsZeros && Number.isInteger(value));
    if (!isShort) return toStored(value, table.ask('distance', text(row)));
    return isSwim ? toStored(value, table.ask('pool', text(row))) : value;
  };
}

export const garmin: TableFormat = {
  source: 'Garmin Connect',
  required: [['activity type'], ['date'], ['title', 'favorite'], ['distance'], ['time', 'total time']],
  namesByWords: [
    ['activity type', 'activity', 'type'],
    ['date', 'date'],
    ['title', 'title'],
    ['distance', 'onlyDistance'],
    ['time', 'time'],
    ['avg hr', 'average', 'heartRate'],
    ['total ascent', 'ascent'],
  ],
  namesByPosition(_header, has) {
    const fits =
      has(0, isWord) &&
      has(1, looksLikeDate) &&
      has(2, isWord) &&
      has(4, isNumberOrBlank) &&
      has(5, isNumberOrBlank) &&
      has(6, (cell) => cell.includes(':'));
    const hasHeartRate = has(7, (cell) => /^(\d{2,3}|0|-*)$/.test(cell));
    return fits ? FIRST_COLUMNS.slice(0, hasHeartRate ? undefined : -1) : null;
  },
  reader(table) {
    const sport = table.text('activity type');
    const date = table.moment('date');
    const title = table.text('title');
    const time = table.duration(['time', 'total time']);
    const distance = distanceColumn(table, sport, time);
    const heartRate = optional(table.number('avg hr'));
    const ascent = table.text(['total ascent', 'elev gain']);
    const workouts: ImportedWorkout[] = [];
    return {
      add(row) {
        const start = startOf(date(row), 'local');
        const durationSec = time(row);
        const entries = [activityEntry(sport(row), [lap(distance(row), durationSec, row.line)])];
        const climb = parseNumber(ascent(row));
        workouts.push({
          line: row.line,
          name: title(row),
          start,
          durationSec,
          notes: '',
          avgHeartRate: heartRate(row),
          climbM: climb ? toStored(climb, table.ask('distance', '') === 'mi' ? 'ft' : 'm') : undefined,
          entries,
        });
      },
      workouts: () => workouts,
    };
  },
};
