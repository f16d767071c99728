import type { IsoDate } from '../model';
import type { Reading } from './imported';
import { resolveStart, type Zone } from './zone';

export interface FileTotals {
  workouts: number;
  /** An activity's laps are not counted as sets. */
  sets: number;
  firstDate: IsoDate | null;
  lastDate: IsoDate | null;
  volumeKg: number;
  distanceM: number;
}

/** What the files hold, as written: before any value is doubted or any duplicate joined. */
export function totalsIn(readings: readonly Reading[], zone: Zone): FileTotals {
  const workouts = readings.flatMap((reading) => reading.workouts);
  const dates = workouts.map(({ start }) => resolveStart(start, zone).date).sort();
  const [firstDate = null, lastDate = null] = [dates[0], dates.at(-1)];
  const totals = { workouts: workouts.length, sets: 0, firstDate, lastDate, volumeKg: 0, distanceM: 0 };
  for (const entry of workouts.flatMap(({ entries }) => entries)) {
    for (const set of entry.sets) {
      if (set.undone) continue;
      if (!entry.isActivity) totals.sets += 1;
      totals.volumeKg += (set.reps ?? 0) * (set.weightKg ?? 0);
      totals.distanceM += set.distanceM ?? 0;
    }
  }
  return totals;
}
