import { sortBy } from 'remeda';
import type { Barbell, Settings } from './model';
import type { WeightUnit } from './units';

// Every weight here is in the barbell's own unit, the one printed on its plates.

function gymBarbell(bar: number, heaviest: number, lighter: number[]): Barbell {
  return {
    bar,
    plates: [{ weight: heaviest, pairs: 10 }, ...lighter.map((weight) => ({ weight, pairs: 2 }))],
  };
}

const STANDARD_BARBELLS: Record<WeightUnit, Barbell> = {
  kg: gymBarbell(20, 25, [20, 15, 10, 5, 2.5, 1.25]),
  lb: gymBarbell(45, 45, [35, 25, 10, 5, 2.5]),
};

/** The user's own bar and plates in that unit, or else a standard gym's. */
export function barbellFor(settings: Pick<Settings, 'barbells'>, unit: WeightUnit): Barbell {
  return settings.barbells?.[unit] ?? STANDARD_BARBELLS[unit];
}

/** Whole thousandths add up exactly, as decimals do not. */
const thousandths = (weight: number): number => Math.round(weight * 1000);

/** The plates on one side, by the total weight that they make in thousandths. */
type Loadings = Map<number, number[]>;

const loadingsByBarbell = new WeakMap<Barbell, Loadings>();

/** Tries every combination: with few pairs, taking the heaviest plate that fits can miss a weight. */
function findLoadings({ bar, plates }: Barbell): Loadings {
  const loadings: Loadings = new Map([[thousandths(bar), []]]);
  // Later combinations overwrite earlier ones, so the one with the most heavy plates stays.
  for (const { weight, pairs } of sortBy(plates, (plate) => plate.weight)) {
    const lighter = [...loadings];
    for (let count = 1; count <= pairs; count++) {
      const stack = Array<number>(count).fill(weight);
      for (const [total, side] of lighter) {
        loadings.set(total + 2 * count * thousandths(weight), stack.concat(side));
      }
    }
  }
  return loadings;
}

function loadingsOf(barbell: Barbell): Loadings {
  const loadings = loadingsByBarbell.get(barbell) ?? findLoadings(barbell);
  loadingsByBarbell.set(barbell, loadings);
  return loadings;
}

/** The plates for each side, heaviest first. Empty for the bar alone, and null when they cannot make the weight. */
export function platesPerSide(weight: number, barbell: Barbell): number[] | null {
  return loadingsOf(barbell).get(thousandths(weight)) ?? null;
}

/** The closest weight that the bar and plates can make; of two equally close, the lighter. */
export function nearestLoadable(weight: number, barbell: Barbell): number {
  const loadings = loadingsOf(barbell);
  const wanted = thousandths(weight);
  if (loadings.has(wanted)) return wanted / 1000;
  let nearest = thousandths(barbell.bar);
  for (const total of loadings.keys()) {
    const gain = Math.abs(nearest - wanted) - Math.abs(total - wanted);
    if (gain > 0 || (gain === 0 && total < nearest)) nearest = total;
  }
  return nearest / 1000;
}
