import { builtInCategories, builtInExercises, builtInTypes } from '@/domain/library/builtIn';
import { userDataSchema } from '@/domain/model';
import { allSets } from '@/domain/workout/entries';
import { fieldsOf, NO_AMOUNTS } from '@/domain/workout/sets';

import { sampleHistory } from './history';

const today = '2027-01-06';
const history = sampleHistory({ workouts: 365, today });

it('is valid, in date order, and as long as was asked', () => {
  expect(userDataSchema.parse(history)).toEqual(history);
  const dates = history.workouts.map(({ date }) => date);
  expect(dates).toEqual([...dates].sort());
  for (const workouts of [0, 1, 36])
    expect(sampleHistory({ workouts, today }).workouts).toHaveLength(workouts);
});

it('is planned from today to Sunday, and only then', () => {
  for (const { date, status } of history.workouts) expect(status === 'planned').toBe(date >= today);
  expect(history.workouts.at(-1)?.date).toBe('2027-01-10');
});

it('uses built-in exercises, each with the amounts that it is measured in', () => {
  const exercises = new Map(builtInExercises().map((exercise) => [exercise.id, exercise]));
  for (const workout of sampleHistory({ workouts: 18, today, leastSets: 24 }).workouts) {
    expect(builtInTypes.map(({ id }) => id)).toContain(workout.typeId);
    expect(builtInCategories.map(({ id }) => id)).toContain(workout.categoryId);
    for (const { exerciseId, sets } of workout.entries) {
      const filled = Object.keys(NO_AMOUNTS).filter((field) => sets[0][field] !== null);
      expect(fieldsOf(exercises.get(exerciseId))).toEqual(expect.arrayContaining(filled));
    }
  }
});

it('has 24 sets in a lifting workout, and in every workout when asked', () => {
  const setCounts = (workouts) => new Set(workouts.map(({ entries }) => allSets(entries).length));
  expect(setCounts(history.workouts.filter(({ typeId }) => typeId === 'strength'))).toEqual(new Set([24]));
  expect(setCounts(sampleHistory({ workouts: 36, today, leastSets: 24 }).workouts)).toEqual(new Set([24]));
});

it('gets stronger', () => {
  const squats = history.workouts
    .filter(({ name }) => name === 'Leg day')
    .map(({ entries }) => entries[0].sets[1].weightKg);
  expect(squats.at(-1)).toBeGreaterThan(squats[0] + 10);
});

it('is the same for the same seed, with the same latest weeks at any length', () => {
  expect(sampleHistory({ workouts: 36, today }).workouts).toEqual(history.workouts.slice(-36));
  expect(sampleHistory({ workouts: 365, today, seed: 2 })).not.toEqual(history);
});
