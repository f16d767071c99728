import { once, range } from 'remeda';
import { foldText } from '@/domain/transfer/foldText';

/** Where two languages explain a file equally well, the earlier one is taken. */
const LANGUAGES = (
  'en es pt de fr it nl pl ru tr sv da nb fi cs sk uk hu ro el ca id ms hr sl sr sr-Latn bg et lv lt ' +
  'he ar th hi is gl eu fil af'
).split(' ');

const STYLES: Intl.DateTimeFormatOptions[] = [
  { month: 'short' },
  { month: 'long' },
  // Many languages inflect the month after a day.
  { month: 'short', day: 'numeric' },
  { month: 'long', day: 'numeric' },
];

/** Short forms that apps and spreadsheets write, and Intl's tables lack. */
const OTHER_SPELLINGS = new Map([
  ['mrz', 'marz'],
  ['janner', 'januar'],
  ['agt', 'agustus'],
]);

/** The month, from 1, that one of a date's words names. */
export type MonthFinder = (words: readonly string[]) => number | undefined;

export function wordsIn(text: string): string[] {
  return foldText(text.replace(/([\u0e00-\u0e7f])\./g, '$1'))
    .split(/[\s\d.,/:'’׳॰()-]+/)
    .filter(Boolean);
}

function monthFinder(language: string): MonthFinder {
  const formats = STYLES.map(
    (style) => new Intl.DateTimeFormat(language, { ...style, timeZone: 'UTC', calendar: 'gregory' }),
  );
  const names = range(0, 12).map((month) =>
    formats.flatMap((format) => wordsIn(format.format(Date.UTC(2020, month, 15)))),
  );
  const onlyMonth = (fits: (name: string) => boolean): number | undefined => {
    const months = names.flatMap((forms, month) => (forms.some(fits) ? [month + 1] : []));
    return months.length === 1 ? months[0] : undefined;
  };
  const monthOf = (word: string): number | undefined =>
    onlyMonth((name) => name === word) ??
    (word.length >= 3 ? onlyMonth((name) => name.startsWith(word)) : undefined);
  // From the end, as a weekday comes first and can look like a month: "mar. 5 janv."
  return (words) =>
    words.map((word) => monthOf(OTHER_SPELLINGS.get(word) ?? word)).findLast((month) => month !== undefined);
}

const finders = LANGUAGES.map((language) => once(() => monthFinder(language)));

/** One language for the whole file, since "lip" is July in Polish and June in Croatian. */
export function monthFinderFor(wordLists: readonly (readonly string[])[]): MonthFinder {
  let best = { finder: (() => undefined) as MonthFinder, explained: 0 };
  for (const load of finders) {
    if (best.explained === wordLists.length) break;
    const finder = load();
    const explained = wordLists.filter((words) => finder(words) !== undefined).length;
    if (explained > best.explained) best = { finder, explained };
  }
  return best.finder;
}
