import type { Days, IsoDate, Workout } from '../model';
import { moveWorkout } from '../workout/days';

/** A workout, the day it is on, and the day it would go to. */
export interface Move extends Pick<Workout, 'id' | 'name' | 'date'> {
  to: IsoDate;
}

export function datesOfMoves(moves: readonly Move[]): IsoDate[] {
  return moves.flatMap(({ date, to }) => [date, to]);
}

/** Each goes to the end of its new day, so those that move together keep their order. */
export function applyMoves(days: Days, moves: readonly Move[]): Days {
  return moves.reduce((result, move) => moveWorkout(result, move, move.to), days);
}
