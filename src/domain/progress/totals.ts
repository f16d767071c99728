import { sum, sumBy } from 'remeda';
import type { IsoDate } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { isWeightLifted } from '../workout/sets';
import { loadOf, type LoadContext } from './load';
import { bucketSizeFor, bucketStarts, type BucketSize } from './ranges';

export type Quantity = 'time' | 'distance' | 'volume' | 'load';

/** Seconds, metres, kilograms or load, by the id of the sport. */
export type BySport = Record<string, number>;

export interface Bucket extends Record<Quantity, BySport> {
  start: IsoDate;
}

export interface SportTotals {
  size: BucketSize;
  buckets: Bucket[];
  /** Some workout has no rating, so part of the load is an estimate. */
  isLoadEstimated: boolean;
}

function addTo(totals: BySport, typeId: string, amount: number): void {
  if (amount > 0) totals[typeId] = (totals[typeId] ?? 0) + amount;
}

/**
 * Totals of completed workouts, which must be in order of date and within the range. Time and load go to the
 * workout's sport; distance and volume to each exercise's, so that the runs of a fitness race count as running.
 */
export function totalsBySport(
  completed: readonly WorkoutLine[],
  from: IsoDate,
  to: IsoDate,
  context: LoadContext,
): SportTotals {
  const size = bucketSizeFor(from, to);
  const buckets = bucketStarts(size, from, to).map((start): Bucket => ({
    start,
    time: {},
    distance: {},
    volume: {},
    load: {},
  }));
  let isLoadEstimated = false;
  let index = 0;
  for (const line of completed) {
    while (line.date >= (buckets[index + 1]?.start ?? '9999')) index += 1;
    const bucket = buckets[index];
    if (!bucket) break;
    const { minutes, load, isEstimated } = loadOf(line, context);
    isLoadEstimated ||= isEstimated;
    addTo(bucket.time, line.typeId, minutes * 60);
    addTo(bucket.load, line.typeId, load);
    for (const { exerciseId, distanceM, volumeKg } of line.exercises) {
      const exercise = context.exerciseOf(exerciseId);
      addTo(bucket.distance, exercise.typeId, distanceM);
      if (isWeightLifted(exercise)) addTo(bucket.volume, exercise.typeId, volumeKg);
    }
  }
  return { size, buckets, isLoadEstimated };
}

/** Each sport's total over all the buckets, largest first. */
export function sportsIn(
  buckets: readonly Bucket[],
  quantity: Quantity,
): { typeId: string; total: number }[] {
  const typeIds = new Set(buckets.flatMap((bucket) => Object.keys(bucket[quantity])));
  return Array.from(typeIds, (typeId) => ({
    typeId,
    total: sumBy(buckets, (bucket) => bucket[quantity][typeId] ?? 0),
  })).sort((a, b) => b.total - a.total);
}

export function totalOf(bySport: BySport): number {
  return sum(Object.values(bySport));
}
