import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { aPlannedRun, aRun, monthsOf } from '@/testing/workoutFixtures';
import { lineOf } from '../summary/lines';
import { excerptOf, WorkoutSearch } from './search';

const LONG_NOTE = 'Out along the river and back over the old bridge, where my left knee began to ache';
const months = monthsOf([
  aRun('2026-11-02', 5, null, { name: 'Zürich loop', notes: LONG_NOTE }),
  aCompletedWorkout('2027-01-04', [anEntry('squat', [{}], { notes: 'Knee sleeves (new)' })], {
    name: 'Legs',
  }),
  aCompletedWorkout('2027-01-05', [anEntry('pull-up', [{}])], {
    name: 'Back',
    notes: 'Cable for under a minute',
  }),
  aPlannedRun('2027-01-09', 20),
]);
const search = new WorkoutSearch({ exercise: (id) => id, type: (id) => id });

it.each([
  ['KNEE', ['Legs', 'Zürich loop']],
  ['knee squat', ['Legs']],
  ['squats', ['Legs']],
  ['pullup', ['Back']],
  ['pullups', ['Back']],
  ['pull ups', ['Back']],
  ['run', ['Zürich loop']],
  ['abs', []],
  ['[*\\', []],
  ['zurich', ['Zürich loop']],
  ['running', ['Zürich loop']],
  ['(new', ['Legs']],
  ['  ', []],
])('finds "%s" among past workouts, newest first', (query, names) => {
  expect(search.find(months, query, '2027-01-06').map(({ name }) => name)).toEqual(names);
});

it('quotes a note from just before the match', () => {
  const line = lineOf(aRun('2027-01-01', 5, null, { notes: LONG_NOTE }));
  expect(excerptOf(line, 'knee')).toBe('…the old bridge, where my left knee began to ache');
  expect(excerptOf(line, 'easy')).toBeNull();
});
