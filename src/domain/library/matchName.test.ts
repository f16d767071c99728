import fc from 'fast-check';
import type { Exercise } from '../model';
import { builtInExercises } from './builtIn';
import { createNameMatcher } from './matchName';

const builtIn = builtInExercises();
const match = createNameMatcher(builtIn);
const own = (name: string, values: Partial<Exercise> = {}): Exercise => ({
  id: `own ${name}`,
  name,
  typeId: 'strength',
  categoryId: null,
  measure: 'strength',
  unitOverride: 'inherit',
  defaultRestSec: null,
  notes: '',
  isBuiltIn: false,
  createdAt: '2027-01-05T10:00:00.000Z',
  ...values,
});

test.each([
  ['Bench Press (Barbell)', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
  ['Flat Barbell Bench Press', 'bench-press'],
  ['Squat (Bodyweight)', 'bodyweight-squat'],
  ['Pull Up (Weighted)', 'pull-up'],
  ['Pull Up (Assisted)', 'assisted-pull-up'],
  ['Single Arm Curl (Cable)', 'single-arm-cable-curl'],
  ['Shoulder Press (Plate Loaded)', 'machine-shoulder-press'],
  ['EZ-Bar Skullcrushers', 'ez-bar-skull-crusher'],
  ['Cable Twist (Down to up)', 'cable-lift'],
  ['Cable Twist (Up to down)', 'cable-woodchop'],
  ['Running (Treadmill)', 'treadmill-run'],
  ['Bankdrücken (Kurzhantel)', 'dumbbell-bench-press'],
  ['Peso Muerto Rumano (Barra)', 'romanian-deadlift'],
  ['Elevação Lateral (Cabo)', 'cable-lateral-raise'],
  ['Développé Couché (Barre)', 'bench-press'],
])('%s is %s', (name, id) => {
  expect(match(name)?.id).toBe(id);
});

test.each([
  ['other equipment', 'Hack Squat (Kettlebell)'],
  ['a word it does not know', 'Spoto Bench Press'],
  ['a name that fits several', 'Leg Curl (Machine)'],
  ['another posture', 'Standing Cable Row'],
  ['equipment alone', 'Barbell'],
  ['no name', ' '],
])('finds nothing for %s', (_, name) => {
  expect(match(name)).toBeNull();
});

test('a hint supplies the equipment only where the name has none', () => {
  expect(match('Bench Press', 'Dumbbell')?.id).toBe('dumbbell-bench-press');
  expect(match('Barbell Row', 'Dumbbell')?.id).toBe('barbell-row');
  expect(match('Squat', 'None')?.id).toBe('squat');
});

test('the exact name of the user’s own exercise wins, unless it is archived', () => {
  const mine = own('Squat (Barbell)');
  expect(createNameMatcher([...builtIn, mine])(' squat (barbell) ')).toBe(mine);
  expect(createNameMatcher([...builtIn, { ...mine, archived: true }])(mine.name)?.id).toBe('squat');
});

test('names in other scripts are told apart', () => {
  const [squat, press] = [own('Присед'), own('Жим')];
  const matchOwn = createNameMatcher([...builtIn, squat, press]);
  expect([matchOwn('жим'), matchOwn('Тяга')]).toEqual([press, null]);
});

test('every name and other name in the library leads back to its exercise', () => {
  const strays = builtIn.flatMap((exercise) =>
    [exercise.name, ...(exercise.aliases ?? [])].filter((name) => match(name) !== exercise),
  );
  expect(strays).toEqual([]);
});

test('a match never has other equipment than was asked for', () => {
  const lifts = builtIn.filter(({ measure }) => measure === 'strength');
  fc.assert(
    fc.property(fc.constantFrom(...lifts), fc.constantFrom('smith', 'cable'), ({ name }, equipment) => {
      const twin = match(`${name.replace(/smith|ez-bar|trap bar/i, '')} (${equipment})`);
      expect(twin?.equipment ?? equipment).toBe(equipment);
    }),
    { numRuns: 500 },
  );
});
