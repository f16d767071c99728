import { pickBy } from 'remeda';
import type { NewId } from '../lists';
import type { AmountField, Amounts, Exercise, SetRecord } from '../model';

export const NO_AMOUNTS: Amounts = { reps: null, weightKg: null, distanceM: null, durationSec: null };

export function newSet(newId: NewId, values: Partial<SetRecord> = {}): SetRecord {
  return { ...NO_AMOUNTS, done: false, doneAt: null, ...values, id: newId() };
}

export function amountsOf({ reps, weightKg, distanceM, durationSec }: Amounts): Amounts {
  return { reps, weightKg, distanceM, durationSec };
}

/** The fields that an exercise's sets are logged in, in the order they are shown. */
export function fieldsOf({ measure, loading }: Pick<Exercise, 'measure' | 'loading'>): AmountField[] {
  if (measure === 'strength') return ['weightKg', 'reps'];
  const fields: AmountField[] = measure === 'endurance' ? ['distanceM', 'durationSec'] : ['durationSec'];
  return loading ? ['weightKg', ...fields] : fields;
}

/** Assistance is no weight lifted, so it makes neither volume nor a heaviest set. */
export function isWeightLifted({ loading }: Pick<Exercise, 'loading'>): boolean {
  return loading !== 'assisted';
}

export function isWorkingSet(set: SetRecord): boolean {
  return set.kind !== 'warmup';
}

/** Sets are compared only with others of their role. One taken to failure is an ordinary set in that. */
export function roleOf({ kind }: SetRecord): 'warmup' | 'drop' | 'work' {
  return kind === 'warmup' || kind === 'drop' ? kind : 'work';
}

/** A set's reps. Until it is done, the low end of its range stands in for blank ones. */
export function repsOf({ reps, repRange, done }: SetRecord): number | null {
  return reps ?? (repRange && !done ? repRange.min : null);
}

/** Keeps the set's amounts as its plan, before logging begins to overwrite them. */
export function withPlanKept(set: SetRecord): SetRecord {
  if (set.planned) return set;
  const amounts = { ...amountsOf(set), reps: repsOf(set) };
  return { ...set, ...amounts, planned: pickBy(amounts, (value) => value !== null) };
}

/** Which amounts a copy takes where the plan and the log differ. */
export type CopyBasis = 'planned' | 'done';

/** An undone copy of a set: the planned amounts, and the logged ones where nothing was planned. */
export function freshSet(set: SetRecord, newId: NewId, basis: CopyBasis = 'planned'): SetRecord {
  const { planned, effort: _effort, ...rest } = set;
  const takesPlan = basis === 'planned' || !set.done;
  // The split of a race's station in reps is how it went, and no field could change it in the copy.
  const durationSec = set.reps ? null : set.durationSec;
  return { ...rest, durationSec, ...(takesPlan && planned), id: newId(), done: false, doneAt: null };
}

export function differsFromPlan(set: SetRecord): boolean {
  const planned = Object.entries(set.planned ?? {}) as [AmountField, number][];
  return set.done && planned.some(([field, value]) => set[field] !== value);
}
