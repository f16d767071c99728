import { sortBy } from 'remeda';
import { formatDate } from '../calendar';
import type { IsoDate } from '../model';
import { formatQuantity, type DistanceUnit } from '../units';
import { movedTo, type Session } from './sessions';

export const JUMP_WINDOW_DAYS = 30;
const LONGEST_STEP_UP = 1.1;

/** An id names the workouts and not their dates, so a dismissed hint stays dismissed when they move. */
export type Hint =
  | { kind: 'crowdedLegs'; id: string; session: Session; legs: Session }
  | { kind: 'longRunJump'; id: string; session: Session; longestM: number };

export function crowdedLegsId(legs: Session, other: Session): string {
  return `legs:${legs.id}:${other.id}`;
}

export function longRunJumpId(run: Session): string {
  return `jump:${run.id}`;
}

/** Whether the two would get in each other's way on the wrong days, while one can still be moved. */
export function canCrowd(legs: Session, other: Session): boolean {
  return legs !== other && legs.heavyLegs && other.demand !== null && (legs.isPlanned || other.isPlanned);
}

export function isTooClose(legsDay: number, otherDay: number): boolean {
  return otherDay === legsDay || otherDay === legsDay + 1;
}

export function isInJumpWindow(earlierDay: number, runDay: number): boolean {
  return earlierDay < runDay && runDay - earlierDay <= JUMP_WINDOW_DAYS;
}

export function longestRunBefore(day: number, runs: readonly Pick<Session, 'day' | 'runM'>[]): number {
  let longestM = 0;
  for (const run of runs) if (run.runM > longestM && isInJumpWindow(run.day, day)) longestM = run.runM;
  return longestM;
}

/** The farthest that a run can go without a hint. */
export function farthestAfter(longestM: number): number {
  // The millimetre keeps exactly 10% from counting as more.
  return longestM > 0 ? longestM * LONGEST_STEP_UP + 0.001 : Infinity;
}

function hintsOn(session: Session, sessions: readonly Session[]): Hint[] {
  const hints: Hint[] = sessions
    .filter((legs) => isTooClose(legs.day, session.day) && canCrowd(legs, session))
    .map((legs) => ({ kind: 'crowdedLegs', id: crowdedLegsId(legs, session), session, legs }));
  if (!session.isPlanned || session.runM === 0) return hints;
  const longestM = longestRunBefore(session.day, sessions);
  const isJump = session.runM > farthestAfter(longestM);
  return isJump ? [...hints, { kind: 'longRunJump', id: longRunJumpId(session), session, longestM }] : hints;
}

export function sessionsIn(hint: Hint): Session[] {
  return hint.kind === 'crowdedLegs' ? [hint.legs, hint.session] : [hint.session];
}

/** The hints that concern a workout from `from` to `to`, in order of date. */
export function findHints(sessions: readonly Session[], from: IsoDate, to: IsoDate): Hint[] {
  const isWithin = ({ date }: Session): boolean => date >= from && date <= to;
  // A run on the day after the last one can still be crowded from within.
  const hints = sessions
    .filter((session) => isWithin(session) || (session.demand !== null && session.date > to))
    .flatMap((session) => hintsOn(session, sessions))
    .filter((hint) => sessionsIn(hint).some(isWithin));
  return sortBy(hints, ({ session }) => session.day);
}

/** The hints that a workout would be part of on another day. */
export function hintsIfMoved(sessions: readonly Session[], session: Session, date: IsoDate): Hint[] {
  const moved = movedTo(session, date);
  const others = sessions.filter(({ id }) => id !== session.id);
  return findHints([...others, moved], date, date).filter((hint) => sessionsIn(hint).includes(moved));
}

export interface HintText {
  /** A few words, for a narrow place. */
  title: string;
  /** What the plan holds. */
  finding: string;
  /** Why that may be worth changing. */
  reason: string;
}

export function describeHint(hint: Hint, unit: DistanceUnit): HintText {
  const onItsDay = ({ name, date }: Session): string => `${name} on ${formatDate(date, 'weekday')}`;
  const { session } = hint;
  if (hint.kind === 'longRunJump') {
    const percent = Math.max(11, Math.round((session.runM / hint.longestM - 1) * 100));
    const [length, longest] = [session.runM, hint.longestM].map((metres) => formatQuantity(metres, unit));
    return {
      title: 'A jump in distance',
      finding: `${onItsDay(session)} is ${length}, ${percent}% more than the longest run in the 30 days before it (${longest}).`,
      reason: 'Steps of up to 10% give you time to get used to the distance.',
    };
  }
  return hint.legs.day === session.day
    ? {
        title: `Heavy legs and a ${session.demand}`,
        finding: `${onItsDay(hint.legs)} shares its day with ${session.name}.`,
        reason: 'Strength tends to build better with six hours or more between the two.',
      }
    : {
        title: `Heavy legs before a ${session.demand}`,
        finding: `${onItsDay(hint.legs)} is the day before ${session.name}.`,
        reason: `A ${session.demand} tends to go better when your legs have had a day to recover.`,
      };
}
