import { builtInExercises } from '../library/builtIn';
import type { Amounts } from '../model';
import type { Reading } from './imported';
import { matchExercises } from './matches';

function matchOf(name: string, amounts: Partial<Amounts>) {
  const sets = [{ reps: null, weightKg: null, distanceM: null, durationSec: null, ...amounts }];
  const entries = [{ name, notes: '', sets }];
  const reading: Reading = {
    fileName: 'workouts.csv',
    source: 'Hevy',
    workouts: [{ name: '', start: { wallMs: 0 }, durationSec: null, notes: '', entries }],
    leftOut: [],
    questions: {},
  };
  const context = { exercises: builtInExercises(), newId: () => 'new', now: '2027-01-05T10:00:00.000Z' };
  return matchExercises([reading], new Map(), context)[0]!.exercise;
}

test('a name that is both a lift and a rowing machine goes by what was logged', () => {
  expect(matchOf('Remo (Máquina)', { reps: 10, weightKg: 40 }).id).toBe('machine-row');
  expect(matchOf('Remo (Máquina)', { distanceM: 2000, durationSec: 480 })).toMatchObject({
    isBuiltIn: false,
    measure: 'endurance',
  });
});
