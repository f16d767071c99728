import fc from 'fast-check';
import { range } from 'remeda';
import { tools } from '@/testing/planningFixtures';
import { day, exerciseOf, MONDAY, run, sets, workout } from '@/testing/workoutFixtures';
import { weekdayOf } from '../calendar';
import { workoutSchema, type Workout } from '../model';
import { lineOf } from '../summary/lines';
import { unitsFor } from '../units';
import { longestIn, oneRepMaxesIn } from './athlete';
import { usualOf } from './demands';
import { findHints } from './hints';
import { layPlan, type PlanChoices, type PlanLayout } from './layPlan';
import { problemWithWeekdays, usualWeekdays } from './planDays';
import type { TrainingPlan } from './planFormat';
import { builtInPlans } from './plans';
import { fitnessRace } from './plans/fitnessRace';
import { halfMarathon } from './plans/halfMarathon';
import { sprintTriathlon } from './plans/sprintTriathlon';
import { strengthFirst } from './plans/strengthFirst';
import { runningIn } from './planWorkout';
import { sessionsOf, withRunsAround } from './sessions';

const everyChoiceOfDays = range(0, 128).map((bits) => range(0, 7).filter((weekday) => bits & (1 << weekday)));
const allowedDays = (plan: TrainingPlan) =>
  everyChoiceOfDays.filter((days) => !problemWithWeekdays(plan, days));
const workoutsOf = ({ weeks }: PlanLayout) => weeks.flatMap(({ workouts }) => workouts);

const usualChoices = (plan: TrainingPlan): PlanChoices => ({
  weekdays: usualWeekdays(plan),
  anchor: { kind: 'start', date: MONDAY },
  athlete: { longest: plan.writtenFor, oneRepMaxKg: {} },
});

function hintsOf(layout: PlanLayout, { athlete }: PlanChoices, history: Workout[] = []) {
  const plans = [
    { id: 'plan', name: 'Plan', startDate: layout.startDate, longestRunM: athlete.longest.running },
  ];
  const lines = history.map(lineOf);
  const usual = usualOf(lines, exerciseOf);
  const near = sessionsOf(workoutsOf(layout), usual, exerciseOf);
  const sessions = withRunsAround(near, { lines, plans }, usual, exerciseOf);
  return findHints(sessions, day(0), day(400));
}

describe.each(builtInPlans)('$name', (plan) => {
  test('lasts 6 to 16 weeks, mixes sports, and has a figure for every week', () => {
    const workouts = workoutsOf(layPlan(plan, usualChoices(plan), MONDAY, tools));
    expect(range(6, 17)).toContain(plan.phases.length);
    expect(problemWithWeekdays(plan, usualWeekdays(plan))).toBeNull();
    expect(workouts.map(({ typeId }) => typeId)).toEqual(expect.arrayContaining(['strength', 'running']));
    const values = plan.days.flatMap(({ sessions }) =>
      sessions.flatMap(({ steps }) => steps.flatMap(Object.values)),
    );
    for (const weekly of values.filter(Array.isArray)) expect(weekly).toHaveLength(plan.phases.length);
  });

  test('raises no hint as shipped, on any days that it allows', () => {
    for (const weekdays of allowedDays(plan)) {
      const choices = { ...usualChoices(plan), weekdays };
      const layout = layPlan(plan, choices, MONDAY, tools);
      expect({ weekdays, hints: hintsOf(layout, choices) }).toEqual({ weekdays, hints: [] });
      expect(new Set(workoutsOf(layout).map(({ date }) => weekdayOf(date)))).toEqual(new Set(weekdays));
    }
  });

  test('raises no hint for any athlete, units or date, but on a race that it warned was out of reach', () => {
    const cases = fc.record({
      weekdays: fc.constantFrom(...allowedDays(plan)),
      kind: fc.constantFrom('start' as const, plan.race ? ('race' as const) : ('start' as const)),
      offset: fc.integer({ min: 14, max: 140 }),
      km: fc.integer({ min: 2, max: 40 }),
      maxKg: fc.option(fc.integer({ min: 10, max: 300 }), { nil: undefined }),
      unitSystem: fc.constantFrom('metric' as const, 'imperial' as const),
    });
    fc.assert(
      fc.property(cases, ({ weekdays, kind, offset, km, maxKg, unitSystem }) => {
        const longest = { running: km * 1000, cycling: km * 600, swimming: km * 50 };
        const athlete = { longest, oneRepMaxKg: { squat: maxKg, 'dumbbell-row': maxKg } };
        const choices = { weekdays, anchor: { kind, date: day(offset) }, athlete };
        const layout = layPlan(plan, choices, MONDAY, { ...tools, settings: { unitSystem } });
        const hinted = hintsOf(layout, choices, [run(-40, 2, { status: 'completed' })]);
        expect(hinted.map(({ session }) => session.id)).toEqual(
          layout.fallsShortAtM ? [layout.race?.id] : [],
        );
        for (const each of workoutsOf(layout)) workoutSchema.parse(each);
      }),
      { numRuns: Number(process.env.RUNS ?? 25) },
    );
  });
});

test('a race date ends the plan with the race, pinned, after a day of rest', () => {
  const anchor = { kind: 'race', date: day(200) } as const;
  const workouts = workoutsOf(
    layPlan(halfMarathon, { ...usualChoices(halfMarathon), anchor }, MONDAY, tools),
  );
  expect(workouts.at(-1)).toMatchObject({ name: 'Half marathon', date: day(200), pinned: true });
  expect(workouts.at(-2)!.date < day(199)).toBe(true);
});

test('a race that is too near leaves out the opening weeks, and says how far the runs get', () => {
  const anchor = { kind: 'race', date: day(41) } as const;
  const layout = layPlan(halfMarathon, { ...usualChoices(halfMarathon), anchor }, MONDAY, tools);
  expect(layout).toMatchObject({ startDate: MONDAY, weeksLeftOut: 10, weeks: { length: 6 } });
  expect(layout.fallsShortAtM).toBeLessThan(15_000);
});

test('a newer runner’s easy weeks are easier than the week before', () => {
  const athlete = { longest: { running: 5000 }, oneRepMaxKg: {} };
  const { weeks } = layPlan(halfMarathon, { ...usualChoices(halfMarathon), athlete }, MONDAY, tools);
  const longest = weeks.map(({ workouts }) => Math.max(...workouts.map((each) => runningIn(each, tools))));
  const rises = weeks.flatMap(({ isEasy }, index) => (isEasy ? longest[index]! >= longest[index - 1]! : []));
  expect(rises).toEqual([false, false, false]);
});

test.each([
  [50, 25],
  [100, 25],
  [400, 100],
  [800, 200],
  [3000, 200],
])(
  'after a longest swim of %i m, the first week has no longer one, and warms up over %i m',
  (swimming, warmUpM) => {
    const athlete = { longest: { ...sprintTriathlon.writtenFor, swimming }, oneRepMaxKg: {} };
    const weekdays = allowedDays(sprintTriathlon).find(({ length }) => length === 6)!;
    const { weeks } = layPlan(
      sprintTriathlon,
      { ...usualChoices(sprintTriathlon), weekdays, athlete },
      MONDAY,
      tools,
    );
    const swims = weeks[0]!.workouts
      .flatMap(({ entries }) => entries)
      .flatMap((each) => (exerciseOf(each.exerciseId).typeId === 'swimming' ? each.sets : []));
    expect(Math.max(...swims.map(({ distanceM }) => distanceM!))).toBeLessThanOrEqual(swimming);
    expect(swims.filter(({ kind }) => kind === 'warmup')).toMatchObject(
      Array(3).fill({ distanceM: warmUpM }),
    );
  },
);

test('lifts come from the maximum where it is known, and are a share of it where not', () => {
  const athlete = {
    longest: strengthFirst.writtenFor,
    oneRepMaxKg: { squat: 120, 'romanian-deadlift': 100 },
  };
  const workouts = workoutsOf(
    layPlan(strengthFirst, { ...usualChoices(strengthFirst), athlete }, MONDAY, tools),
  );
  const firstSets = (exerciseId: string) =>
    workouts
      .flatMap(({ entries }) => entries.filter((each) => each.exerciseId === exerciseId))
      .map((each) => each.sets[0]!);
  expect(firstSets('squat').map(({ weightKg }) => weightKg)).toEqual([
    80, 82.5, 87.5, 80, 92.5, 95, 97.5, 80, 102.5, 107.5, 110, 82.5,
  ]);
  expect(firstSets('romanian-deadlift')[0]).toMatchObject({ reps: 8, weightKg: 72.5 });
  expect(firstSets('bench-press')[0]).toMatchObject({ weightKg: null, shareOfMax: 0.67 });
});

test('the starting point is read from what was completed', () => {
  const entries = [
    sets('squat', 1, { reps: 5, weightKg: 100, done: true }),
    sets('swim', 3, { distanceM: 300, done: true }),
  ];
  const lines = [
    run(0, 8, { status: 'completed' }),
    run(1, 20),
    workout('Gym', day(2), { status: 'completed', entries }),
  ].map(lineOf);
  expect(longestIn(lines, exerciseOf)).toEqual({ running: 8000, swimming: 900 });
  expect(oneRepMaxesIn(lines).squat).toBeCloseTo(116.67);
});

test('the runs between a fitness race plan’s stations are in metres for everyone', () => {
  const units = workoutsOf(layPlan(fitnessRace, usualChoices(fitnessRace), MONDAY, tools))
    .filter(({ typeId }) => typeId === 'conditioning')
    .flatMap(({ entries }) => entries.map(({ exerciseId }) => exerciseOf(exerciseId)))
    .filter(({ id, typeId }) => typeId === 'running' && id !== 'warm-up-jog')
    .map((exercise) => unitsFor(exercise, 'imperial').distance);
  expect(new Set(units)).toEqual(new Set(['m']));
});
