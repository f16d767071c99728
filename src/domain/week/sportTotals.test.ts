import { entry, exerciseOf, workout } from '@/testing/workoutFixtures';
import type { Entry, UnitSystem, Workout } from '../model';
import { logAsDone } from '../workout/status';
import { describeSportTotal, formatSportTotal, shareDone, sportTotals } from './sportTotals';

const planned = (typeId: string, ...entries: Entry[]) => workout('Any', '2027-01-04', { typeId, entries });
const done = (typeId: string, ...entries: Entry[]) =>
  logAsDone(planned(typeId, ...entries), '2027-01-04T10:00:00.000Z');
const run = (distanceM: number) => entry('run', [{ distanceM }]);
const minutes = (id: string, count: number) => entry(id, [{ durationSec: count * 60 }]);

function labels(workouts: Workout[], system: UnitSystem = 'metric') {
  return sportTotals(workouts, exerciseOf, system).map(
    (total) => `${total.typeId} ${formatSportTotal(total)}`,
  );
}

test('each sport counts in its own unit', () => {
  const week = [
    done('strength', entry('squat', [{ reps: 5 }]), entry('sled-push', [{ distanceM: 25 }])),
    planned('strength'),
    done('running', run(8000)),
    planned('running', entry('track-repeats', [{ distanceM: 800 }, { distanceM: 800 }])),
    planned('swimming', entry('swim', [{ distanceM: 1500 }])),
    done('yoga', minutes('vinyasa-flow', 30)),
  ];
  expect(labels(week)).toEqual(['strength 1/2', 'running 8/9.6 km', 'swimming 0/1500 m', 'yoga 30/30 min']);
  expect(labels(week, 'imperial').slice(1, 3)).toEqual(['running 5/6 mi', 'swimming 0/1640 yd']);
});

test('a run inside another workout counts as running, but a stretch makes no sport of its own', () => {
  const mixed = done('strength', entry('squat'), run(2000), minutes('vinyasa-flow', 5));
  expect(labels([mixed])).toEqual(['strength 1/1', 'running 2/2 km']);
});

test('a week of runs mostly planned by time is counted in time, and in hours once it is long', () => {
  const week = [minutes('run', 90), minutes('run', 120), run(5000)].map((each) => planned('running', each));
  expect(labels(week)).toEqual(['running 0/3.5 h +5 km']);
});

test('time with no distance stands beside a week of kilometres, even from one set of an exercise', () => {
  const warmedUp = entry('run', [{ durationSec: 600 }, { distanceM: 5000, durationSec: 1500 }]);
  const week = [run(8000), warmedUp, minutes('run', 30)].map((each) => planned('running', each));
  expect(labels(week)).toEqual(['running 0/13 km +40 min']);
});

test('a distance inside another workout is not lost among timed runs', () => {
  const mixed = done('strength', entry('squat'), minutes('run', 5), minutes('run', 10), run(2000));
  expect(labels([mixed])).toEqual(['strength 1/1', 'running 15/15 min +2 km']);
});

test('the plan stays the plan whatever was logged, and only ticked sets of a completed workout are done', () => {
  const longer = entry('run', [
    { distanceM: 12_000, done: true, planned: { distanceM: 10_000 } },
    { distanceM: 1000, planned: { distanceM: 1000 } },
  ]);
  const week: Workout[] = [
    { ...planned('running', longer), status: 'completed' },
    { ...done('running', run(3000)), status: 'in_progress' },
    { ...planned('running', run(4000)), status: 'skipped' },
  ];
  expect(labels(week)).toEqual(['running 12/18 km']);
});

test('unplanned work shows alone, with a full bar', () => {
  const logged = planned('running', entry('run', [{ distanceM: 8000, done: true }]));
  const [total] = sportTotals([{ ...logged, status: 'completed' }], exerciseOf, 'metric');
  expect([formatSportTotal(total!), describeSportTotal(total!), shareDone(total!)]).toEqual([
    '8 km',
    '8 km done',
    1,
  ]);
});
