import fc from 'fast-check';
import { sortBy, sumBy } from 'remeda';
import { addDays, datesBetween, weekNumber } from '@/domain/calendar';
import type { Workout } from '@/domain/model';
import { totalOf } from '@/domain/progress/totals';
import { formatSportTotal } from '@/domain/week/sportTotals';
import { allSets, mapSets } from '@/domain/workout/entries';
import { hasBegun } from '@/domain/workout/status';
import { aCompletedWorkout, anEntry, aWorkout } from '@/testing/builders';
import { aGoal } from '@/testing/goalFixtures';
import { openTestApp, type TestApp } from '@/testing/testApp';
import { aRun, aSquatDay } from '@/testing/workoutFixtures';
import type { Commit } from './data/Database';
import { ProgressStore } from './ProgressStore';

const MONDAY = '2027-01-04';
const run = (km: number) => anEntry('run', [{ distanceM: km * 1000 }]);
const squats = () => anEntry('squat', [{ reps: 5 }, { reps: 3 }]);

test('a run with no time stands beside a week of minutes, until it is logged with one', async () => {
  const { week, workouts, session } = await openTestApp();
  const timed = [1800, 3600].map((durationSec) => anEntry('run', [{ durationSec }]));
  await workouts.add(
    [...timed, run(5)].map((entry, index) =>
      aWorkout(MONDAY, [entry], { id: `run ${index}`, typeId: 'running' }),
    ),
  );
  expect(week.totals.map(formatSportTotal)).toEqual(['0/90 min +5 km']);

  session.start('run 2');
  workouts.updateEntries('run 2', (entries) => mapSets(entries, (set) => ({ ...set, durationSec: 1500 })));
  session.finish('run 2', { tickRest: true });
  expect(week.totals.map(formatSportTotal)).toEqual(['25/90 min']);
});

test('a turn keeps the weekday, loads the week, and comes back to today', async () => {
  const first = await openTestApp();
  await first.workouts.add([aWorkout('2027-02-05')]);
  const { week } = await first.restart();
  week.select('2027-01-08');
  week.turn(4);
  expect([week.selectedDate, week.isEmpty]).toEqual(['2027-02-05', false]);
  await jest.advanceTimersByTimeAsync(0);
  expect(week.workouts).toHaveLength(1);
  week.turn(-4);
  expect([week.selectedDate, week.isEmpty]).toEqual(['2027-01-06', true]);
});

test('the selection follows today over midnight, unless another day was chosen', async () => {
  const { week } = await openTestApp();
  const nextDay = () => {
    jest.setSystemTime(Date.now() + 86_400_000);
    return jest.advanceTimersByTimeAsync(60_000);
  };
  await nextDay();
  expect(week.selectedDate).toBe('2027-01-07');
  week.select(MONDAY);
  await nextDay();
  expect(week.selectedDate).toBe(MONDAY);
});

test('a held day stands still while its sets are ticked, and catches up when a day is selected', async () => {
  const { week, workouts, session } = await openTestApp();
  const workout = aWorkout('2027-01-06', [squats()]);
  await workouts.add([workout]);
  const ticks = () => week.workouts[0].entries[0].sets.map((set) => set.done);
  session.start(workout.id);
  week.hold(workout.date);
  session.tick(workout.id, workout.entries[0].sets[0].id);
  expect(ticks()).toEqual([false, false]);
  week.select(workout.date);
  expect(ticks()).toEqual([true, false]);
});

test('a week that cannot be read is not shown as empty, and can be tried again', async () => {
  const { week, services } = await openTestApp();
  const read = jest.spyOn(services.store, 'read').mockRejectedValue(new Error('No disk'));
  week.turn(10);
  await jest.advanceTimersByTimeAsync(0);
  expect([week.hasFailedToLoad, week.isEmpty]).toEqual([true, false]);
  read.mockRestore();
  await week.reload();
  expect([week.hasFailedToLoad, week.isEmpty]).toEqual([false, true]);
});

test.each([
  [0, '2026-12-27', 3],
  [1, '2026-12-28', 7],
  [2, '2026-12-29', 7],
  [3, '2026-12-30', 7],
  [4, '2026-12-31', 7],
  [5, '2026-12-25', 1],
  [6, '2026-12-26', 3],
])(
  '@faults around New Year, totals match the days shown when weeks start on day %i',
  async (weekStart, firstDay, km) => {
    const { settings, week, workouts } = await openTestApp();
    const logs = Object.entries({ '2026-12-31': 1, '2027-01-01': 2, '2027-01-03': 4 });
    await workouts.add(
      logs.map(([date, length]) => aCompletedWorkout(date, [run(length)], { typeId: 'running' })),
    );
    settings.update({ weekStart });
    week.select('2026-12-31');
    await week.load();
    expect([week.firstDay, weekNumber(week.firstDay)]).toEqual([firstDay, 53]);
    expect(week.totals).toEqual([{ typeId: 'running', unit: 'km', planned: km, done: km }]);
  },
);

test('the clipboard is a snapshot that outlives an edit, a restart and the copy of an empty week', async () => {
  const first = await openTestApp();
  const legs = aWorkout('2027-01-05', [squats()], { name: 'Legs' });
  await first.workouts.add([legs]);
  await first.clipboard.copy(MONDAY);
  first.workouts.remove(legs.id);
  expect(await first.clipboard.copy(MONDAY)).toBe(0);

  const { clipboard, db } = await first.restart();
  await clipboard.paste({ firstDay: '2027-06-07', mode: 'append', basis: 'planned' });
  expect(db.day('2027-06-08')).toMatchObject([
    { name: 'Legs', entries: [{ sets: [{ reps: 5 }, { reps: 3 }] }] },
  ]);
});

test('a drop on its own place is no change, so it offers nothing to undo', async () => {
  const { week, workouts } = await openTestApp();
  const legs = aWorkout(MONDAY, [squats()]);
  await workouts.add([legs]);
  expect(await week.moveWorkout(legs.id, MONDAY, 0)).toBeNull();
  expect(
    await week.moveExercise({ workout: legs, entryId: legs.entries[0]!.id }, { workout: legs }),
  ).toBeNull();
});

describe('any sequence of moves, pastes and undos', () => {
  const DATES = datesBetween(MONDAY, addDays(MONDAY, 20));
  const KINDS = [
    'workout',
    'exercise',
    'exerciseToDay',
    'copy',
    'append',
    'replace',
    'undo',
    'restart',
  ] as const;
  const step = fc.record({
    kind: fc.constantFrom(...KINDS),
    what: fc.nat(),
    where: fc.nat(),
    slot: fc.nat(3),
  });
  type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

  const pick = <T>(items: readonly T[], number: number) => items[number % items.length];
  const setsOf = (workouts: readonly Workout[]) => workouts.flatMap(({ entries }) => allSets(entries));
  const logOf = (workouts: readonly Workout[]) =>
    sortBy(setsOf(workouts), ({ id }) => id).map(({ id, reps, distanceM, done }) => ({
      id,
      reps,
      distanceM,
      done,
    }));
  const weekFor = (number: number) => addDays(MONDAY, (number % 3) * 7);
  const stored = async (app: TestApp) => (await app.db.readAll()).workouts;

  function move({ week }: TestApp, workouts: Workout[], { kind, what, where, slot }: Step) {
    const [workout, target, date] = [pick(workouts, what)!, pick(workouts, where)!, pick(DATES, where)!];
    if (kind === 'workout') return week.moveWorkout(workout.id, date, slot);
    const from = { workout, entryId: pick(workout.entries, slot)?.id ?? 'none' };
    return week.moveExercise(from, kind === 'exercise' ? { workout: target, index: slot } : { date });
  }

  async function checkedPaste(app: TestApp, before: Workout[], firstDay: string, mode: 'append' | 'replace') {
    const isReplaced = ({ status, date }: Workout) =>
      mode === 'replace' && status === 'planned' && date >= firstDay && date < addDays(firstDay, 7);
    const kept = before.filter((workout) => !isReplaced(workout));
    const commit = await app.clipboard.paste({ firstDay, mode, basis: 'planned' });
    const after = await stored(app);
    expect(after).toEqual(expect.arrayContaining(kept));
    const setCount = sumBy([kept, app.clipboard.contents!.workouts], (workouts) => setsOf(workouts).length);
    expect(setsOf(after)).toHaveLength(setCount);
    expect(new Set(setsOf(after).map(({ id }) => id)).size).toBe(setCount);
    return commit;
  }

  test('loses and duplicates no set, and deletes nothing that was done', async () => {
    const property = fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 25 }), async (steps) => {
      let app = await openTestApp();
      const completed = aCompletedWorkout(MONDAY, [squats(), run(2)]);
      await app.workouts.add([
        completed,
        aWorkout(MONDAY, [run(5)]),
        aWorkout('2027-01-06', [squats(), squats()], { status: 'in_progress' }),
        aWorkout('2027-01-12', [squats()], { status: 'skipped' }),
        aWorkout('2027-01-13', [squats(), run(1)]),
      ]);
      await app.clipboard.copy(MONDAY);
      const undoable: { commit: Commit; before: Workout[] }[] = [];

      for (const each of steps) {
        await app.db.loadDays(DATES);
        const before = await stored(app);
        if (each.kind === 'restart') {
          app = await app.restart();
          undoable.length = 0;
          expect(await stored(app)).toEqual(before);
        } else if (each.kind === 'undo') {
          const last = undoable.pop();
          if (last) expect(app.db.undo(last.commit)).toBe(true);
          expect(await stored(app)).toEqual(last?.before ?? before);
        } else if (each.kind === 'copy') {
          await app.clipboard.copy(weekFor(each.what));
        } else if (each.kind === 'append' || each.kind === 'replace') {
          undoable.push({ commit: await checkedPaste(app, before, weekFor(each.where), each.kind), before });
        } else {
          const commit = await move(app, before, each);
          if (commit) undoable.push({ commit, before });
          expect(logOf(await stored(app))).toEqual(logOf(before));
        }
        const begun = (await stored(app)).filter(hasBegun);
        expect(logOf(begun).filter(({ done }) => done)).toEqual(logOf([completed]));
      }
    });
    await fc.assert(property, { numRuns: 40 });
  });
});

describe('an exercise that leaves a completed workout', () => {
  const TUESDAY = '2027-01-05';
  const LOG = { durationSec: 3600, effort: 8, avgHeartRate: 150, climbM: 80, notes: 'Windy' };

  async function moveFirst(from: Workout, to?: Workout) {
    const first = await openTestApp();
    await first.workouts.add(to ? [from, to] : [from]);
    first.goals.save(aGoal({ metric: 'sessions_count', unit: 'sessions', target: 2 }));
    const ref = { workout: from, entryId: from.entries[0]!.id };
    const commit = await first.week.moveExercise(ref, to ? { workout: to } : { date: TUESDAY });
    await commit?.saved;
    const app = await first.restart();
    const progress = new ProgressStore(app);
    await Promise.all([app.goals.load(), progress.span.load()]);
    return {
      left: app.db.day(MONDAY)![0],
      moved: app.db.day(TUESDAY)![0],
      seconds: sumBy(progress.totals.buckets, ({ time }) => totalOf(time)),
      runs: app.goals.standings![0]!.value,
    };
  }

  test('takes the whole session if it is the only one', async () => {
    expect(await moveFirst(aRun(MONDAY, 10, 3500, LOG))).toMatchObject({
      left: { status: 'skipped', name: 'Easy run', notes: 'Windy', entries: [] },
      moved: { status: 'completed', ...LOG },
      seconds: 3600,
      runs: 1,
    });
  });

  test('joins its figures with those of the workout that takes it', async () => {
    const legs = aSquatDay(TUESDAY, 100, 5, {
      durationSec: 1800,
      effort: 5,
      avgHeartRate: 120,
      notes: 'Belt',
    });
    expect(await moveFirst(aRun(MONDAY, 10, 3600, LOG), legs)).toMatchObject({
      left: { notes: 'Windy' },
      moved: { effort: 7, avgHeartRate: 140, climbM: 80, notes: 'Belt\nWindy' },
      seconds: 5400,
      runs: 1,
    });
  });

  test('comes back as it was', async () => {
    const app = await openTestApp();
    const run = aRun(MONDAY, 10, 3000, LOG);
    const entryId = run.entries[0]!.id;
    await app.workouts.add([run]);
    await app.week.moveExercise({ workout: run, entryId }, { date: TUESDAY });
    await app.week.moveExercise({ workout: app.db.day(TUESDAY)![0]!, entryId }, { workout: run });
    expect(app.workouts.get(run.id)).toEqual(run);
  });

  test('keeps its time through the Finish of a planned workout that takes it', async () => {
    const app = await openTestApp();
    const [run, plan] = [aRun(MONDAY, 10, 3000, LOG), aWorkout(TUESDAY, [squats()])];
    await app.workouts.add([run, plan]);
    await app.week.moveExercise({ workout: run, entryId: run.entries[0]!.id }, { workout: plan });
    app.session.finish(plan.id);
    expect(app.workouts.get(plan.id)).toMatchObject({ status: 'completed', ...LOG });
  });

  test('takes all of its measured time from a workout that was short for its lifts', async () => {
    const entries = [anEntry('run', [{ distanceM: 6000, durationSec: 1800 }]), squats()];
    const { left } = await moveFirst(aCompletedWorkout(MONDAY, entries, { durationSec: 1860 }));
    expect(left?.durationSec).toBe(60);
  });

  test('takes only its own time while others stay', async () => {
    const entries = [anEntry('run', [{ distanceM: 4000, durationSec: 1200 }]), squats()];
    expect(await moveFirst(aCompletedWorkout(MONDAY, entries, LOG))).toMatchObject({
      left: { status: 'completed', ...LOG, durationSec: 2400 },
      moved: { status: 'completed', effort: 8 },
      seconds: 3600,
    });
  });
});
