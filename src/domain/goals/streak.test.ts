import { aGoal, ledgerOf } from '@/testing/goalFixtures';
import { aRun, monthsOf } from '@/testing/workoutFixtures';
import type { Goal } from '../model';
import { recentPeriods, streakOf } from './streak';

const TWICE_A_WEEK = aGoal({
  metric: 'sessions_count',
  unit: 'sessions',
  target: 2,
  repeat: 'weekly',
  startDate: '2026-12-01',
  endDate: null,
});
// Two in each week from 14 December; the week of 28 December has one in each year.
const DATES = [
  '2026-12-02',
  '2026-12-14',
  '2026-12-20',
  '2026-12-22',
  '2026-12-23',
  '2026-12-31',
  '2027-01-03',
];

const history = (dates: string[]) => monthsOf(dates.map((date) => aRun(date, 5)));
const streak = (dates: string[], today: string, goal: Goal = TWICE_A_WEEK, weekStart = 1) =>
  streakOf(ledgerOf(goal, weekStart), history(dates), today);

it('counts weeks in a row, across the turn of the year', () => {
  expect(streak(DATES, '2027-01-06')).toBe(3);
  expect(streak([...DATES, '2027-01-04', '2027-01-05'], '2027-01-06')).toBe(4);
});

it('survives the running week, and ends with a missed one', () => {
  expect(streak([...DATES, '2027-01-04'], '2027-01-10')).toBe(3);
  expect(streak([...DATES, '2027-01-04'], '2027-01-11')).toBe(0);
  expect(streak([...DATES, '2027-01-11', '2027-01-12'], '2027-01-12')).toBe(1);
});

it('follows the first day of the week', () => {
  expect(streak(DATES, '2027-01-06', TWICE_A_WEEK, 0)).toBe(0);
});

it('keeps the streak that a goal ended on', () => {
  expect(streak(DATES, '2027-06-01', { ...TWICE_A_WEEK, endDate: '2026-12-27' })).toBe(2);
});

it('counts months', () => {
  expect(streak([...DATES, '2027-01-20'], '2027-02-10', { ...TWICE_A_WEEK, repeat: 'monthly' })).toBe(2);
});

it('lists periods from the start date, empty ones included', () => {
  const periods = recentPeriods(ledgerOf(TWICE_A_WEEK), history(DATES), '2027-01-06', 12);
  expect(periods.map(({ value }) => value)).toEqual([1, null, 2, 2, 2, null]);
  expect(periods[0]?.period).toMatchObject({ from: '2026-12-01', to: '2026-12-06' });
});
