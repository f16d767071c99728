import { readFileSync } from 'node:fs';
import { join } from 'node:path';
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
  ['Standing Barbell Curl', 'barbell-curl'],
  ['Butterfly (Pec Deck)', 'pec-deck'],
  ['Chest Fly (Machine)', 'machine-chest-fly'],
  ['Running (Treadmill)', 'treadmill-run'],
  ['Bankdrücken (Kurzhantel)', 'dumbbell-bench-press'],
  ['Peso Muerto Rumano (Barra)', 'romanian-deadlift'],
  ['Elevação Lateral (Cabo)', 'cable-lateral-raise'],
  ['Développé Couché (Barre)', 'bench-press'],
  ['Panca Inclinata (Manubrio)', 'incline-dumbbell-bench-press'],
  ['Rematore Inclinato (Manubrio)', 'bent-over-dumbbell-row'],
  ['Trizepsdrücken mit dem Seil', 'rope-pushdown'],
  ['Extension Triceps Poulie Haute', 'triceps-pushdown'],
  ['Rowing Assis (Machine)', 'machine-row'],
  ['Rowing (Machine)', 'indoor-row'],
  ['Jalón de tríceps con cuerda', 'rope-pushdown'],
  ['Rosca Scott (Máquina)', 'machine-preacher-curl'],
  ['Extensão de Tríceps na Polia (Máquina)', 'cable-triceps-extension'],
  ['Barre au Front (Haltère)', 'dumbbell-skull-crusher'],
  ['Écartés à la Poulie Basse', 'low-cable-fly'],
  ['Vorgebeugtes Seitheben', 'reverse-fly'],
  ['Remada Baixa', 'seated-cable-row'],
  ['Jalón al Pecho Agarre Neutro', 'neutral-grip-lat-pulldown'],
  ['Croci su Panca Inclinata', 'incline-dumbbell-fly'],
])('%s is %s', (name, id) => {
  expect(match(name)?.id).toBe(id);
});

test.each([
  ['other equipment', 'Hack Squat (Kettlebell)'],
  ['a word it does not know', 'Spoto Bench Press'],
  ['a name that fits several', 'Leg Curl (Machine)'],
  ['another posture', 'Standing Cable Row'],
  ['a lying lift done standing', 'Standing Dumbbell Fly'],
  ['a floor exercise done standing', 'Standing Leg Raise'],
  ['a seated machine done standing', 'Standing Hip Abduction'],
  ['a bench lift whose bare name is a machine’s', 'Croci su Panca Piana'],
  ['a weight that its twin could not log', 'Weighted Run'],
  ['a plank in French that is another exercise in English', 'Planche'],
  ['a sport that only resembles one', 'Racquetball'],
  ['equipment alone', 'Barbell'],
  ['no name', ' '],
])('finds nothing for %s', (_, name) => {
  expect(match(name)).toBeNull();
});

test('of the stock names of Strong, Hevy and FitNotes, only the unclear and the rare find no twin', () => {
  const names = readFileSync(join(__dirname, 'stockNames.txt'), 'utf8').trim().split('\n');
  expect(names.length).toBeGreaterThan(500);
  expect(names.filter((name) => !match(name))).toEqual([
    'Bicycle Crunch Raised Legs',
    'Cable Kickback',
    'Dragonfly',
    'Floor Triceps Dip',
    'Frog Pumps (Dumbbell)',
    'Front Lever Raise',
    'Front Raise (Suspension)',
    'Lat Pulldown - Underhand (Band)',
    'Overhead Plate Raise',
    'Partial Glute Bridge (Barbell)',
    'Reverse Grip Concentration Curl',
    'Reverse Grip Concentration Curl (Dumbbell)',
    'Side Bend (Band)',
    'Single Leg Standing Calf Raise (Barbell)',
    'Sternum Pull up (Gironda)',
    'Triceps Extension',
  ]);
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
