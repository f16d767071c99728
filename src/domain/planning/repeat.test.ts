import fc from 'fast-check';
import { tools } from '@/testing/planningFixtures';
import { day, entry, legDay, run, sets, workout } from '@/testing/workoutFixtures';
import { weekdayOf } from '../calendar';
import { builtInTemplates } from '../library/builtInTemplates';
import { workoutSchema, type Entry, type Workout } from '../model';
import { barbellFor, platesPerSide } from '../plates';
import { fromStored, labelValue, toStored } from '../units';
import { allSets } from '../workout/entries';
import { workoutFromTemplate } from '../workout/workouts';
import { layPlan } from './layPlan';
import { usualWeekdays } from './planDays';
import { builtInPlans } from './plans';
import { firstRepeatedDay, progressionsOf, repeatWeek, type RepeatOptions } from './repeat';

const options: RepeatOptions = {
  firstDay: day(7),
  today: day(0),
  weeks: 8,
  addKg: 2.5,
  addPercent: 5,
  easyEvery: 4,
  basis: 'planned',
  switched: {},
};
const imperial = { ...tools, settings: { unitSystem: 'imperial' as const } };

/** The sets of one entry, week by week. */
function weekly(source: Entry | Workout, changes: Partial<RepeatOptions> = {}, using = tools) {
  const week = ['date' in source ? source : workout('Workout', day(0), { entries: [source] })];
  return repeatWeek(week, { ...options, ...changes }, using).map(({ workouts }) =>
    allSets(workouts[0]!.entries),
  );
}

test('over 8 weeks with every 4th easy, a 102.5 kg squat peaks at 117.5 kg and a 16 km run at 21.4 km', () => {
  expect(weekly(legDay(0)).map((each) => [each.length, each[0]!.weightKg])).toEqual([
    [4, 105],
    [4, 107.5],
    [4, 110],
    [3, 110],
    [4, 112.5],
    [4, 115],
    [4, 117.5],
    [3, 117.5],
  ]);
  expect(weekly(run(6, 16)).map(([set]) => set!.distanceM)).toEqual([
    16_800, 17_600, 18_500, 11_100, 19_400, 20_400, 21_400, 12_800,
  ]);
  const peaks = progressionsOf([legDay(0), run(1, 5), run(6, 16)], options, tools).map(
    ({ to }) => to.sets[0],
  );
  expect(peaks).toMatchObject([{ weightKg: 117.5 }, { distanceM: 21_400 }]);
});

test('a long run with a short one after it still grows, and eases', () => {
  const entries = [16_000, 4000].map((distanceM) => entry('run', [{ distanceM }]));
  const weeks = weekly(workout('Long run', day(0), { entries }), { weeks: 4 });
  expect(weeks.map(([long]) => long!.distanceM)).toEqual([16_800, 17_600, 18_500, 11_100]);
});

test('warm-ups and the length of intervals never change, and an easy week has fewer repeats', () => {
  const track = entry('track-repeats', [
    { distanceM: 2000, kind: 'warmup' },
    ...Array(6).fill({ distanceM: 800 }),
  ]);
  const lengths = weekly(track).map((each) => each.map(({ distanceM }) => distanceM));
  expect(lengths[2]).toEqual([2000, 800, 800, 800, 800, 800, 800]);
  expect(lengths[3]).toEqual([2000, 800, 800, 800, 800]);
});

/** The exercises of a workout that have a distance or a time in that week that they did not have before. */
function resizedIn(weekNumber: number, source: Workout): string[] {
  const lengthsOf = (each: Entry) => each.sets.map((set) => `${set.distanceM} ${set.durationSec}`);
  return repeatWeek([source], options, tools)
    [weekNumber - 1]!.workouts[0]!.entries.filter((each, index) =>
      lengthsOf(each).some((length) => !lengthsOf(source.entries[index]!).includes(length)),
    )
    .map(({ exerciseId }) => exerciseId);
}

const CONTINUOUS: Record<string, string[]> = {
  'easy-run-with-strides': ['easy-run'],
  'steady-long-run': ['long-run'],
  'long-run-fast-finish': ['long-run', 'tempo-run'],
  '20-minute-tempo': ['tempo-run'],
  'two-hour-endurance-ride': ['long-ride'],
  'bike-run-brick': ['ride', 'brick-run'],
};

test.each(builtInTemplates())('only continuous work changes length in $name', (template) => {
  const source = workoutFromTemplate(template, day(0), tools.newId);
  const eased = resizedIn(8, source).filter((id) => tools.exerciseOf(id).measure === 'endurance');
  expect(resizedIn(7, source)).toEqual(CONTINUOUS[template.id] ?? []);
  expect(eased).toEqual(CONTINUOUS[template.id] ?? []);
});

test.each(builtInPlans.filter(({ race }) => race))('the race of $name keeps its lengths', (plan) => {
  const athlete = { longest: plan.writtenFor, oneRepMaxKg: {} };
  const anchor = { kind: 'start', date: day(0) } as const;
  const { race } = layPlan(plan, { weekdays: usualWeekdays(plan), anchor, athlete }, day(0), tools);
  expect([resizedIn(7, race!), resizedIn(8, race!)]).toEqual([[], []]);
});

test('runs with stations between them are intervals, outside a race too', () => {
  const lap = () => [sets('run', 1, { distanceM: 1000 }), sets('burpee', 1, { reps: 20 })];
  expect(resizedIn(7, workout('Stations', day(0), { entries: [...lap(), ...lap()] }))).toEqual([]);
});

test('a race grows once it is switched in', () => {
  const race = run(6, 16, { categoryId: 'race' });
  expect(progressionsOf([race], options, tools)).toMatchObject([{ isOn: false }]);
  expect(weekly(race, { switched: { run: true } })[6]).toMatchObject([{ distanceM: 21_400 }]);
});

test('any exercise can be switched in or out', () => {
  const third = (source: Entry, isOn: boolean) =>
    weekly(source, { switched: { [source.exerciseId]: isOn } })[2]!;
  expect(weekly(sets('walking-lunge', 3, { reps: 12, weightKg: 20 }))[2]![0]!.weightKg).toBe(20);
  expect(third(sets('walking-lunge', 3, { reps: 12, weightKg: 20 }), true)[0]!.weightKg).toBe(27.5);
  expect(third(sets('squat', 3, { reps: 5, weightKg: 101 }), false)[0]!.weightKg).toBe(101);
  expect(third(sets('pull-up', 3, { reps: 5 }), true)[0]!.weightKg).toBe(7.5);
  expect(third(sets('assisted-pull-up', 3, { reps: 5, weightKg: 5 }), true)[0]!.weightKg).toBe(0);
  expect(third(sets('yoga', 1, { durationSec: 1800 }), true)[0]!.durationSec).toBe(2100);
  expect(third(sets('track-repeats', 6, { distanceM: 800 }), true)).toMatchObject(
    Array(7).fill({ distanceM: 800 }),
  );
});

test('distances land on 0.1 mi and on whole pool lengths', () => {
  const [miles] = weekly(sets('run', 1, { distanceM: toStored(10, 'mi') }), {}, imperial)[2]!;
  const [yards] = weekly(sets('swim', 1, { distanceM: toStored(1000, 'yd') }), {}, imperial)[2]!;
  expect([labelValue(miles!.distanceM!, 'mi'), labelValue(yards!.distanceM!, 'yd')]).toEqual([11.6, 1150]);
});

test('"Use what I did" starts from the log', () => {
  const logged = sets('squat', 1, {
    reps: 4,
    weightKg: 110,
    done: true,
    planned: { reps: 5, weightKg: 100 },
  });
  expect(weekly(logged)[0]).toMatchObject([{ reps: 5, weightKg: 102.5, done: false }]);
  expect(weekly(logged, { basis: 'done' })[0]).toMatchObject([{ reps: 4, weightKg: 112.5, done: false }]);
});

test('every repeat is valid, keeps its weekdays, has ids of its own and loads on the bar', () => {
  const choices = fc.record({
    weeks: fc.integer({ min: 1, max: 26 }),
    addKg: fc.constantFrom(1, 2.5, 5, 10).map((pounds) => toStored(pounds, 'lb')),
    addPercent: fc.nat(20),
    easyEvery: fc.constantFrom(0, 2, 3, 4),
  });
  fc.assert(
    fc.property(
      choices,
      fc.integer({ min: 9, max: 150 }),
      fc.integer({ min: 1, max: 9000 }),
      (chosen, fives, km) => {
        const squats = sets('squat', 3, { reps: 5, weightKg: toStored(fives * 5, 'lb') });
        const source = [legDay(2, { entries: [squats] }), run(6, km)];
        const weeks = repeatWeek(source, { ...options, ...chosen }, imperial);
        const all = weeks.flatMap(({ workouts }) => workouts);
        const ids = all.flatMap((each) =>
          [each, ...each.entries, ...allSets(each.entries)].map(({ id }) => id),
        );
        expect(new Set(ids).size).toBe(ids.length);
        expect(all.map((each) => workoutSchema.parse(each))).toEqual(all);
        for (const { workouts } of weeks) {
          expect(workouts.map(({ date }) => weekdayOf(date))).toEqual([3, 0]);
          const pounds = fromStored(workouts[0]!.entries[0]!.sets[0]!.weightKg!, 'lb');
          expect(platesPerSide(pounds, barbellFor({}, 'lb'))).not.toBeNull();
        }
      },
    ),
    { numRuns: 40 },
  );
});

test('a repeat plans nothing on days that have passed', () => {
  const [first] = repeatWeek([legDay(0), legDay(4)], { ...options, today: day(9) }, tools);
  expect(first!.workouts.map(({ date }) => date)).toEqual([day(11)]);
});

test('a past week repeats from the first week that it has a day left in', () => {
  expect(firstRepeatedDay([legDay(0), legDay(4)], day(0), day(9))).toBe(day(7));
  expect(firstRepeatedDay([legDay(0)], day(0), day(9))).toBe(day(14));
});
