import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sumBy } from 'remeda';
import type { AmountField, Exercise, Measure } from '@/domain/model';
import type { Units } from '@/domain/units';
import { fieldsOf } from '@/domain/workout/sets';
import { TOUCH_SIZE } from '@/ui/tokens';
import { amountSpec } from '../amounts';
import { useStores } from '../useStores';

/** A distance has room for six digits and a point, as a watch records it. */
const FIELD_WIDTHS: Record<AmountField, number> = { weightKg: 76, reps: 56, distanceM: 84, durationSec: 84 };

/** What a row needs beside its fields: the margins, the set's mark, last time's figures and the tick. */
const OTHER_WIDTHS: Record<Measure, number> = { strength: 232, endurance: 220, time: 220 };
/** With less than this beside them, the fields shrink past what their figures need. */
const LEAST_OTHER_WIDTH = 130;

export interface Columns {
  exercise: Exercise;
  units: Units;
  fields: (ReturnType<typeof amountSpec> & {
    field: AmountField;
    size: { width: number } | { flex: number };
  })[];
  /** Where there is no room for its column, last time goes under the row. */
  hasLastColumn: boolean;
  /** Three fields on a small phone take smaller figures. */
  isTight: boolean;
}

/** How an exercise's sets are laid out. Call it in an observer. */
export function useColumns(exercise: Exercise): Columns {
  const { settings } = useStores();
  const { width, fontScale } = useWindowDimensions();
  const { system, weight, distance } = settings.unitsFor(exercise);
  return useMemo(() => {
    const units = { system, weight, distance };
    const fields = fieldsOf(exercise);
    const widthOf = (field: AmountField): number => FIELD_WIDTHS[field] * Math.max(1, fontScale);
    const spareWidth = width - sumBy(fields, widthOf);
    const hasLastColumn = spareWidth >= OTHER_WIDTHS[exercise.measure];
    return {
      exercise,
      units,
      hasLastColumn,
      isTight: spareWidth < LEAST_OTHER_WIDTH,
      fields: fields.map((field) => ({
        field,
        ...amountSpec(field, exercise, units),
        size: hasLastColumn ? { width: widthOf(field) } : { flex: widthOf(field) },
      })),
    };
  }, [exercise, system, weight, distance, width, fontScale]);
}

export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The mark's target reaches into the card's padding, which leaves its figure in line with the title.
  mark: {
    width: TOUCH_SIZE,
    marginLeft: -12,
    marginRight: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  last: { flex: 1, minWidth: 0 },
  end: { width: 48 },
});
