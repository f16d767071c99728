import { withAsciiDigits } from '../digits';

export type DecimalMark = '.' | ',';

const PLAIN = /^-?\d+(\.(\d\d?|\d{4,}))?$/;
/** "1,250" and "1.250" are each a thousand and more in some countries, and little more than one in others. */
const AMBIGUOUS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^-?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d+))?$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const NO_VALUE = /^[-–—:]*$/;
const LONGEST_NUMBER = 40;

/** The decimal mark that a cell proves, if it proves one. */
export function decimalMarkIn(cell: string): DecimalMark | undefined {
  return AMBIGUOUS.test(cell) ? undefined : (/^-?\d+([.,])\d+$/.exec(cell)?.[1] as DecimalMark | undefined);
}

/** Blank is null, and anything else that is no number is NaN. With no `decimalMark`, "1.250" is 1250. */
export function parseNumber(cell: string, decimalMark?: () => DecimalMark): number | null {
  if (cell === '') return null;
  if (cell.length > LONGEST_NUMBER) return NaN;
  if (PLAIN.test(cell)) return Number(cell);
  const text = withAsciiDigits(cell)
    .replace(/[\s'’]/g, '')
    .replace('−', '-');
  if (NO_VALUE.test(text)) return null;
  const grouped = GROUPED.exec(text);
  if (grouped && !(AMBIGUOUS.test(text) && grouped[1] === decimalMark?.())) {
    return Number(text.replaceAll(grouped[1] ?? '', '').replace(',', '.'));
  }
  const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : NaN;
}

const CLOCK = /^(?:(\d+):)?(\d+):(\d\d?(?:[.,]\d+)?)(?: ?([AP])M)?$/i;
const UNIT_SECONDS: [RegExp, number][] = [
  [/^(h|st|س|[uto]|godz|sa|ч|год|時|时|小|시)/, 3600],
  [/^(m|dk|د|dak|м|хв|分|분)/, 60],
  [/^(s|с|ث|秒|초)/, 1],
  [/^(d|j|д|日|天|일)/, 86_400],
];

function parseClockTime([, hours = '0', minutes, seconds = '', half]: RegExpExecArray): number {
  // A spreadsheet shows 0:25:00 as a time of day, 12:25:00 AM.
  const wholeHours = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return wholeHours * 3600 + Number(minutes) * 60 + Number(seconds.replace(',', '.'));
}

/** "1:34:56", "3:21,9" or "2h 38m" in any language, in seconds. Anything else, a bare number too, is NaN. */
export function parseSpelledDuration(cell: string): number {
  if (cell.length > LONGEST_NUMBER) return NaN;
  const text = withAsciiDigits(cell);
  const clock = CLOCK.exec(text);
  if (clock) return parseClockTime(clock);
  if (!/^(\d+ ?[^\d\s.,:-]+\.? ?)+$/.test(text)) return NaN;
  let total = 0;
  for (const [, count, unit = ''] of text.toLowerCase().matchAll(/(\d+) ?(\D+)/g)) {
    total += Number(count) * (UNIT_SECONDS.find(([spelling]) => spelling.test(unit))?.[1] ?? NaN);
  }
  return total;
}
