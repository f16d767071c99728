import { formatClock, maskClock, parseClock } from '@/domain/duration';
import type { GoalUnit } from '@/domain/model';
import { fieldValue, parseDecimal, parseGrouped, roundTo, toStored, type Unit } from '@/domain/units';

/** How a stored number is shown in a field, and read back. */
export interface NumberFormat {
  inputMode: 'numeric' | 'decimal';
  show: (value: number) => string;
  /** Null for blank, and NaN for text that is no number. */
  read: (text: string) => number | null;
  /** Tidies the text as it is typed. */
  mask?: (text: string) => string;
}

export const wholeFormat: NumberFormat = { inputMode: 'numeric', show: String, read: parseGrouped };

export const decimalFormat: NumberFormat = { inputMode: 'decimal', show: String, read: parseDecimal };

/** For amounts that run to thousands. It never shows three decimals, which it would read back as thousands. */
export const thousandsFormat: NumberFormat = {
  inputMode: 'decimal',
  show: (value) => String(roundTo(value, 0.01)),
  read: parseGrouped,
};

const SMALL_UNITS = new Set<Unit | GoalUnit>(['m', 'yd', 'ft', 'min']);

/** "1,500" is thousands of metres, and "21,097" a half marathon in kilometres. */
export function typedFormat(unit: Unit | GoalUnit): NumberFormat {
  return SMALL_UNITS.has(unit) ? thousandsFormat : decimalFormat;
}

export const clockFormat: NumberFormat = {
  inputMode: 'numeric',
  show: formatClock,
  read: parseClock,
  mask: maskClock,
};

/** `format`, for a value that is typed in one scale and stored in another. */
export function convertedFormat(
  format: NumberFormat,
  toShown: (stored: number) => number,
  toKept: (typed: number) => number,
): NumberFormat {
  return {
    ...format,
    show: (stored) => format.show(roundTo(toShown(stored), 0.0001)),
    read: (text) => {
      const typed = format.read(text);
      return typed === null ? null : toKept(typed);
    },
  };
}

/** Typed in `unit`, and stored in kilograms or metres. */
export function unitFormat(unit: Unit): NumberFormat {
  return convertedFormat(
    typedFormat(unit),
    (stored) => fieldValue(stored, unit),
    (typed) => toStored(typed, unit),
  );
}
