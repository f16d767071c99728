import { aCompletedWorkout, anEntry } from '@/testing/builders';
import { builtInExercises } from '../library/builtIn';
import { defaultSettings } from '../model';
import { withLines } from '../summary/exerciseSummaries';
import { lineOf } from '../summary/lines';
import { toStored } from '../units';
import { recordsBySet } from './liveRecords';
import { describePlates, withLoadsResolved } from './loads';
import { warmUpRamp } from './warmUps';

const squat = builtInExercises().find(({ id }) => id === 'squat')!;
const [metric, imperial] = [defaultSettings('metric'), defaultSettings('imperial')];
const history = withLines({}, [
  lineOf(aCompletedWorkout('2027-01-01', [anEntry('squat', [{ weightKg: 100, reps: 5 }])])),
]).squat;

test('plates are given per side, in kg or lb, with the nearest load where they cannot make it', () => {
  expect(describePlates(102.5, squat, metric)).toBe('Per side 25 + 15 + 1.25');
  expect(describePlates(toStored(225, 'lb'), squat, imperial)).toBe('Per side 45 + 45');
  expect(describePlates(20, squat, metric)).toBe('Empty bar');
  expect(describePlates(101, squat, metric)).toBe('Nearest on your plates: 100 kg');
});

test('warm-ups climb from the empty bar on loadable weights, and a light set needs none', () => {
  const ramp = (weightKg: number) =>
    warmUpRamp(anEntry('squat', [{ weightKg }]), squat, metric).map((step) => step.weightKg);
  expect(ramp(102.5)).toEqual([20, 50, 72.5, 87.5]);
  expect(ramp(20)).toEqual([]);
});

test('a share of the estimated 1RM becomes a loadable weight, once there is an estimate', () => {
  const entry = anEntry('squat', [{ shareOfMax: 0.8 }]);
  expect(withLoadsResolved(entry, squat, history, metric).sets[0]?.weightKg).toBe(92.5);
  expect(withLoadsResolved(entry, squat, undefined, metric)).toBe(entry);
});

test('a record is marked on the set that made it, not on its repeats, warm-ups or a first entry', () => {
  const set = { weightKg: 102.5, reps: 5, done: true };
  const entry = anEntry('squat', [{ ...set, weightKg: 110, kind: 'warmup' }, set, set]);
  expect([...recordsBySet([entry], squat, history).keys()]).toEqual([entry.sets[1]!.id]);
  expect(recordsBySet([entry], squat, undefined).size).toBe(0);
});
