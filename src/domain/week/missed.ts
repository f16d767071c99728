import type { IsoDate, Workout } from '../model';

/** Still only planned, on a day that has passed. */
export function isMissed({ status, date }: Pick<Workout, 'status' | 'date'>, today: IsoDate): boolean {
  return status === 'planned' && date < today;
}
