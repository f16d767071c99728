import { autorun } from 'mobx';
import { formatProgress } from '@/domain/goals/describe';
import { anEntry, aCompletedWorkout } from '@/testing/builders';
import { aGoal } from '@/testing/goalFixtures';
import { aPlannedRun, aRun, exerciseOf } from '@/testing/workoutFixtures';
import { openTestApp, type TestApp } from '@/testing/testApp';

const figures = ({ goals }: TestApp) =>
  goals.standings?.map(({ goal, value, status }) => `${formatProgress(goal, value)} ${status}`);

async function withNinetyFiveKm() {
  const app = await openTestApp();
  const run = aPlannedRun('2027-01-06', 6);
  await app.workouts.add([aRun('2027-01-02', 95), run]);
  app.goals.save(aGoal());
  await app.goals.load();
  return { app, run };
}

it('follows finishing, reopening, moving and deleting a workout, in both directions', async () => {
  const { app, run } = await withNinetyFiveKm();
  const seen: unknown[] = [];
  app.lifetime.add(autorun(() => seen.push(...figures(app)!)));
  const after = async (action: () => unknown) => {
    await action();
    return seen.at(-1);
  };
  expect(await after(() => app.session.start(run.id))).toBe('95/100 km active');
  expect(await after(() => app.session.finish(run.id, { tickRest: true }))).toBe('101/100 km achieved');
  expect(await after(() => app.session.start(run.id))).toBe('95/100 km active');
  expect(await after(() => app.session.finish(run.id))).toBe('101/100 km achieved');
  expect(await after(() => app.workouts.move(run.id, '2026-12-31'))).toBe('95/100 km active');
  expect(await after(() => app.workouts.move(run.id, '2027-01-05'))).toBe('101/100 km achieved');
  expect(await after(() => app.workouts.remove(run.id))).toBe('95/100 km active');
});

it('re-evaluates a goal whose target or dates are edited', async () => {
  const { app } = await withNinetyFiveKm();
  app.goals.save(aGoal({ target: 90_000 }));
  expect(figures(app)).toEqual(['95/90 km achieved']);
  app.goals.save(aGoal({ endDate: '2027-01-05' }));
  expect(figures(app)).toEqual(['95/100 km expired']);
});

it('knows what a finish did without being asked to load, after a restart in mid-workout', async () => {
  const { app: first, run } = await withNinetyFiveKm();
  first.goals.save(aGoal({ id: 'year', title: 'Year', startDate: '2026-01-01', target: 1e6 }));
  first.goals.save(aGoal({ id: 'rides', title: 'Rides', typeId: 'cycling' }));
  await first.session.start(run.id).saved;
  const app = await first.restart();
  await jest.advanceTimersByTimeAsync(5000);
  app.session.finish(run.id, { tickRest: true });
  expect(app.goals.movesBy(run)).toMatchObject([
    { goal: { id: 'goal' }, amount: 6000, before: 95_000, after: 101_000, isReached: true },
    { goal: { id: 'year' }, isReached: false },
  ]);
});

it('leaves the months before its goals unread', async () => {
  const { app: first } = await withNinetyFiveKm();
  await (
    await first.workouts.add([aRun('2020-05-01', 5)])
  ).saved;
  const app = await first.restart();
  await app.goals.load();
  expect(figures(app)).toEqual(['95/100 km active']);
  expect(app.db.month('2020-05')).toBeUndefined();
});

it('@faults follows an exercise that changes its type, and still counts it once it is deleted', async () => {
  const { app } = await withNinetyFiveKm();
  const own = { ...exerciseOf('ride'), id: 'own', name: 'Beach run', isBuiltIn: false };
  app.db.commit({ exercises: [own] });
  await app.workouts.add([aCompletedWorkout('2027-01-03', [anEntry('own', [{ distanceM: 2000 }])])]);
  expect(figures(app)).toEqual(['95/100 km active']);
  app.db.commit({ exercises: [{ ...own, typeId: 'running' }] });
  expect(figures(app)).toEqual(['97/100 km active']);
  app.db.commit({ exercises: [{ ...own, typeId: 'running', name: 'Sand', archived: true }] });
  expect(figures(app)).toEqual(['97/100 km active']);
});

it('says what a finish did once its history is read, when Finish comes before that', async () => {
  const { app: first, run } = await withNinetyFiveKm();
  first.goals.save(aGoal({ startDate: '2020-01-01', target: 111_000 }));
  await (
    await first.workouts.add([aRun('2020-05-01', 10)])
  ).saved;
  const app = await first.restart();
  const seen: unknown[] = [];
  app.lifetime.add(autorun(() => seen.push(...app.goals.movesBy(run))));
  app.session.start(run.id);
  app.recap.finish(run.id, { tickRest: true });
  expect(seen).toEqual([]);
  await jest.advanceTimersByTimeAsync(0);
  expect(seen).toMatchObject([{ before: 105_000, after: 111_000, isReached: true }]);
});
