import type { AmountField } from '@/domain/model';
import { toStored, type DistanceUnit } from '@/domain/units';
import { amountSpec } from './amounts';

const formatOf = (field: AmountField, distance: DistanceUnit) =>
  amountSpec(field, {}, { system: 'metric', weight: 'kg', distance }).format;

test.each<[string, AmountField, DistanceUnit, number]>([
  ['1,500', 'distanceM', 'yd', toStored(1500, 'yd')],
  ['1609.344', 'distanceM', 'm', 1609.344],
  ['1.500', 'distanceM', 'm', 1500],
  ['1,000,000', 'distanceM', 'm', 1_000_000],
  ['21,097.5', 'distanceM', 'm', 21_097.5],
  ['21.097,5', 'distanceM', 'm', 21_097.5],
  ['33,33', 'distanceM', 'm', 33.33],
  ['1,5,0', 'distanceM', 'm', NaN],
  ['21,097', 'distanceM', 'km', 21_097],
  ['102,5', 'weightKg', 'km', 102.5],
  ['1,000', 'reps', 'km', 1000],
])('"%s" as %s, with distances in %s, is stored as %d', (text, field, unit, stored) => {
  expect(formatOf(field, unit).read(text)).toBe(stored);
});

test('metres never show three decimals, which an edit would turn into thousands', () => {
  expect(formatOf('distanceM', 'm').show(toStored(440, 'yd'))).toBe('402.34');
});
