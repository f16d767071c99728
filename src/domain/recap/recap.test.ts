import { entryNamed, exerciseNamed } from '@/testing/timedWork';
import { workoutSchema, type Entry, type Workout } from '../model';
import { withLines } from '../summary/exerciseSummaries';
import { lineOf } from '../summary/lines';
import { NO_AMOUNTS } from '../workout/sets';
import { newWorkout } from '../workout/workouts';
import { figuresOf } from './figures';
import { problemWithAmounts, problemWithDate, unplannedWorkout } from './logDone';
import { recordsSetIn } from './records';

const completed = (entries: Entry[], values: Partial<Workout> = {}) =>
  newWorkout({ id: 'w', date: '2027-01-05', name: 'Workout', status: 'completed', entries, ...values });
const squats = (weightKg: number) => entryNamed('Squat', [{ weightKg, reps: 5, done: true }]);

describe('the figures of a finished workout', () => {
  test('count the ticked sets, beside the plan', () => {
    const planned = { weightKg: 100, reps: 5 };
    const sets = [true, true, false, false].map((done) => ({ ...planned, planned, done }));
    const workout = completed([entryNamed('Squat', sets)], { durationSec: 2710 });
    expect(figuresOf(workout, exerciseNamed, 'metric')).toEqual([
      { label: 'Time', value: '45 min' },
      { label: 'Volume', value: '1000 kg', planned: '2000 kg' },
      { label: 'Sets', value: '2', planned: '4' },
    ]);
  });

  test('give a run its pace, and a ride its speed, in the units of the app', () => {
    const set = { distanceM: 6 * 1609.344, durationSec: 3600, done: true, planned: { distanceM: 8046.72 } };
    expect(figuresOf(completed([entryNamed('Run', [set])]), exerciseNamed, 'imperial')).toEqual([
      { label: 'Time', value: '1:00:00' },
      { label: 'Distance', value: '6 mi', planned: '5 mi' },
      { label: 'Pace', value: '10:00/mi' },
    ]);
    expect(figuresOf(completed([entryNamed('Ride', [set])]), exerciseNamed, 'imperial')).toContainEqual({
      label: 'Speed',
      value: '6 mph',
    });
  });

  test('do not take the planks of an untimed lifting day for its length', () => {
    const workout = completed([squats(100), entryNamed('Plank', [{ durationSec: 90, done: true }])]);
    expect(figuresOf(workout, exerciseNamed, 'metric').map(({ label }) => label)).toEqual(['Volume', 'Sets']);
  });

  test('score an AMRAP in rounds', () => {
    const group = { id: 'g', kind: 'amrap' as const };
    const entry = (rounds: number) => ({
      ...entryNamed('Squat', Array(rounds).fill({ reps: 5, done: true })),
      group,
    });
    expect(figuresOf(completed([entry(4), entry(3)]), exerciseNamed, 'metric')).toEqual([
      { label: 'Rounds', value: '3' },
    ]);
  });

  test('give no pace across sports', () => {
    const set = { distanceM: 1000, durationSec: 250, done: true };
    const race = completed([entryNamed('Run', [set]), entryNamed('Row', [set])]);
    expect(figuresOf(race, exerciseNamed, 'metric').map(({ value }) => value)).toEqual(['8:20', '2 km', '2']);
  });
});

test('a record is named once for each exercise, and a first entry is none', () => {
  const before = withLines({}, [lineOf(completed([squats(100)]))]);
  const today = completed([squats(102.5), entryNamed('Bench', [{ weightKg: 80, reps: 5, done: true }])]);
  expect(recordsSetIn(today, before, exerciseNamed, 'metric')).toEqual([
    { exercise: 'Squat', label: 'Heaviest', value: '102.5 kg' },
  ]);
});

describe('an unplanned workout', () => {
  const run = exerciseNamed('Run');

  test('is completed, takes the sport of its exercise, and keeps only what that measures', () => {
    const amounts = { reps: 8, weightKg: 60, distanceM: 5000, durationSec: 1500 };
    let count = 0;
    const workout = unplannedWorkout(
      { exercise: run, date: '2027-01-05', amounts },
      '2027-01-06T07:00:00.000Z',
      () => `id ${++count}`,
    );
    expect(workoutSchema.parse(workout)).toMatchObject({
      name: 'Run',
      typeId: 'running',
      status: 'completed',
    });
    expect(lineOf(workout).exercises).toMatchObject([{ distanceM: 5000, durationSec: 1500, volumeKg: 0 }]);
  });

  test('needs an amount, and a day that has come', () => {
    expect(problemWithAmounts(run, { ...NO_AMOUNTS, reps: 8 })).toBe('Enter a distance or a duration.');
    expect(problemWithAmounts(run, { ...NO_AMOUNTS, durationSec: 60 })).toBeNull();
    expect(problemWithDate('2027-01-07', '2027-01-06')).toBe('Choose today or an earlier day.');
    expect(problemWithDate('2027-01-06', '2027-01-06')).toBeNull();
  });
});

test('5 km in 24 seconds is refused by the form, and is no record', () => {
  const slip = { ...NO_AMOUNTS, distanceM: 5000, durationSec: 24 };
  expect(problemWithAmounts(exerciseNamed('Run'), slip)).toMatch(/For 24 min, type 24:00/);
  const [run] = lineOf(completed([entryNamed('Run', [{ ...slip, done: true }])])).exercises;
  expect(run!.bests).not.toHaveProperty('fastest:5000');
});
