import fc from 'fast-check';
import { sum } from 'remeda';
import { barbellFor, nearestLoadable, platesPerSide } from './plates';

const kg = barbellFor({}, 'kg');
const lb = barbellFor({}, 'lb');
const home = {
  bar: 15,
  plates: [
    { weight: 20, pairs: 1 },
    { weight: 15, pairs: 2 },
  ],
};

test("the user's own barbell replaces the standard one in its unit alone", () => {
  expect(barbellFor({ barbells: { kg: home } }, 'kg')).toBe(home);
  expect(barbellFor({ barbells: { kg: home } }, 'lb').bar).toBe(45);
});

test.each([
  [102.5, kg, [25, 15, 1.25]],
  [20, kg, []],
  [101, kg, null],
  [15, kg, null],
  [315, lb, [45, 45, 45]],
  [224.99999999, lb, [45, 45]],
  [75, home, [15, 15]],
  [95, home, null],
])('plates per side for %d', (weight, barbell, plates) => {
  expect(platesPerSide(weight, barbell)).toEqual(plates);
});

test.each([
  [101, kg, 100],
  [101.25, kg, 100],
  [101.3, kg, 102.5],
  [5, kg, 20],
  [500, home, 115],
])('the nearest loadable weight to %d', (weight, barbell, nearest) => {
  expect(nearestLoadable(weight, barbell)).toBe(nearest);
});

test('the nearest weight can be loaded with the pairs at hand, and no choice of them is closer', () => {
  const plate = fc.record({ weight: fc.constantFrom(0.5, 1.25, 2.5, 10, 15, 20, 25), pairs: fc.nat(3) });
  const barbells = fc.record({
    bar: fc.constantFrom(0, 15, 20),
    plates: fc.uniqueArray(plate, { selector: ({ weight }) => weight }),
  });
  fc.assert(
    fc.property(barbells, fc.nat(300), fc.array(fc.nat(3)), (barbell, weight, counts) => {
      const nearest = nearestLoadable(weight, barbell);
      const side = platesPerSide(nearest, barbell) ?? [NaN];
      expect(barbell.bar + 2 * sum(side)).toBe(nearest);
      expect(side).toEqual([...side].sort((a, b) => b - a));
      for (const each of barbell.plates) {
        expect(side.filter((used) => used === each.weight).length).toBeLessThanOrEqual(each.pairs);
      }
      const other = sum(barbell.plates.map((each, i) => each.weight * Math.min(each.pairs, counts[i] ?? 0)));
      expect(Math.abs(nearest - weight)).toBeLessThanOrEqual(Math.abs(barbell.bar + 2 * other - weight));
    }),
    { seed: 1 },
  );
});
