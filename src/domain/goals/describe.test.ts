import { aGoal, ledgerOf } from '@/testing/goalFixtures';
import { aRun, monthsOf } from '@/testing/workoutFixtures';
import type { Goal } from '../model';
import { toStored } from '../units';
import { describeStanding, formatProgress } from './describe';
import { shareOf } from './metrics';
import { standingOn } from './standing';

const KG = { metric: 'max_weight', unit: 'kg', target: 120 } as const;
const CLOCK = { metric: 'best_time', unit: 'clock', target: 6300 } as const;

it.each<[Partial<Goal>, number | null, string]>([
  [{}, null, '0/100 km'],
  [{}, 99_990, '99.9/100 km'],
  [KG, toStored(225, 'lb'), '102.1/120 kg'],
  [{ metric: 'total_volume', unit: 'lb', target: toStored(50_000, 'lb') }, 1000, '2204.6/50,000 lb'],
  [{ metric: 'total_volume', unit: 'kg', target: 1e6 }, 258_812.5, '258,812.5 / 1,000,000 kg'],
  [{ metric: 'total_duration', unit: 'h', target: 36_000 }, 5400, '1.5/10 h'],
  [{ metric: 'sessions_count', unit: 'sessions', target: 2 }, 1, '1/2'],
  [CLOCK, null, '–/1:45:00'],
  [CLOCK, 6300.3, '1:45:01/1:45:00'],
  [CLOCK, 6290, '1:44:50/1:45:00'],
])('writes %j at %d as %s', (values, value, text) => {
  expect(formatProgress(aGoal(values), value)).toBe(text);
});

it('does not fill the bar before the target is reached', () => {
  expect(shareOf(aGoal(), 99_999)).toBeLessThan(0.99);
  expect(shareOf(aGoal(CLOCK), 7000)).toBe(0.9);
});

it.each<[Partial<Goal>, string, string]>([
  [{ target: 62_000 }, '2027-01-06', '28 km ahead · until 31 Jan'],
  [{ target: 40_000 }, '2027-03-01', 'Achieved 2 Jan'],
  [{}, '2027-02-01', 'Expired 31 Jan'],
  [{}, '2026-12-20', 'Starts 1 Jan 2027'],
  [{ endDate: null }, '2027-01-06', 'No deadline'],
  [KG, '2027-01-06', 'Until 31 Jan'],
  [{ repeat: 'weekly', endDate: null }, '2027-01-06', 'Every week · 7 in a row'],
])('describes %j on %s as "%s"', (values, today, text) => {
  const standing = standingOn(ledgerOf(aGoal(values)), monthsOf([aRun('2027-01-02', 40)]), today);
  expect(describeStanding(standing, 7, today)).toBe(text);
});
