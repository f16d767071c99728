import { firstBy } from 'remeda';
import type { ImportedWorkout } from '@/domain/transfer/imported';
import { sportNamed } from '@/domain/transfer/sports';
import { looksLikeDate, startOf } from '../dates';
import { isNumberOrBlank, isWord, type Shape, type TableFormat } from '../table/format';
import type { Heading } from '../table/header';
import { parseNumber } from '../table/numbers';
import { optional, type Column, type Table } from '../table/Table';
import { activityEntry, lap } from './activity';

const FIRST_COLUMNS = [
  'activity id',
  'activity date',
  'activity name',
  'activity type',
  'activity description',
  'elapsed time',
  'distance',
];

/** The measured values follow the displayed ones, in an order that has only ever grown at its end. */
const FROM_SECOND_DISTANCE = {
  'moving time': -1,
  distance: 0,
  'elevation gain': 3,
  'average heart rate': 14,
  'perceived exertion': 26,
};

function secondDistanceIn(header: readonly Heading[], has: Shape): number | undefined {
  const repeatOf = (first: number): number =>
    header.findIndex(({ name }, index) => index > first && name === header[first]?.name);
  const fileName = header.findIndex((_, index) => has(index, (cell) => cell.startsWith('activities/')));
  return [repeatOf(6), repeatOf(5) + 2, fileName + 5].find((at) => at > 10 && at < header.length);
}

function namesByPosition(header: readonly Heading[], has: Shape): string[] | null {
  const fits =
    header.length >= 10 &&
    has(0, (cell) => /^\d[\d.,E+]{5,}$/.test(cell)) &&
    has(1, looksLikeDate) &&
    has(3, isWord) &&
    has(5, isNumberOrBlank) &&
    has(6, isNumberOrBlank);
  if (!fits) return null;
  const names = header.map((_, index) => FIRST_COLUMNS[index] ?? '');
  const distanceAt = secondDistanceIn(header, has);
  if (distanceAt === undefined) return names;
  for (const [name, offset] of Object.entries(FROM_SECOND_DISTANCE)) names[distanceAt + offset] = name;
  return names;
}

/** The first Distance is rounded for display: kilometres, but metres for a swim. The second is in metres. */
function distanceColumn(table: Table, sport: Column<string>): Column<number | null> {
  const places = table.header.flatMap(({ name }, index) => (/^distance( 1)?$/.test(name) ? [index] : []));
  // The oldest layout, which calls its id just "id", has only metres.
  if (table.indexOf('id') >= 0) return table.number('distance');
  const movingAt = table.indexOf('moving time');
  const measuredAt = places.length > 1 ? firstBy(places, (index) => Math.abs(index - movingAt)) : undefined;
  const measured = table.number(measuredAt ?? -1);
  const displayedAt = places.find((index) => index !== measuredAt) ?? -1;
  const text = table.text(displayedAt);
  const displayed = table.number(displayedAt);
  return (row) => {
    const metres = measured(row);
    if (metres !== null) return metres;
    const value = displayed(row);
    return value && (sportNamed(sport(row))?.isSwim ? parseNumber(text(row)) : value * 1000);
  };
}

export const strava: TableFormat = {
  source: 'Strava',
  required: [['activity id', 'id'], ['activity date', 'date'], ['activity type', 'type'], ['elapsed time']],
  namesByWords: [
    ['activity id', 'activity', 'id'],
    ['activity date', 'activity', 'date'],
    ['activity name', 'activity', 'name'],
    ['activity description', 'activity', 'description'],
    ['activity type', 'activity', 'type'],
    ['elapsed time', 'elapsed'],
    ['moving time', 'moving'],
    ['distance', 'onlyDistance'],
    ['average heart rate', 'average', 'heartRate'],
    ['elevation gain', 'ascent'],
  ],
  namesByPosition,
  reader(table) {
    const date = table.moment(['activity date', 'date']);
    const name = table.text(['activity name', 'name']);
    const sport = table.text(['activity type', 'type']);
    const description = table.text(['activity description', 'description']);
    const privateNote = table.text('activity private note');
    const elapsed = table.duration('elapsed time');
    const moving = table.duration('moving time');
    const distance = distanceColumn(table, sport);
    const climb = optional(table.number('elevation gain'));
    const heartRate = optional(table.number('average heart rate'));
    const effort = optional(table.number('perceived exertion'));
    const workouts: ImportedWorkout[] = [];
    return {
      add(row) {
        const start = startOf(date(row), 'utc');
        const durationSec = moving(row) || elapsed(row);
        workouts.push({
          line: row.line,
          name: name(row),
          start,
          durationSec,
          notes: [description(row), privateNote(row)].filter(Boolean).join('\n'),
          effort: effort(row),
          avgHeartRate: heartRate(row),
          climbM: climb(row),
          entries: [activityEntry(sport(row), [lap(distance(row), durationSec, row.line)])],
        });
      },
      workouts: () => workouts,
    };
  },
};
