import type { IsoDate, WorkoutRef } from '../model';

export interface MissedAdvice {
  /** The choice to offer first. */
  way: 'move' | 'shift' | 'skip';
  /** Null where a shift would leave every one of them where it is. */
  shiftFrom: IsoDate | null;
}

interface Circumstances {
  /** Everything missed since the athlete last trained, oldest first. */
  sinceTraining: readonly WorkoutRef[];
  /** What no shift moves. */
  staying: readonly WorkoutRef[];
  isRaceWeek: boolean;
}

export function adviseOnMissed(
  missed: readonly WorkoutRef[],
  { sinceTraining, staying, isRaceWeek }: Circumstances,
): MissedAdvice {
  const canShift = ({ id }: WorkoutRef): boolean => !staying.some((each) => each.id === id);
  const shiftable = missed.filter(canShift);
  const isInBreak = shiftable.some(({ id }) => sinceTraining.some((each) => each.id === id));
  const ofBreak = isInBreak ? sinceTraining.filter(canShift) : [];
  const shiftFrom = (ofBreak[0] ?? shiftable[0])?.date ?? null;
  // Nothing is made up for in a race's week, nor is what belonged to its day.
  if (isRaceWeek || !shiftFrom) return { way: 'skip', shiftFrom };
  // After a break, cramming everything into one week is the wrong default.
  return { way: ofBreak.length > 1 ? 'shift' : 'move', shiftFrom };
}
