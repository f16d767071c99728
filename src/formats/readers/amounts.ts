import type { Amounts } from '@/domain/model';
import type { Column, Table } from '../table/Table';

/** Some layouts head a column with nothing but its unit. */
export const WEIGHT = ['weight', 'kg', 'lbs', 'lb'];
const DISTANCE = ['distance', 'km', 'mi'];

/** FitNotes 2 has a column for kilograms and one for pounds, and a row may fill only one. */
function weightColumn(table: Table): Column<number | null> {
  const first = table.quantity('weight', WEIGHT, 'weight unit');
  const lastAt = table.header.findLastIndex(({ name, unit }) => name === 'weight' && unit);
  if (lastAt <= table.indexOf(WEIGHT)) return first;
  const last = table.quantity('weight', lastAt);
  return (row) => {
    const weight = first(row);
    return weight || (last(row) ?? weight);
  };
}

/** A set's four amounts. Gym apps agree on the names of their columns, but for the time's. */
export function amountsColumn(table: Table, timeName: string): Column<Amounts> {
  const reps = table.number('reps');
  const weight = weightColumn(table);
  const distance = table.quantity('distance', DISTANCE, 'distance unit');
  const time = table.duration(timeName);
  return (row) => ({
    reps: reps(row),
    weightKg: weight(row),
    distanceM: distance(row),
    durationSec: time(row),
  });
}

/** Gym apps write 0 for "no value". Only 0 reps of a real weight means something: a missed lift. */
export function withoutZeros({ reps, weightKg, distanceM, durationSec }: Amounts): Amounts {
  return {
    reps: reps === 0 && weightKg && !distanceM && !durationSec ? 0 : reps || null,
    weightKg: weightKg || null,
    distanceM: distanceM || null,
    durationSec: durationSec || null,
  };
}
