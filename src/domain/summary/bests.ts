import type { Amounts, SetRecord } from '../model';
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
    if (distanceM && durationSec) {
      const standard = STANDARD_DISTANCES.find(
        (each) => Math.abs(distanceM - each) <= each * STANDARD_TOLERANCE,
      );
      // Scaled to the exact distance, so that stopping short is no way to a record.
      if (standard) offer(fastestAt(standard), durationSec * (standard / distanceM));
    }
  }
  return bests;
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
