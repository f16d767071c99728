import { firstBy } from 'remeda';
import { addDays, dayNumber, weekDates } from '../calendar';
import type { IsoDate, LaidPlan, Workout } from '../model';
import { hintsIfMoved } from './hints';
import type { Move } from './moves';
import { isRaceOfPlan } from './races';
import { areTooMuchForOneDay, busynessFor, movedTo, type Session } from './sessions';

/** Older ones are shown only in their own week. */
export const MISSED_OVER_DAYS = 28;

/** Whether the same hard workout is also on the day before or after. */
function isBesideTwin(session: Session, date: IsoDate, others: readonly Session[]): boolean {
  return others.some(
    (other) =>
      other.name === session.name &&
      Math.abs(other.day - dayNumber(date)) === 1 &&
      areTooMuchForOneDay(session, other),
  );
}

/** A pinned run or ride that is hard or long is a race, or as good as one, and wants two fresh days before it. */
function tiresForRace(session: Session, date: IsoDate, others: readonly Session[]): boolean {
  const isTiring = session.heavyLegs || session.demand !== null;
  return (
    isTiring &&
    others.some(
      ({ isPinned, demand, day }) => isPinned && demand && [0, 1, 2].includes(day - dayNumber(date)),
    )
  );
}

/** Fits missed workouts into the seven days from today: each on the quietest day that it neither overloads nor crowds. */
export function catchUp(missed: readonly Session[], sessions: readonly Session[], today: IsoDate): Move[] {
  const missedIds = new Set(missed.map(({ id }) => id));
  const placed = sessions.filter(({ id }) => !missedIds.has(id));
  return missed.map((session) => {
    const othersOn = (date: IsoDate): Session[] =>
      placed.filter((other) => other.date === date && !other.isStated);
    const to =
      firstBy(
        weekDates(today),
        (date) => tiresForRace(session, date, placed),
        (date) => othersOn(date).some((other) => areTooMuchForOneDay(session, other)),
        (date) => hintsIfMoved(placed, session, date).filter(({ kind }) => kind === 'crowdedLegs').length,
        (date) => isBesideTwin(session, date, placed),
        (date) => busynessFor(session, othersOn(date)),
      ) ?? today;
    placed.push(movedTo(session, to));
    return { id: session.id, name: session.name, date: session.date, to };
  });
}

export interface Shift {
  moves: Move[];
  /** Pinned workouts, and the week before a pinned race. */
  staying: Workout[];
  /** Those that would be pushed into their race's last week, or past it. */
  skipped: Workout[];
}

/**
 * Shifts the planned ones among `workouts` by a number of days. A race does not wait for an illness, so
 * a plan whose race is pinned keeps its last week, and gives up the training that no longer fits before it.
 */
export function shiftWorkouts(
  workouts: readonly Workout[],
  byDays: number,
  plans: readonly LaidPlan[],
): Shift {
  const planned = workouts.filter(({ status }) => status === 'planned');
  const raceWeekStarts = new Map(
    planned
      .filter((workout) => workout.pinned && isRaceOfPlan(workout, plans))
      .map((race) => [race.planId, addDays(race.date, -6)]),
  );
  const shift: Shift = { moves: [], staying: [], skipped: [] };
  for (const workout of planned) {
    const { id, name, date, pinned, planId } = workout;
    const to = addDays(date, byDays);
    const raceWeekStart = planId && raceWeekStarts.get(planId);
    if (pinned || (raceWeekStart && date >= raceWeekStart)) shift.staying.push(workout);
    else if (raceWeekStart && to >= raceWeekStart) shift.skipped.push(workout);
    else shift.moves.push({ id, name, date, to });
  }
  return shift;
}

/** How many workouts a shift puts, or leaves, on days that have passed. */
export function countMissedAfter({ moves, staying }: Shift, today: IsoDate): number {
  const dates = [...moves.map(({ to }) => to), ...staying.map(({ date }) => date)];
  return dates.filter((date) => date < today).length;
}
