import { formatClock, maskClock, parseClock } from '@/domain/duration';
import { fieldValue, parseDecimal, roundTo, toStored, type Unit } from '@/domain/units';

/** How a stored number is shown in a field, and read back. */
export interface NumberFormat {
  inputMode: 'numeric' | 'decimal';
  show: (value: number) => string;
  /** Null for blank, and NaN for text that is no number. */
  read: (text: string) => number | null;
  /** Tidies the text as it is typed. */
  mask?: (text: string) => string;
}

export const wholeFormat: NumberFormat = { inputMode: 'numeric', show: String, read: parseDecimal };

export const decimalFormat: NumberFormat = { ...wholeFormat, inputMode: 'decimal' };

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
    decimalFormat,
    (stored) => fieldValue(stored, unit),
    (typed) => toStored(typed, unit),
  );
}
