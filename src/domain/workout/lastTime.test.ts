import type { SetRecord } from '../model';
import { anEntry } from '@/testing/builders';
import { withBlanksFilled } from './lastTime';

const lastTime = anEntry('squat', [
  { weightKg: 40, reps: 5, kind: 'warmup' },
  { weightKg: 65, reps: 3, kind: 'warmup' },
  { weightKg: 80, reps: 14 },
  { weightKg: 80, reps: 10 },
  { weightKg: 50, reps: 9, kind: 'drop' },
]).sets;
const filled = (...sets: Partial<SetRecord>[]) =>
  withBlanksFilled(anEntry('squat', sets), lastTime).sets.map(({ weightKg, reps }) => [weightKg, reps]);

test('a blank weight is that of last time’s set of the same role and place', () => {
  const sets = filled({ kind: 'warmup' }, { kind: 'warmup' }, {}, {}, {}, { kind: 'drop' });
  expect(sets.map(([weightKg]) => weightKg)).toEqual([40, 65, 80, 80, 80, 50]);
});

test('typed values stay, and last time’s warm-ups do not lead up to them', () => {
  expect(filled({ kind: 'warmup' }, { weightKg: 60, reps: 5 }, { weightKg: 0 })).toEqual([
    [null, null],
    [60, 5],
    [0, null],
  ]);
});

test('a rep range starts from last time’s reps at last time’s weight, and else stays open', () => {
  const range = { repRange: { min: 8, max: 12 } };
  expect(filled(range, range, { ...range, weightKg: 85 })).toEqual([
    [80, 12],
    [80, 10],
    [85, null],
  ]);
});
