import type { SetKind } from '@/domain/model';
import { looksLikeDate, startOf } from '../dates';
import { isNumberOrBlank, isWord, type Shape, type TableFormat } from '../table/format';
import { findHeading, unitNamed, type Heading } from '../table/header';
import { parseSpelledDuration } from '../table/numbers';
import { optional } from '../table/Table';
import { amountsColumn, WEIGHT, withoutZeros } from './amounts';
import { addNote, SetLog } from './SetLog';

const NOTES = ['notes', 'workout notes'];

function kindOf(order: string): SetKind | undefined {
  if (/^(w$|warm)/i.test(order)) return 'warmup';
  if (/^(d$|drop)/i.test(order)) return 'drop';
  return /^(f$|fail)/i.test(order) ? 'failure' : undefined;
}

/** The columns from the weight on, in each of the app's layouts. */
function amountNames(rest: readonly Heading[], isNumbered: boolean, hasUnits: boolean): string[] {
  if (isNumbered) return ['weight', 'reps', 'rpe', 'distance', 'seconds', ...NOTES];
  if (hasUnits) {
    const effort = rest.length > 8 ? ['rpe'] : [];
    const distance = ['distance', 'distance unit'];
    return ['weight', 'weight unit', 'reps', ...effort, ...distance, 'seconds', ...NOTES, 'duration'];
  }
  const hasNotes = rest.length > 5 || rest[0]?.unit === rest[0]?.name;
  return ['weight', 'reps', 'distance', 'seconds', ...(hasNotes ? NOTES : []), 'rpe'];
}

function namesByPosition(header: readonly Heading[], has: Shape): string[] | null {
  const isNumbered = !has(0, looksLikeDate);
  const names = [...(isNumbered ? ['workout #'] : []), 'date', 'workout name'];
  if (!has(names.indexOf('date'), looksLikeDate)) return null;
  if (has(names.length, (cell) => isNumberOrBlank(cell) || parseSpelledDuration(cell) >= 0)) {
    names.push('duration');
  }
  names.push('exercise name', 'set order');
  const weightAt = names.length;
  const fits =
    header.length >= weightAt + 4 &&
    header.length <= weightAt + 11 &&
    has(weightAt - 2, isWord) &&
    // Up to half of the rows can be rests, so the order is only known to be a number or a word.
    has(weightAt - 1, (cell) => isNumberOrBlank(cell) || /^\D+$/.test(cell)) &&
    has(weightAt, isNumberOrBlank) &&
    has(weightAt + 2, isNumberOrBlank) &&
    has(weightAt + 3, isNumberOrBlank);
  const hasUnits = header.length >= weightAt + 8 && has(weightAt + 1, (cell) => !cell || !!unitNamed(cell));
  return fits ? [...names, ...amountNames(header.slice(weightAt), isNumbered, hasUnits)] : null;
}

/** The old Android app does not double the quotes within a note, as in: box at 24" */
function repair(text: string, header: readonly Heading[]): string {
  if (findHeading(header, ['weight unit']) < 0) return text;
  return text.replace(/;"([^"]*(?:"(?![;\n]|$)[^"]*)*)("?)/g, (cell, content: string, closing: string) =>
    content.replaceAll('""', '').includes('"') ? `;"${content.replaceAll('"', '""')}${closing}` : cell,
  );
}

export const strong: TableFormat = {
  source: 'Strong',
  required: [['date'], ['exercise name'], ['set order'], WEIGHT, ['reps']],
  namesByWords: [
    ['workout notes', 'workout', 'notes'],
    ['notes', 'notes'],
    ['duration', 'duration'],
    ['weight unit', 'weight', 'unit'],
    ['distance unit', 'distance', 'unit'],
    ['date', 'date'],
    ['set order', 'set'],
    ['workout name', 'workout', 'name'],
    ['exercise name', 'exercise'],
    ['weight', 'weight'],
    ['reps', 'reps'],
    ['distance', 'distance'],
    ['seconds', 'seconds'],
  ],
  namesByPosition,
  repair,
  reader(table) {
    const date = table.moment('date');
    const name = table.text('workout name');
    const length = optional(table.duration(['duration', 'duration sec', 'workout duration']));
    const exercise = table.text('exercise name');
    const order = table.text('set order');
    const amountsOf = amountsColumn(table, 'seconds');
    const effort = optional(table.number('rpe'));
    const notes = table.text('notes');
    const workoutNotes = table.text('workout notes');
    const log = new SetLog();
    return {
      add(row) {
        const moment = date(row);
        const amounts = withoutZeros(amountsOf(row));
        const { workout, entry } = log.place(
          `${moment.wallMs} ${name(row)}`,
          () => ({
            line: row.line,
            name: name(row),
            start: startOf(moment, 'local'),
            durationSec: length(row) ?? null,
          }),
          exercise(row),
        );
        addNote(workout, workoutNotes(row));
        addNote(entry, notes(row));
        const label = order(row);
        const isCounted = isNumberOrBlank(label);
        const kind = isCounted ? undefined : kindOf(label);
        // "Rest Timer" and "Note" come in every language, so they are known by having nothing lifted or covered.
        const isMarker = isCounted || kind || /^[A-ZА-Я]$/i.test(label);
        if (isMarker || amounts.reps || amounts.weightKg || amounts.distanceM) {
          entry.sets.push({ ...amounts, line: row.line, kind, effort: effort(row) });
        } else if (amounts.durationSec) {
          entry.restSec = amounts.durationSec;
        }
      },
      workouts: () => log.workouts(),
    };
  },
};
