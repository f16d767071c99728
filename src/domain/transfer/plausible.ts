import { sumBy } from 'remeda';
import { formatClock } from '../duration';
import { LIMITS, type AmountField, type Amounts } from '../model';
import { isTooFast } from '../pace';
import { formatQuantity } from '../units';
import type { ImportedSet, ImportedWorkout } from './imported';

const HOUR_SEC = 3600;
const LONGEST_GYM_VISIT_SEC = 6 * HOUR_SEC;
const LONGEST_ACTIVITY_SEC = 16 * HOUR_SEC;
/** Slower than any walk, breaks included. */
const SLOWEST_M_PER_SEC = 0.4;
const UNLIKELY = { weightKg: 600, reps: 500 };

const FIELDS = ['reps', 'weightKg', 'distanceM', 'durationSec'] as const;

const DESCRIBE: Record<AmountField, (value: number) => string> = {
  reps: (value) => `${value} reps`,
  weightKg: (value) => formatQuantity(value, 'kg'),
  distanceM: (value) => formatQuantity(value, 'km'),
  durationSec: formatClock,
};

export interface Checks {
  keepUnlikely: boolean;
  /** A value that could not be taken as it was. */
  adjusted(line: number | undefined, cause: string): void;
  /** A value that is possible, but more likely a slip. */
  doubted(line: number | undefined, cause: string): void;
}

function ranOn(durationSec: number, distanceM: number, longestSec: number): boolean {
  return durationSec > Math.max(longestSec, distanceM / SLOWEST_M_PER_SEC);
}

function unlikelyField(amounts: Amounts): AmountField | undefined {
  const { reps, weightKg } = amounts;
  if (weightKg && weightKg > UNLIKELY.weightKg) return 'weightKg';
  if (reps && reps > UNLIKELY.reps) return 'reps';
  return isTooFast(amounts) ? 'distanceM' : undefined;
}

/** A set's amounts, within what the app can store. A set is never dropped for one bad value. */
export function plausibleAmounts(set: ImportedSet, checks: Checks): Amounts {
  const amounts: Amounts = {
    reps: set.reps && Math.round(set.reps),
    // Some apps write assistance as a negative weight.
    weightKg: set.weightKg && Math.abs(set.weightKg),
    distanceM: set.distanceM,
    durationSec: set.durationSec,
  };
  if (amounts.durationSec && ranOn(amounts.durationSec, amounts.distanceM ?? 0, LONGEST_ACTIVITY_SEC)) {
    checks.adjusted(
      set.line,
      `A timer ran for ${formatClock(amounts.durationSec)}, so the time is left blank.`,
    );
    amounts.durationSec = null;
  }
  for (const field of FIELDS) {
    const value = amounts[field];
    if (value === null || (value >= 0 && value <= LIMITS[field])) continue;
    checks.adjusted(set.line, `${DESCRIBE[field](value)} is out of range, so it is left blank.`);
    amounts[field] = null;
  }
  const field = unlikelyField(amounts);
  if (field) {
    const time = field === 'distanceM' ? ` in ${formatClock(amounts.durationSec ?? 0)}` : '';
    checks.doubted(set.line, `${DESCRIBE[field](amounts[field] ?? 0)}${time}`);
    if (!checks.keepUnlikely) amounts[field] = null;
  }
  return amounts;
}

/** A workout's length, or nothing where its timer was forgotten. */
export function plausibleDuration(
  { durationSec, entries, line, id }: ImportedWorkout,
  sets: readonly Amounts[],
  checks: Checks,
): number | undefined {
  if (!durationSec || durationSec < 0) return undefined;
  const isActivity = entries.some((entry) => entry.isActivity);
  const setsSec = sumBy(sets, (set) => set.durationSec ?? 0);
  const longestSec = isActivity ? LONGEST_ACTIVITY_SEC : LONGEST_GYM_VISIT_SEC + setsSec;
  const distanceM = isActivity ? sumBy(sets, (set) => set.distanceM ?? 0) : 0;
  // The app's own export, which has ids, holds only what the user accepted.
  const isForgotten = !id && ranOn(durationSec, distanceM, longestSec);
  if (!isForgotten && durationSec <= LIMITS.durationSec) return Math.round(durationSec);
  checks.adjusted(line, `A timer ran for ${formatClock(durationSec)}, so the time is left blank.`);
  return undefined;
}
