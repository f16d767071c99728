import { groupSchema, setKindSchema, workoutStatusSchema } from '@/domain/model';
import type { ImportedEntry, ImportedWorkout } from '@/domain/transfer/imported';
import { dateOnClock } from '@/domain/transfer/zone';
import { unescapeFormula, type CsvColumn } from '../csvColumns';
import { isTrue, type TableFormat } from '../table/format';
import { headingOf } from '../table/header';
import type { Row } from '../table/rows';
import { optional, type Column, type Table } from '../table/Table';
import { amountsColumn } from './amounts';

const nameOf = (column: CsvColumn): string => headingOf(column).name;

function textColumn(table: Table, column: CsvColumn): Column<string> {
  const text = table.text(nameOf(column));
  return (row) => unescapeFormula(text(row));
}

function workoutColumn(table: Table): Column<ImportedWorkout> {
  const date = table.moment(nameOf('Date'));
  const started = table.momentIfAny(nameOf('Started (UTC)'));
  const id = textColumn(table, 'Workout ID');
  const name = textColumn(table, 'Workout');
  const type = textColumn(table, 'Type');
  const status = textColumn(table, 'Status');
  const notes = textColumn(table, 'Workout notes');
  const duration = table.duration(nameOf('Workout seconds'));
  const effort = optional(table.number(nameOf('Workout effort')));
  const heartRate = optional(table.number(nameOf('Average heart rate')));
  const climb = optional(table.number(nameOf('Climb (m)')));
  return (row) => ({
    id: id(row) || undefined,
    line: row.line,
    name: name(row),
    typeName: type(row),
    status: workoutStatusSchema.safeParse(status(row).toLowerCase()).data,
    start: { date: dateOnClock(date(row).wallMs), utcMs: started(row)?.wallMs },
    durationSec: duration(row),
    notes: notes(row),
    effort: effort(row),
    avgHeartRate: heartRate(row),
    climbM: climb(row),
    entries: [],
  });
}

function entryColumn(table: Table): Column<ImportedEntry> {
  const name = textColumn(table, 'Exercise');
  const notes = textColumn(table, 'Exercise notes');
  const rest = table.duration(nameOf('Rest seconds'));
  const group = textColumn(table, 'Group');
  return (row) => {
    const [kind, id, seconds] = group(row).toLowerCase().split(' ');
    return {
      name: name(row),
      notes: notes(row),
      restSec: rest(row) ?? undefined,
      group: kind
        ? groupSchema.safeParse({ kind, id, ...(seconds && { seconds: parseFloat(seconds) }) }).data
        : undefined,
      sets: [],
    };
  };
}

/** This app's own export. */
export const ownCsv: TableFormat = {
  source: 'Hybrid Planner',
  required: (['Date', 'Workout', 'Exercise', 'Exercise number', 'Set', 'Done'] as const).map((column) => [
    nameOf(column),
  ]),
  reader(table) {
    const newWorkout = workoutColumn(table);
    const newEntry = entryColumn(table);
    const keyColumns = (['Workout ID', 'Date', 'Workout'] as const).map((column) =>
      table.text(nameOf(column)),
    );
    const exercise = table.text(nameOf('Exercise'));
    const position = table.text(nameOf('Exercise number'));
    const setNumber = table.text(nameOf('Set'));
    const kind = table.text(nameOf('Set kind'));
    const done = table.text(nameOf('Done'));
    const amountsOf = amountsColumn(table, nameOf('Seconds'));
    const effort = optional(table.number(nameOf('Set effort')));
    const workouts = new Map<string, ImportedWorkout>();
    const entries = new Map<string, ImportedEntry>();

    function add(row: Row): void {
      const key = keyColumns.map((column) => column(row)).join('\n');
      const entryKey = `${key}\n${position(row)}\n${exercise(row)}`;
      const workout = workouts.get(key) ?? newWorkout(row);
      const entry = entries.get(entryKey) ?? newEntry(row);
      const set = {
        line: row.line,
        ...amountsOf(row),
        kind: kind(row) ? setKindSchema.safeParse(kind(row).toLowerCase()).data : undefined,
        effort: effort(row),
        undone: !isTrue(done(row)),
      };
      workouts.set(key, workout);
      if (entry.name === '') return;
      if (!entries.has(entryKey)) workout.entries.push(entry);
      entries.set(entryKey, entry);
      if (setNumber(row) !== '') entry.sets.push(set);
    }
    return { add, workouts: () => [...workouts.values()] };
  },
};
