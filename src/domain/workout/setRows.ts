import { formatDuration } from '../duration';
import type { Exercise, SetRecord } from '../model';
import { formatPace, paceOf, paceStyleOf } from '../pace';
import { joinDetails } from '../text';
import type { Units } from '../units';
import { counterpartOf } from './lastTime';
import { fieldsOf, isWorkingSet } from './sets';

const MARKS = { warmup: 'W', drop: 'D', failure: 'F' };

export interface SetRow {
  set: SetRecord;
  /** "Set 2", "Warm-up 1". Warm-ups are counted apart. */
  name: string;
  /** In the first column: the number, or the kind's letter. */
  mark: string;
  /** The set in the same place last time. */
  last: SetRecord | undefined;
}

export function setRows(sets: readonly SetRecord[], lastTime: readonly SetRecord[]): SetRow[] {
  return sets.map((set) => {
    const isAlike = (other: SetRecord): boolean => isWorkingSet(other) === isWorkingSet(set);
    const place = sets.filter(isAlike).indexOf(set);
    return {
      set,
      name: `${isWorkingSet(set) ? 'Set' : 'Warm-up'} ${place + 1}`,
      mark: set.kind ? MARKS[set.kind] : String(place + 1),
      last: counterpartOf(set, sets, lastTime),
    };
  });
}

/** What a set holds beyond its fields: its targets until it is done, its pace and how hard it felt. */
export function describeSetExtras(set: SetRecord, exercise: Exercise, { system }: Units): string {
  const inSportsUnit = (secPerKm: number): string => formatPace(secPerKm, paceStyleOf(exercise), system);
  const pace = exercise.measure === 'endurance' && exercise.loading !== 'carried' ? paceOf(set) : null;
  const targets = joinDetails(
    set.repRange && `${set.repRange.min}–${set.repRange.max} reps`,
    set.shareOfMax !== undefined && `${Math.round(set.shareOfMax * 100)}% of 1RM`,
    set.plannedPaceSecPerKm !== undefined && inSportsUnit(set.plannedPaceSecPerKm),
    set.plannedEffort !== undefined && `effort ${set.plannedEffort}`,
  );
  return joinDetails(
    pace !== null && inSportsUnit(pace),
    // A race's split, on an exercise that is otherwise counted in reps.
    set.durationSec && !fieldsOf(exercise).includes('durationSec') ? formatDuration(set.durationSec) : null,
    !set.done && targets !== '' && `Aim: ${targets}`,
    set.effort !== undefined && `RPE ${set.effort}`,
  );
}
