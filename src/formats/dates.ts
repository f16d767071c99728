import { once, uniqueBy } from 'remeda';
import type { Answers, Start } from '@/domain/transfer/imported';
import { dateOnClock } from '@/domain/transfer/zone';
import { withAsciiDigits } from './digits';
import { monthFinderFor, wordsIn } from './months';

const DAY_MS = 86_400_000;
const LONGEST_DATE = 80;
const MOST_SPELLINGS = 200;
/** Spreadsheets count days from 30 December 1899. */
const SERIAL_OF_1970 = 25_569;
const BUDDHIST_ERA = 543;

const ISO = /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d):(\d\d)(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?$/;
const SERIAL = /^[2-7]\d{4}([.,]\d+)?$/;
const TIME = /(\d\d?)(?::| ?h ?|[時时시] ?)(\d\d?)(?:(?:[:分분]| min) ?(\d\d?)(?:[.,]\d+)?)?/;
const DOTTED_TIME = /\s(\d\d?)\.(\d\d)(?:\.(\d\d))?(?=\D*$)/;
const OFFSET = /^\s*(?:(?:UTC|GMT)?([+-]\d\d?(?::?\d\d)?)|(Z|UTC|GMT))$/i;
const MORNING = /(?:^|[^a-z])a\.? ?m\b|上午|凌晨|清晨|早上|午前|오전|π\.μ|ÖÖ|\b(SA|PG)\b|ночи|утра| ص/i;
const AFTERNOON = /(?:^|[^a-z])p\.? ?m\b|下午|中午|晚上|午後|오후|μ\.μ|ÖS|\b(CH|PTG)\b| дня|вечера| م$/i;
const NUMBERED_MONTH = /(\d\d?) ?[月월]|\b(?:thg|th|tháng) ?(\d\d?)/i;

/** A clock's reading, counted as if it were UTC. */
export interface Moment {
  wallMs: number;
  hasTime: boolean;
  offsetMs?: number;
}

/** A date taken apart, before it is known which number is which. */
interface Parts {
  numbers: number[];
  month?: number;
  words: string[];
  hasDots: boolean;
  timeMs?: number;
  offsetMs?: number;
}

function offsetOf(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d?):?(\d\d)?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

function timeOf(hour: number, minute: number, second: number): number {
  return hour > 24 || minute > 59 || second > 60 ? NaN : ((hour * 60 + minute) * 60 + second) * 1000;
}

function partsOf(cell: string): Parts {
  const text = withAsciiDigits(cell.slice(0, LONGEST_DATE)).trim();
  const time = TIME.exec(text) ?? DOTTED_TIME.exec(text);
  const after = time ? text.slice(time.index + time[0].length) : '';
  const offset = OFFSET.exec(after);
  const date = time ? `${text.slice(0, time.index)} ${offset ? '' : after}` : text;
  const month = NUMBERED_MONTH.exec(date);
  const parts: Parts = {
    numbers: (date.replace(NUMBERED_MONTH, ' ').match(/\d+/g) ?? []).map(Number),
    month: month ? Number(month[1] ?? month[2]) : undefined,
    words: wordsIn(date),
    hasDots: /\d\. ?\d/.test(date),
    offsetMs: offsetOf(offset?.[1] ?? offset?.[2]),
  };
  if (!time) return parts;
  const hour = Number(time[1]);
  const hourOfDay = AFTERNOON.test(text) ? (hour % 12) + 12 : MORNING.test(text) ? hour % 12 : hour;
  return { ...parts, timeMs: timeOf(hourOfDay, Number(time[2]), Number(time[3] ?? 0)) };
}

function momentOf(
  year: number,
  month: number,
  day: number,
  timeMs?: number,
  offsetMs?: number,
): Moment | null {
  const fullYear = year < 100 ? year + (year < 70 ? 2000 : 1900) : year > 2500 ? year - BUDDHIST_ERA : year;
  const midnight = new Date(Date.UTC(fullYear, month - 1, day));
  const isReal = midnight.getUTCMonth() === month - 1 && midnight.getUTCDate() === day;
  if (!isReal || fullYear < 1970 || fullYear > 2100 || Number.isNaN(timeMs)) return null;
  return { wallMs: midnight.getTime() + (timeMs ?? 0), hasTime: timeMs !== undefined, offsetMs };
}

/** Reads the spelling that machines write: `2027-01-05T18:30:00Z`. */
export function parseIsoMoment(text: string): Moment | null {
  const match = ISO.exec(text);
  if (!match) return null;
  const timeMs = timeOf(Number(match[4]), Number(match[5]), Number(match[6]));
  return momentOf(Number(match[1]), Number(match[2]), Number(match[3]), timeMs, offsetOf(match[7]));
}

function parseSerial(text: string): Moment {
  const days = Number(text.replace(',', '.')) - SERIAL_OF_1970;
  return { wallMs: Math.round((days * DAY_MS) / 1000) * 1000, hasTime: !Number.isInteger(days) };
}

export function looksLikeDate(text: string): boolean {
  if (SERIAL.test(text)) return true;
  const { numbers, words } = partsOf(text);
  const isNamed = numbers.length === 2 && words.length > 0 && numbers.some((number) => number >= 1970);
  return numbers.length === 3 || isNamed;
}

/** The order of day and month, where the column itself settles it. */
function orderShownBy(column: readonly Parts[]): Answers['dateOrder'] | undefined {
  const dates = column.filter(({ numbers }) => numbers.length === 3 && (numbers[0] ?? 0) <= 31);
  const dayFirst = dates.filter(({ numbers }) => (numbers[0] ?? 0) > 12).length;
  const monthFirst = dates.filter(({ numbers }) => (numbers[1] ?? 0) > 12).length;
  if (dayFirst !== monthFirst) return dayFirst > monthFirst ? 'dayFirst' : 'monthFirst';
  return dates.every(({ hasDots }) => hasDots) ? 'dayFirst' : undefined;
}

/**
 * Reads the dates of one column, in any spelling and language. The column as a whole settles the language
 * and the order of day and month; `askOrder` is called only where it cannot.
 */
export function dateReader(
  allCells: () => readonly string[],
  askOrder: (example: string) => Answers['dateOrder'],
): (text: string) => Moment | null {
  const column = once(() => new Map(Array.from(new Set(allCells()), (cell) => [cell, partsOf(cell)])));
  const shownOrder = once(() => orderShownBy([...column().values()]));
  const findMonth = once(() => {
    const named = [...column().values()].filter(({ numbers }) => numbers.length === 2);
    const spellings = uniqueBy(named, ({ words }) => words.join(' ')).slice(0, MOST_SPELLINGS);
    return monthFinderFor(spellings.map(({ words }) => words));
  });

  function parse(text: string): Moment | null {
    if (SERIAL.test(text)) return parseSerial(text);
    const { numbers, month, words, timeMs, offsetMs } = column().get(text) ?? partsOf(text);
    const [first = 0, second = 0, third = 0] = numbers;
    if (numbers.length === 2) {
      const [year, day] = first > 31 ? [first, second] : [second, first];
      return momentOf(year, month ?? findMonth()(words) ?? 0, day, timeMs, offsetMs);
    }
    if (numbers.length !== 3) return null;
    if (first > 31) return momentOf(first, second, third, timeMs, offsetMs);
    const isDayFirst = first === second || (shownOrder() ?? askOrder(text)) === 'dayFirst';
    return momentOf(third, isDayFirst ? second : first, isDayFirst ? first : second, timeMs, offsetMs);
  }

  // Every set of a workout repeats its date.
  let last: { text: string; moment: Moment | null } = { text: '', moment: null };
  return (text) => {
    if (text !== last.text) last = { text, moment: parseIsoMoment(text) ?? parse(text) };
    return last.moment;
  };
}

/** `unmarked` says what the format means by a time with no offset. Only a real offset gives the local date. */
export function startOf({ wallMs, hasTime, offsetMs }: Moment, unmarked: 'local' | 'utc'): Start {
  if (!hasTime) return { date: dateOnClock(wallMs) };
  if (offsetMs) return { date: dateOnClock(wallMs), utcMs: wallMs - offsetMs };
  return offsetMs === 0 || unmarked === 'utc' ? { utcMs: wallMs } : { wallMs };
}

export function secondsFrom(start: Moment, end: Moment): number {
  return (end.wallMs - (end.offsetMs ?? 0) - start.wallMs + (start.offsetMs ?? 0)) / 1000;
}
