import fc from 'fast-check';
import { builtInExercises } from './library/builtIn';
import { fieldValue, formatQuantity, parseDecimal, toStored, unitsFor } from './units';

const exercise = (id: string) => builtInExercises().find((each) => each.id === id)!;

test('@faults every half pound from 0 to 1,000 comes back as typed', () => {
  for (let pounds = 0; pounds <= 1000; pounds += 0.5) {
    const stored = JSON.parse(JSON.stringify(toStored(pounds, 'lb')));
    expect([fieldValue(stored, 'lb'), formatQuantity(stored, 'lb')]).toEqual([pounds, `${pounds} lb`]);
  }
});

test('a field gives back any typed figure, in any unit', () => {
  const unit = fc.constantFrom('kg', 'lb', 'km', 'mi', 'm', 'yd' as const);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999 }), unit, (tenThousandths, typedIn) => {
      const typed = tenThousandths / 10_000;
      expect(fieldValue(toStored(typed, typedIn), typedIn)).toBe(typed);
    }),
  );
});

test.each([
  [toStored(225, 'lb'), 'kg', '102 kg'],
  [100, 'lb', '220 lb'],
  [61.25, 'kg', '61.25 kg'],
  [61.3, 'kg', '61.5 kg'],
  [10_000, 'mi', '6.21 mi'],
  [1500, 'm', '1500 m'],
] as const)('%d shown in %s is %s', (stored, unit, label) => {
  expect(formatQuantity(stored, unit)).toBe(label);
});

test.each([
  ['65,5', 65.5],
  ['62.5', 62.5],
  ['62.', 62],
  [',5', 0.5],
  [' 0 ', 0],
  ['', null],
  ['1.2.3', NaN],
  ['1e3', NaN],
  ['ten', NaN],
])('@faults typing "%s" gives %s', (text, value) => expect(parseDecimal(text)).toBe(value));

test('pools follow the unit system, a track stays in metres, and an override wins', () => {
  expect(unitsFor(exercise('swim'), 'imperial').distance).toBe('yd');
  expect(unitsFor(exercise('track-repeats'), 'imperial').distance).toBe('m');
  expect(unitsFor({ ...exercise('squat'), unitOverride: 'imperial' }, 'metric').weight).toBe('lb');
});
