import { addDays } from '@/domain/calendar';
import type { Range } from '@/domain/progress/ranges';
import { sportsIn } from '@/domain/progress/totals';
import { aPlannedRun, aRun } from '@/testing/workoutFixtures';
import { openTestApp } from '@/testing/testApp';
import { ProgressStore } from './ProgressStore';

it('totals each range, and gives the same load today in all of them', async () => {
  const first = await openTestApp();
  const runs = Array.from({ length: 110 }, (_, week) => aRun(addDays('2027-01-04', -7 * week), 10, 3600));
  await (
    await first.workouts.add([...runs, aPlannedRun('2027-01-10', 20)])
  ).saved;
  const progress = new ProgressStore(await first.restart());

  const weeks: [Range, number][] = [
    ['4w', 4],
    ['12w', 12],
    ['6m', 26],
    ['1y', 52],
    ['all', 110],
  ];
  for (const [range, count] of weeks) {
    progress.show({ range });
    await progress.span.load();
    expect(sportsIn(progress.totals.buckets, 'distance')).toEqual([
      { typeId: 'running', total: count * 10_000 },
    ]);
    expect(progress.load.past).toHaveLength(progress.days);
    expect(progress.load.past.at(-1)?.usual).toBeCloseTo(45.56, 1);
    expect(progress.load.planned).toHaveLength(4);
  }
});

it('does not scale a first workout up to a weekly average', async () => {
  const app = await openTestApp();
  await app.workouts.add([aRun('2027-01-05', 10, 3600)]);
  const progress = new ProgressStore(app);
  await progress.span.load();
  expect(progress.perWeek(10)).toBe(10);
});
