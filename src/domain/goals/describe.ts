import { formatNearDate, localDateOf } from '../calendar';
import { formatClock } from '../duration';
import type { Goal, IsoDate } from '../model';
import type { WorkoutLine } from '../summary/lines';
import { countOf, joinDetails } from '../text';
import { formatNumber, roundTo } from '../units';
import { fromGoalStored, isSum, leadOver, reaches } from './metrics';
import { scheduleOf, type Projection, type Schedule } from './outlook';
import { countedIn, hasEnded, type Standing } from './standing';

const REPEAT_WORDS = {
  weekly: { every: 'Every week', noun: 'week' },
  monthly: { every: 'Every month', noun: 'month' },
} as const;

/** More characters than this may not fit a small phone's line, and would break inside a number. */
const LONGEST_UNBROKEN = 14;

const stepOf = ({ unit }: Goal): number => (unit === 'clock' ? 1 : 0.1);

function rounded(goal: Goal, stored: number): number {
  return roundTo(fromGoalStored(stored, goal.unit), stepOf(goal));
}

function write({ unit }: Goal, figure: number): string {
  return unit === 'clock' ? formatClock(figure) : formatNumber(figure);
}

function withUnit({ unit }: Goal, text: string): string {
  return unit === 'sessions' || unit === 'clock' ? text : `${text} ${unit}`;
}

/** A value of the goal, rounded so that it never looks like the target before it is. */
function figureOf(goal: Goal, value: number): number {
  const [figure, target] = [rounded(goal, value), rounded(goal, goal.target)];
  if (reaches(goal, value) || leadOver(goal, figure, target) < 0) return figure;
  return Math.max(0, roundTo(target - leadOver(goal, stepOf(goal), 0), stepOf(goal)));
}

function writeWithUnit(goal: Goal, figure: number): string {
  return goal.unit === 'sessions' ? countOf(figure, 'session') : withUnit(goal, write(goal, figure));
}

/** Any amount in the goal's unit: "6 km", "2 sessions", "1:45:00". */
export function formatAmount(goal: Goal, stored: number): string {
  return writeWithUnit(goal, rounded(goal, stored));
}

/** How far the goal has come: "99.9 km". */
export function formatValue(goal: Goal, value: number): string {
  return writeWithUnit(goal, figureOf(goal, value));
}

/** "101/100 km", "1/2", "1:48:12/1:45:00", "258,812.5 / 1,000,000 kg". */
export function formatProgress(goal: Goal, value: number | null): string {
  const current = value === null && goal.unit === 'clock' ? '–' : write(goal, figureOf(goal, value ?? 0));
  const target = write(goal, rounded(goal, goal.target));
  const slash = current.length + target.length > LONGEST_UNBROKEN ? ' / ' : '/';
  return withUnit(goal, current + slash + target);
}

/** "21 km ahead", "1 session behind", "On track". */
export function describeLead(goal: Goal, { lead }: Schedule): string {
  if (rounded(goal, Math.abs(lead)) === 0) return 'On track';
  return `${formatAmount(goal, Math.abs(lead))} ${lead > 0 ? 'ahead' : 'behind'}`;
}

/** "24.6 km a week", or in the last week "8 km in 3 days". */
export function describeNeed(goal: Goal, { neededPerWeek, remaining, daysLeft }: Schedule): string {
  const amount = formatAmount(goal, neededPerWeek ?? remaining);
  const change = isSum(goal) ? amount : goal.unit === 'clock' ? `${amount} faster` : `${amount} more`;
  if (neededPerWeek !== null) return `${change} a week`;
  return daysLeft === 1 ? `${change} today` : `${change} in ${daysLeft} days`;
}

export function describeProjection(goal: Goal, { value, reachedOn }: Projection, today: IsoDate): string {
  if (reachedOn) return `Reaches the target on ${formatNearDate(reachedOn, today)}`;
  const gap = writeWithUnit(goal, Math.max(stepOf(goal), rounded(goal, leadOver(goal, goal.target, value))));
  return `${gap} ${goal.unit === 'clock' ? 'slower than' : 'short of'} the target`;
}

/** "Already counts: 95 km from 2 workouts". */
export function describeCounted(standing: Standing): string {
  const { goal, value } = standing;
  if (!value) return 'No workout counts yet';
  const workouts = countOf(countedIn(standing), 'workout');
  return `Already counts: ${goal.unit === 'sessions' ? workouts : `${formatAmount(goal, value)} from ${workouts}`}`;
}

/** "7 weeks", "1 month". */
export function describeStreak({ repeat = 'weekly' }: Goal, streak: number): string {
  return countOf(streak, REPEAT_WORDS[repeat].noun);
}

/** A workout's own day, unless it was finished ahead of it. */
function dayDone({ date, finishedAt }: WorkoutLine, today: IsoDate): IsoDate {
  const finishedOn = finishedAt ? localDateOf(finishedAt) : today;
  return finishedOn < date ? finishedOn : date;
}

/** The line under a goal's title: "21 km ahead · until 31 Jan", "Every week · 7 in a row", "Achieved 29 Dec". */
export function describeStanding(standing: Standing, streak: number, today: IsoDate): string {
  const { goal, achievedBy } = standing;
  const end = goal.endDate && formatNearDate(goal.endDate, today);
  if (achievedBy && !goal.repeat) return `Achieved ${formatNearDate(dayDone(achievedBy, today), today)}`;
  if (today < goal.startDate) return `Starts ${formatNearDate(goal.startDate, today)}`;
  if (hasEnded(goal, today)) return `${goal.repeat ? 'Ended' : 'Expired'} ${end}`;
  if (goal.repeat) {
    return joinDetails(
      REPEAT_WORDS[goal.repeat].every,
      streak > 0 && `${streak} in a row`,
      end && `until ${end}`,
    );
  }
  const schedule = isSum(goal) ? scheduleOf(standing, today) : null;
  if (schedule) return joinDetails(describeLead(goal, schedule), `until ${end}`);
  return end ? `Until ${end}` : 'No deadline';
}
