import type { Amounts, Exercise, SetRecord } from '../model';
import { isTooFast } from '../pace';
import { isWorkingSet } from '../workout/sets';

/** The distances at which a fastest time is kept, in metres. */
export const STANDARD_DISTANCES = [
  50, 100, 200, 400, 500, 750, 800, 1000, 1500, 1609.344, 1900, 2000, 3000, 3800, 5000, 10_000, 15_000,
  16_093.44, 20_000, 21_097.5, 40_000, 42_195, 50_000, 90_000, 100_000, 160_934.4, 180_000,
] as const;
const STANDARD_TOLERANCE = 0.02;

/** `lightestKg` is there for assisted lifts, where less weight is better. */
export type BestKind =
  'heaviestKg' | 'lightestKg' | 'oneRepMaxKg' | 'mostReps' | 'longestSec' | 'farthestM' | `fastest:${number}`;

export type Bests = Partial<Record<BestKind, number>>;

const WARM_UP_IDS = new Set(['warm-up', 'warm-up-jog', 'cool-down', 'cool-down-jog']);

/** An exercise that is a warm-up or cool-down however its sets are marked. */
export function isWarmUp({ id }: Pick<Exercise, 'id'>): boolean {
  return WARM_UP_IDS.has(id);
}

export function fastestAt(distanceM: number): BestKind {
  return `fastest:${distanceM}`;
}

/** The distance that a `fastest` kind is kept at; null for the other kinds. */
export function distanceOf(kind: BestKind): number | null {
  return kind.startsWith('fastest:') ? Number(kind.slice('fastest:'.length)) : null;
}

/** Epley's estimate. It is not to be trusted above ten reps. */
export function estimateOneRepMax({ weightKg, reps }: Pick<Amounts, 'weightKg' | 'reps'>): number | null {
  if (!weightKg || !reps || reps > 10) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

/** Strictly better, beyond the noise that converting units leaves. */
export function beats(kind: BestKind, value: number, best: number): boolean {
  const lessIsBetter = kind === 'lightestKg' || kind.startsWith('fastest');
  return (lessIsBetter ? best - value : value - best) > 1e-6;
}

export function bestEntries<T>(bests: Partial<Record<BestKind, T>>): [BestKind, T][] {
  return Object.entries(bests) as [BestKind, T][];
}

/** A time is scaled to the exact distance, so that stopping short is no way to a record. */
function standardNear(distanceM: number | null): { kind: BestKind; scale: number } | null {
  if (!distanceM) return null;
  const standard = STANDARD_DISTANCES.find((each) => Math.abs(distanceM - each) <= each * STANDARD_TOLERANCE);
  return standard ? { kind: fastestAt(standard), scale: standard / distanceM } : null;
}

/** The best figures among the done working sets. */
export function bestsOf(sets: readonly SetRecord[]): Bests {
  const bests: Bests = {};
  const offer = (kind: BestKind, value: number): void => {
    const best = bests[kind];
    if (best === undefined || beats(kind, value, best)) bests[kind] = value;
  };
  for (const set of sets) {
    // Zero reps is a missed lift.
    if (!set.done || !isWorkingSet(set) || set.reps === 0) continue;
    const { weightKg, reps, distanceM, durationSec } = set;
    const oneRepMax = estimateOneRepMax(set);
    if (weightKg) offer('heaviestKg', weightKg);
    if (weightKg !== null) offer('lightestKg', weightKg);
    if (oneRepMax) offer('oneRepMaxKg', oneRepMax);
    if (reps) offer('mostReps', reps);
    if (durationSec) offer('longestSec', durationSec);
    if (distanceM) offer('farthestM', distanceM);
    const standard = standardNear(distanceM);
    if (standard && durationSec && !isTooFast(set)) offer(standard.kind, durationSec * standard.scale);
  }
  return bests;
}

/** The fastest planned time at each standard distance that is planned. Null where no time or pace is given. */
export type Attempts = Partial<Record<BestKind, number | null>>;

export function attemptsOf(planned: readonly SetRecord[]): Attempts | undefined {
  let attempts: Attempts | undefined;
  for (const set of planned) {
    const standard = isWorkingSet(set) && standardNear(set.distanceM);
    if (!standard) continue;
    const seconds = set.durationSec || ((set.plannedPaceSecPerKm ?? 0) * (set.distanceM ?? 0)) / 1000;
    const known = (attempts ??= {})[standard.kind] ?? null;
    attempts[standard.kind] = seconds ? Math.min(seconds * standard.scale, known ?? Infinity) : known;
  }
  return attempts;
}

const DISTANCE_NAMES: Record<number, string> = {
  1609.344: 'mile',
  16_093.44: '10 miles',
  21_097.5: 'half marathon',
  42_195: 'marathon',
  160_934.4: '100 miles',
};

/** "400 m", "5 km", "half marathon". A race distance has one name, whatever units the athlete uses. */
export function nameOfDistance(distanceM: number): string {
  const inKm = distanceM === 1000 || distanceM >= 5000;
  return DISTANCE_NAMES[distanceM] ?? (inKm ? `${distanceM / 1000} km` : `${distanceM} m`);
}
