import { addDays } from '@/domain/calendar';
import { describeStanding } from '@/domain/goals/describe';
import { daysTrained } from '@/domain/progress/consistency';
import { habitsOf, minutesOf } from '@/domain/progress/load';
import type { Range } from '@/domain/progress/ranges';
import { sportsIn } from '@/domain/progress/totals';
import { figuresOf } from '@/domain/recap/figures';
import { aCompletedWorkout, aWorkout } from '@/testing/builders';
import { aGoal } from '@/testing/goalFixtures';
import { aPlannedRun, aRun, sets } from '@/testing/workoutFixtures';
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

it('counts a workout that is finished ahead of its day, as its goal does', async () => {
  const app = await openTestApp();
  const ahead = [aPlannedRun('2027-01-10', 16), aPlannedRun('2027-01-12', 4)];
  await app.workouts.add(ahead);
  app.goals.save(aGoal({ target: 16_000 }));
  for (const { id } of ahead) {
    app.session.start(id);
    app.session.finish(id, { tickRest: true });
  }
  const progress = new ProgressStore(app);
  await Promise.all([app.goals.load(), progress.span.load()]);

  expect(progress.totals.buckets.slice(-2).map(({ distance }) => distance.running)).toEqual([16_000, 4000]);
  expect(progress.load.past.at(-1)?.recent).toBeGreaterThan(0);
  expect(daysTrained(progress.completed, app.clock.today)).toBe(1);
  expect(describeStanding(app.goals.standings![0]!, 0, '2027-01-20')).toBe('Achieved 6 Jan');
});

it('takes assistance as no weight, as do goals and the finish summary', async () => {
  const app = await openTestApp();
  const workout = aCompletedWorkout('2027-01-05', [
    sets('assisted-pull-up', 3, { reps: 10, weightKg: 55 }),
    sets('squat', 1, { reps: 5, weightKg: 40 }),
  ]);
  await app.workouts.add([workout]);
  app.goals.save(
    aGoal({ id: 'a', title: 'Max', metric: 'max_weight', unit: 'kg', typeId: 'strength', target: 50 }),
  );
  app.goals.save(aGoal({ id: 'b', title: 'Volume', metric: 'total_volume', unit: 'kg', typeId: null }));
  const progress = new ProgressStore(app);
  await Promise.all([app.goals.load(), progress.span.load()]);

  expect(sportsIn(progress.totals.buckets, 'volume')).toEqual([{ typeId: 'strength', total: 200 }]);
  expect(app.goals.standings?.map(({ value }) => value)).toEqual([40, 200]);
  expect(figuresOf(workout, app.catalog.exercise, 'metric')).toContainEqual({
    label: 'Volume',
    value: '200 kg',
  });
});

it.each([
  ['amrap', 1200, 20],
  ['emom', 60, 28],
] as const)('estimates an %s by its clock, and not by its sets and rests', async (kind, seconds, minutes) => {
  const { workouts, db, catalog } = await openTestApp();
  const paced = ['pull-up', 'push-up'].map((id) => ({
    ...sets(id, 14, { reps: 5 }),
    group: { id: 'group', kind, seconds },
  }));
  const warmUp = sets('warm-up', 1, { durationSec: 300 });
  await workouts.add([aCompletedWorkout('2027-01-05', [warmUp, ...paced]), aWorkout('2027-01-07', paced)]);
  const context = { exerciseOf: catalog.exercise, defaultRestSec: 90, habits: habitsOf([]) };
  expect(db.month('2027-01')?.map((line) => minutesOf(line, context))).toEqual([5 + minutes, minutes]);
});
