import { chunk, meanBy } from 'remeda';
import { dateOfDayNumber, dayNumber, formatNearDate } from '../calendar';
import type { IsoDate } from '../model';
import { isAhead, type WorkoutLine } from '../summary/lines';
import { loadOf, type LoadContext } from './load';

const RECENT_DAYS = 7;
const USUAL_DAYS = 28;
/** Recent load swings by about this much between the hard and easy days of an ordinary week. */
const USUAL_BAND = 0.25;
/** A longer gap is time not planned yet, such as the months before a race that is on the calendar. */
const LONGEST_REST_DAYS = 14;

export interface LoadPoint {
  /** A day number. */
  day: number;
  recent: number;
  usual: number;
}

type LoadVerdict = 'above' | 'near' | 'below';

export interface LoadTrend {
  /** A point for each day from the first workout to today. */
  past: LoadPoint[];
  /** A point for each day from tomorrow to the end of the plan. */
  planned: LoadPoint[];
  /** Null until there are 28 days of history to compare with. */
  verdict: LoadVerdict | null;
}

/** One day of an exponentially weighted average over `days`. */
function smooth(yesterday: number, load: number, days: number): number {
  const weight = 2 / (days + 1);
  return weight * load + (1 - weight) * yesterday;
}

function curve(loads: ReadonlyMap<number, number>, before: LoadPoint, lastDay: number): LoadPoint[] {
  const points: LoadPoint[] = [];
  let { recent, usual } = before;
  for (let day = before.day + 1; day <= lastDay; day += 1) {
    const load = loads.get(day) ?? 0;
    recent = smooth(recent, load, RECENT_DAYS);
    usual = smooth(usual, load, USUAL_DAYS);
    points.push({ day, recent, usual });
  }
  return points;
}

function endOfPlan(days: Iterable<number>, today: number): number {
  let end = today;
  for (const day of days) if (day - end <= LONGEST_REST_DAYS) end = Math.max(end, day);
  return end;
}

function verdictOf({ recent, usual }: LoadPoint): LoadVerdict {
  if (recent > usual * (1 + USUAL_BAND)) return 'above';
  return recent < usual * (1 - USUAL_BAND) ? 'below' : 'near';
}

/** Recent against usual load, carried forward through the planned workouts. Lines are in order of date. */
export function loadTrend(lines: readonly WorkoutLine[], today: IsoDate, context: LoadContext): LoadTrend {
  const now = dayNumber(today);
  const done = new Map<number, number>();
  const expected = new Map<number, number>();
  for (const line of lines) {
    const isDone = line.status === 'completed';
    if (!isDone && !isAhead(line, today)) continue;
    // A workout that was finished ahead of its day is already in the legs.
    const day = isDone && line.date > today ? now : dayNumber(line.date);
    const { load } = loadOf(line, context);
    if (isDone) done.set(day, (done.get(day) ?? 0) + load);
    if (day >= now) expected.set(day, (expected.get(day) ?? 0) + load);
  }
  const [firstDay = now] = done.keys();
  const rested = { day: Math.min(firstDay, now) - 1, recent: 0, usual: 0 };
  const past = curve(done, rested, now);
  const planned = curve(expected, past.at(-2) ?? rested, endOfPlan(expected.keys(), now)).slice(1);
  const latest = past.at(-1);
  return { past, planned, verdict: latest && past.length >= USUAL_DAYS ? verdictOf(latest) : null };
}

const VERDICT_WORDS = { above: 'above your usual', near: 'close to your usual', below: 'below your usual' };

/** It describes, and never warns: the ratio of the two loads does not predict injury. */
export function describeLoadTrend({ verdict, planned }: LoadTrend, today: IsoDate): string {
  if (!verdict) return 'After 28 days of training, this compares your recent load with your usual.';
  const now = `Recent load is ${VERDICT_WORDS[verdict]}.`;
  const end = planned.at(-1);
  if (!end) return now;
  const change = verdictOf(end) === verdict ? 'leaves it there' : `takes it ${VERDICT_WORDS[verdictOf(end)]}`;
  return `${now} Your plan ${change} on ${formatNearDate(dateOfDayNumber(end.day), today)}.`;
}

/** At most `most` points, each the mean of a run of days, so that years of them draw a line and not a blur. */
export function averaged(points: readonly LoadPoint[], most: number): readonly LoadPoint[] {
  if (points.length <= most) return points;
  // Whole weeks, so that each mean holds the same weekdays.
  const days = 7 * Math.ceil(points.length / most / 7);
  return chunk(points.toReversed(), days)
    .map((run) => ({
      day: run[0].day,
      recent: meanBy(run, (point) => point.recent),
      usual: meanBy(run, (point) => point.usual),
    }))
    .reverse();
}
