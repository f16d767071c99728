import type { SetKind } from '@/domain/model';
import { secondsFrom, startOf } from '../dates';
import type { TableFormat } from '../table/format';
import { optional } from '../table/Table';
import { amountsColumn, withoutZeros } from './amounts';
import { addNote, SetLog } from './SetLog';

const SET_KINDS = new Map<string, SetKind>([
  ['warmup', 'warmup'],
  ['dropset', 'drop'],
  ['failure', 'failure'],
]);

export const hevy: TableFormat = {
  source: 'Hevy',
  required: [['title'], ['start time'], ['exercise title'], ['weight'], ['reps']],
  reader(table) {
    const title = table.text('title');
    const start = table.moment('start time');
    const end = table.momentIfAny('end time');
    const description = table.text('description');
    const exercise = table.text('exercise title');
    const superset = table.text('superset id');
    const notes = table.text('exercise notes');
    const setType = table.text('set type');
    const amountsOf = amountsColumn(table, 'duration seconds');
    const effort = optional(table.number('rpe'));
    const log = new SetLog();
    return {
      add(row) {
        const from = start(row);
        const to = end(row);
        const amounts = withoutZeros(amountsOf(row));
        const { workout, entry } = log.place(
          `${from.wallMs} ${to?.wallMs} ${title(row)}`,
          () => ({
            line: row.line,
            name: title(row),
            start: startOf(from, 'local'),
            durationSec: to && secondsFrom(from, to),
          }),
          exercise(row),
        );
        addNote(workout, description(row));
        addNote(entry, notes(row));
        if (superset(row) !== '') entry.group ??= { id: superset(row), kind: 'superset' };
        const kind = SET_KINDS.get(setType(row).toLowerCase());
        entry.sets.push({ ...amounts, line: row.line, kind, effort: effort(row) });
      },
      workouts: () => log.workouts(),
    };
  },
};
