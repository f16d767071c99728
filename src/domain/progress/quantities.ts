import { formatHours } from '../duration';
import { formatNumber, fromStored, roundTo, type Units } from '../units';
import type { Quantity } from './totals';

export interface QuantityScale {
  unit: string;
  /** From seconds, metres, kilograms or load to `unit`. */
  toShown: (stored: number) => number;
  format: (stored: number) => string;
}

/** How totals of a quantity are drawn and written. */
export function scaleOf(quantity: Quantity, units: Units): QuantityScale {
  if (quantity === 'time') return { unit: 'h', toShown: (seconds) => seconds / 3600, format: formatTime };
  if (quantity === 'load') {
    return {
      unit: 'effort × min',
      toShown: (load) => load,
      format: (load) => formatNumber(Math.round(load)),
    };
  }
  const [unit, step] = quantity === 'distance' ? [units.distance, 0.1] : [units.weight, 1];
  const toShown = (stored: number): number => fromStored(stored, unit);
  return { unit, toShown, format: (stored) => `${formatNumber(roundTo(toShown(stored), step))} ${unit}` };
}

/** Minutes stop mattering at a hundred hours. */
function formatTime(seconds: number): string {
  return formatHours(seconds < 100 * 3600 ? seconds : roundTo(seconds, 3600));
}
