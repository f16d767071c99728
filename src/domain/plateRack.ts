import { sortBy, unique } from 'remeda';
import type { Barbell } from './model';
import type { WeightUnit } from './units';

/** The sizes that plates are sold in, down to fractional ones. */
const SIZES: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5, 0.25],
};

/** Every size that the user might own, heaviest first, with the pairs that they do. */
export function plateRack({ plates }: Barbell, unit: WeightUnit): Barbell['plates'] {
  const weights = unique([...SIZES[unit], ...plates.map(({ weight }) => weight)]);
  return heaviestFirst(
    weights.map((weight) => plates.find((plate) => plate.weight === weight) ?? { weight, pairs: 0 }),
  );
}

export function withPairs(barbell: Barbell, weight: number, pairs: number): Barbell {
  const others = barbell.plates.filter((plate) => plate.weight !== weight);
  return { ...barbell, plates: heaviestFirst(pairs > 0 ? [...others, { weight, pairs }] : others) };
}

function heaviestFirst(plates: Barbell['plates']): Barbell['plates'] {
  return sortBy(plates, [(plate) => plate.weight, 'desc']);
}
