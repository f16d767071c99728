import type { ImportedWorkout } from '@/domain/transfer/imported';
import { toStored } from '@/domain/units';
import { looksLikeDate, secondsFrom, startOf } from '../dates';
import { isNumberOrBlank, isTrue, isWord, type TableFormat } from '../table/format';
import { optional, quote, RowProblem } from '../table/Table';
import { amountsColumn, withoutZeros } from './amounts';
import { addNote, SetLog } from './SetLog';

const CATEGORIES_IN_NAME = 3;
const AFTER_WEIGHT = ['reps', 'distance', 'distance unit', 'time', 'comment'];

/** Nobody spends minutes on 3.27 metres: "m" was taken for miles. */
function isTooShortForMetres(distanceM: number, durationSec: number | null): boolean {
  return distanceM < 50 && !Number.isInteger(distanceM) && (durationSec ?? 0) >= 300;
}

export const fitNotesAndroid: TableFormat = {
  source: 'FitNotes',
  required: [['date'], ['exercise'], ['category'], ['weight'], ['reps']],
  namesByWords: [
    ['weight unit', 'weight', 'unit'],
    ['distance unit', 'distance', 'unit'],
    ['date', 'date'],
    ['category', 'category'],
    ['exercise', 'exercise'],
    ['weight', 'weight'],
    ['reps', 'reps'],
    ['distance', 'distance'],
    ['time', 'time'],
    ['comment', 'notes'],
  ],
  namesByPosition(header, has) {
    const weight = header[3]?.unit ? ['weight'] : ['weight', 'weight unit'];
    const names = ['date', 'exercise', 'category', ...weight, ...AFTER_WEIGHT];
    const fits =
      [names.length - 1, names.length].includes(header.length) &&
      has(0, (cell) => looksLikeDate(cell) && !cell.includes(':')) &&
      has(1, isWord) &&
      has(2, isWord) &&
      has(3, isNumberOrBlank) &&
      has(names.indexOf('reps'), isNumberOrBlank) &&
      has(names.indexOf('time'), (cell) => cell === '' || cell.includes(':'));
    return fits ? names : null;
  },
  reader(table) {
    const date = table.moment('date');
    const exercise = table.text('exercise');
    const category = table.text('category');
    const amountsOf = amountsColumn(table, 'time');
    const distanceUnit = table.text('distance unit');
    const comment = table.text(['comment', 'notes']);
    const log = new SetLog();
    const categories = new Map<ImportedWorkout, Set<string>>();
    return {
      add(row) {
        const moment = date(row);
        const amounts = withoutZeros(amountsOf(row));
        const { distanceM, durationSec } = amounts;
        if (distanceM && distanceUnit(row) === 'm' && isTooShortForMetres(distanceM, durationSec)) {
          amounts.distanceM = toStored(distanceM, table.ask('distance', String(distanceM)));
        }
        const { workout, entry } = log.place(
          String(moment.wallMs),
          () => ({ line: row.line, name: '', start: startOf(moment, 'local'), durationSec: null }),
          exercise(row),
        );
        categories.set(workout, (categories.get(workout) ?? new Set<string>()).add(category(row)));
        addNote(entry, comment(row));
        entry.sets.push({ ...amounts, line: row.line });
      },
      // A day has no name, so it is called after what was trained.
      workouts: () =>
        Array.from(categories, ([workout, names]) => ({
          ...workout,
          name: [...names].filter(Boolean).slice(0, CATEGORIES_IN_NAME).join(', '),
        })),
    };
  },
};

function withEquipment(exercise: string, equipment: string): string {
  const addsNothing =
    /^(none)?$/i.test(equipment) || exercise.toLowerCase().includes(equipment.toLowerCase());
  return addsNothing || exercise === '' ? exercise : `${exercise} (${equipment})`;
}

export const fitNotesIos: TableFormat = {
  source: 'FitNotes',
  required: [['start time'], ['exercise'], ['reps'], ['weight'], ['status']],
  reader(table) {
    const name = table.text('name');
    const start = table.moment('start time');
    const end = table.momentIfAny('end time');
    const exercise = table.text('exercise');
    const equipment = table.text('equipment');
    const amountsOf = amountsColumn(table, 'time');
    const status = table.text('status');
    const isWarmup = table.text('is warmup');
    const effort = optional(table.number('rpe'));
    const inReserve = table.text('rir');
    const note = table.text('note');
    const log = new SetLog();
    return {
      add(row) {
        const from = start(row);
        const to = end(row);
        if (!/^done/i.test(status(row).normalize('NFKC'))) {
          throw new RowProblem(`The set was not done: its status is ${quote(status(row))}.`);
        }
        const amounts = withoutZeros(amountsOf(row));
        const { entry } = log.place(
          `${from.wallMs} ${name(row)}`,
          () => ({
            line: row.line,
            name: name(row),
            start: startOf(from, 'utc'),
            durationSec: to && secondsFrom(from, to),
          }),
          withEquipment(exercise(row), equipment(row)),
        );
        addNote(entry, note(row));
        entry.sets.push({
          ...amounts,
          line: row.line,
          kind: isTrue(isWarmup(row)) ? 'warmup' : undefined,
          effort: effort(row) ?? (/^\d$/.test(inReserve(row)) ? 10 - Number(inReserve(row)) : undefined),
        });
      },
      workouts: () => log.workouts(),
    };
  },
};
