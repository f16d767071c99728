import { autorun } from 'mobx';
import { monthOf } from '@/domain/calendar';
import { day, legDay, MONDAY, run, workout } from '@/testing/workoutFixtures';
import { openTestApp, type TestApp } from '@/testing/testApp';
import type { Workout } from '@/domain/model';
import { layPlan, recordOf, type PlanChoices } from '@/domain/planning/layPlan';
import { usualWeekdays } from '@/domain/planning/planDays';
import { tenKilometres } from '@/domain/planning/plans/tenKilometres';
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
  await planning.loadReplaceable({ from: day(60), to: day(80) });
  const replacing = planning.replaceable({ from: day(60), to: day(80) });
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
  await app.hints.load(day(-63));
  const namesIn = (firstDay: string) => app.hints.missed(firstDay).map(({ name }) => name);
  expect([MONDAY, day(-63), day(7)].map(namesIn)).toEqual([['Run 4', 'Run 5', 'Run 6'], ['Run 3'], []]);
  expect(await planning.adviseOn(app.hints.missed(MONDAY))).toEqual({ way: 'shift', shiftFrom: day(-1) });
  expect(await planning.adviseOn(app.hints.missed(day(-63)))).toEqual({ way: 'move', shiftFrom: day(-60) });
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

/** Lays the 10 km plan in place of what is planned, and gives its workouts. */
async function layTenKm(app: TestApp, anchor: PlanChoices['anchor']): Promise<Workout[]> {
  const planning = new PlanningStore(app);
  const athlete = { longest: tenKilometres.writtenFor, oneRepMaxKg: {} };
  const choices = { weekdays: usualWeekdays(tenKilometres), anchor, athlete };
  const layout = layPlan(tenKilometres, choices, app.clock.today, planning.tools);
  const laid = layout.weeks.flatMap(({ workouts }) => workouts);
  const cover = { from: layout.startDate, to: layout.race!.date, racePlan: tenKilometres.name };
  await planning.loadReplaceable(cover);
  await planning.lay(recordOf(tenKilometres, choices, layout), laid, planning.replaceable(cover));
  return laid;
}

const idsOf = (workouts: readonly Workout[]) => new Set(workouts.map(({ id }) => id));

test.each([69, 76, 41])(
  'a race plan laid again up to day %i leaves one race, and what the user pinned',
  async (offset) => {
    const own = [run(20, 5, { pinned: true }), run(80, 5)];
    const { app: first } = await openWith(...own);
    await layTenKm(first, { kind: 'race', date: day(69) });
    const app = await first.restart();
    const laid = await layTenKm(app, { kind: 'race', date: day(offset) });
    expect(idsOf((await app.db.readAll()).workouts)).toEqual(idsOf([...own, ...laid]));
  },
);

test('a plan’s race that the user pinned outlasts a new plan, and keeps its week in a shift', async () => {
  const { app, planning } = await openWith();
  const race = (await layTenKm(app, { kind: 'start', date: day(2) })).at(-1)!;
  app.workouts.update(race.id, (current) => ({ ...current, pinned: true }));
  expect((await planning.previewShift(day(2), 3)).staying.length).toBeGreaterThan(1);
  const laid = await layTenKm(app, { kind: 'start', date: day(2) });
  expect(idsOf((await app.db.readAll()).workouts)).toEqual(idsOf([race, ...laid]));
});

test('a repeat spares a plan’s pinned race, and a plan spares the same plan in another season', async () => {
  const { app, planning } = await openWith();
  const autumn = await layTenKm(app, { kind: 'race', date: day(300) });
  expect(planning.replaceable({ from: day(0), to: day(300) })).toHaveLength(autumn.length - 1);
  const spring = await layTenKm(app, { kind: 'race', date: day(90) });
  expect(idsOf((await app.db.readAll()).workouts)).toEqual(idsOf([...spring, ...autumn]));
});

test('a break begins neither with a pinned workout nor with a stray one from long before', async () => {
  const { app, planning } = await openWith(
    run(-100, 3),
    run(-50, 4, { pinned: true }),
    run(-40, 5),
    run(-20, 6),
  );
  expect(await planning.adviseOn(app.hints.missed(MONDAY))).toEqual({ way: 'shift', shiftFrom: day(-40) });
});

test('in the week of a plan’s race, pinned or not, missed workouts are best skipped', async () => {
  const { app, planning } = await openWith();
  await layTenKm(app, { kind: 'start', date: day(-77) });
  expect(await planning.adviseOn(app.hints.missed(MONDAY))).toMatchObject({ way: 'skip' });
});
