import { autorun } from 'mobx';
import { monthOf } from '@/domain/calendar';
import { day, legDay, MONDAY, run, workout } from '@/testing/workoutFixtures';
import { openTestApp, type TestApp } from '@/testing/testApp';
import type { Workout } from '@/domain/model';
import { PlanningStore } from './PlanningStore';

async function openWith(...workouts: Workout[]) {
  const first = await openTestApp();
  await first.workouts.add(workouts);
  const app = await first.restart();
  await app.hints.load(MONDAY);
  return { app, planning: new PlanningStore(app) };
}

const calendarOf = async (app: TestApp) =>
  (await app.db.readAll()).workouts.map(({ name, date, status }) => `${date} ${name} ${status}`);

const done = { status: 'completed' } as const;

test('a jump is measured against a run in a month that the week did not load', async () => {
  const { app } = await openWith(run(-20, 5, done), run(4, 12));
  expect(app.hints.inWeek(MONDAY)).toMatchObject([{ kind: 'longRunJump', longestM: 5000 }]);
});

test('a dismissed hint stays away after a restart, and the setting turns all of them off', async () => {
  const { app } = await openWith(legDay(3), run(4, 16), run(6, 20));
  app.hints.dismiss(app.hints.inWeek(MONDAY)[0]!);
  const reopened = await app.restart();
  await reopened.hints.load(MONDAY);
  expect(reopened.hints.inWeek(MONDAY).map(({ kind }) => kind)).toEqual(['longRunJump']);
  expect(reopened.hints.ifMoved(legDay(20), day(5), MONDAY)).toHaveLength(1);
  reopened.settings.update({ hints: false });
  expect(reopened.hints.inWeek(MONDAY)).toEqual([]);
  expect(reopened.hints.ifMoved(legDay(20), day(5), MONDAY)).toEqual([]);
});

test('tidying says how many hints it clears, and is undone as one', async () => {
  const { app, planning } = await openWith(workout('Swim', day(2)), legDay(5), run(6, 16));
  const before = await calendarOf(app);
  const { moves, cleared } = planning.tidy(MONDAY);
  const commit = await planning.move(moves);
  expect([cleared, app.hints.inWeek(MONDAY).length]).toEqual([1, 0]);
  app.db.undo(commit);
  expect(await calendarOf(app)).toEqual(before);
});

test('a plan replaces only planned workouts that are not pinned, and one undo brings them back', async () => {
  const { app, planning } = await openWith(
    run(70, 5),
    run(71, 6, { pinned: true }),
    run(72, 7, { status: 'skipped' }),
  );
  const before = await calendarOf(app);
  await planning.loadPlannedBetween(day(60), day(80));
  const replacing = planning.replaceableBetween(day(60), day(80));
  const commit = await planning.lay({ name: 'Plan', startDate: day(60) }, [legDay(60)], replacing);
  expect(await calendarOf(app)).toEqual([`${day(60)} Leg day planned`, ...before.slice(1)]);
  app.db.undo(commit);
  expect([await calendarOf(app), app.db.get('plans')]).toEqual([before, []]);
});

test("removing a plan keeps what was done and the user's own workouts", async () => {
  const { app, planning } = await openWith(run(40, 5));
  await planning.lay({ name: 'Plan', startDate: MONDAY }, [
    legDay(0, done),
    legDay(1),
    legDay(40),
    legDay(100),
  ]);
  const reopened = await app.restart();
  await new PlanningStore(reopened).remove(reopened.db.get('plans')[0]!);
  expect(await calendarOf(reopened)).toEqual([`${day(0)} Leg day completed`, `${day(40)} Run 5 planned`]);
  expect(reopened.db.get('plans')).toEqual([]);
});

test('@faults a shift reaches months that were not loaded, and keeps its dates across a clock change', async () => {
  const { app, planning } = await openWith(legDay(-3), legDay(0), run(1, 5, done), run(81, 8));
  await planning.shift(MONDAY, 4);
  expect(await calendarOf(await app.restart())).toEqual([
    '2027-01-01 Leg day planned',
    '2027-01-05 Run 5 completed',
    '2027-01-08 Leg day planned',
    '2027-03-30 Run 8 planned',
  ]);
});

test('this week shows the recent missed workouts, a past week its own, and a later week none', async () => {
  const { app, planning } = await openWith(
    run(-60, 3),
    run(-8, 4),
    run(-5, 9, done),
    run(-1, 5),
    run(1, 6),
    run(2, 7),
  );
  await Promise.all([app.hints.load(day(-63)), planning.loadRecent()]);
  const namesIn = (firstDay: string) => app.hints.missed(firstDay).map(({ name }) => name);
  expect([MONDAY, day(-63), day(7)].map(namesIn)).toEqual([['Run 4', 'Run 5', 'Run 6'], ['Run 3'], []]);
  expect(planning.breakBegan(app.hints.missed(MONDAY))).toBe(day(-1));
  await planning.skip(app.hints.missed(MONDAY));
  expect(namesIn(MONDAY)).toEqual([]);
});

test('a shift and the removal of a plan leave the years before them unread', async () => {
  const { app: first, planning } = await openWith(run(-900, 5), run(-600, 5, done), run(900, 8));
  await planning.lay({ name: 'Plan', startDate: MONDAY }, [legDay(-300), legDay(400)]);
  const app = await first.restart();
  await new PlanningStore(app).shift(MONDAY, 1);
  await new PlanningStore(app).remove(app.db.get('plans')[0]!);
  expect([-900, -600].map((offset) => app.db.month(monthOf(day(offset))))).toEqual([undefined, undefined]);
  expect(await calendarOf(app)).toEqual([
    `${day(-900)} Run 5 planned`,
    `${day(-600)} Run 5 completed`,
    `${day(901)} Run 8 planned`,
  ]);
});

test('there is no hint about days that are over', async () => {
  const { app } = await openWith(legDay(0), run(1, 16), legDay(1), run(2, 16));
  expect(app.hints.inWeek(MONDAY)).toMatchObject([{ legs: { date: day(1) }, session: { date: day(2) } }]);
});

test('a tick in a live workout leaves the hints as they are', async () => {
  const lifting = legDay(2);
  const { app } = await openWith(lifting, run(3, 16));
  app.session.start(lifting.id);
  const seen: number[] = [];
  app.lifetime.add(autorun(() => seen.push(app.hints.inWeek(MONDAY).length)));
  app.workouts.updateEntries(lifting.id, (entries) =>
    entries.map((entry) => ({ ...entry, sets: entry.sets.map((set) => ({ ...set, done: true })) })),
  );
  expect(seen).toEqual([1]);
});
