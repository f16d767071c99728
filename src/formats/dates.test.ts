import fc from 'fast-check';
import { range } from 'remeda';
import { dateReader } from './dates';
import { parseNumber, parseSpelledDuration } from './table/numbers';

function readAll(cells: string[], ask: () => 'dayFirst' | 'monthFirst' = jest.fn()) {
  const read = dateReader(() => cells, ask);
  return cells.map((cell) => {
    const moment = read(cell);
    return moment && new Date(moment.wallMs).toISOString().slice(0, 16);
  });
}

test.each(
  'en-US en-GB de fr fr-CA es pt it nl pl ru uk tr sv da fi cs hu el he th ja ko zh zh-TW vi'.split(' '),
)('reads a year of dates as %s writes them', (locale) => {
  const moments = range(0, 24).map((step) => new Date(Date.UTC(2025, step % 12, 3 + step, step, 7)));
  for (const dateStyle of ['medium', 'long'] as const) {
    const format = new Intl.DateTimeFormat(locale, { dateStyle, timeStyle: 'medium', timeZone: 'UTC' });
    expect(readAll(moments.map((moment) => format.format(moment)))).toEqual(
      moments.map((moment) => moment.toISOString().slice(0, 16)),
    );
  }
});

test.each([
  ['17 Fev 2025, 12:36', '2025-02-17T12:36'],
  ['15 9月 2025, 07:48', '2025-09-15T07:48'],
  ['03. Mrz 25', '2025-03-03T00:00'],
  ['Jun 14, 2026, 12:52 AM', '2026-06-14T00:52'],
  ['45658.75', '2025-01-01T18:00'],
  ['2025-02-30 10:00:00', null],
  ['2025-01-01 25:61', null],
  ['Total', null],
])('%s is %s', (cell, expected) => {
  expect(readAll([cell])).toEqual([expected]);
});

test('one language holds for the whole column', () => {
  expect(readAll(['1 lip 2025', '1 paź 2025'])[0]).toBe('2025-07-01T00:00');
  expect(readAll(['1 lip 2025', '1 ožu 2025'])[0]).toBe('2025-06-01T00:00');
});

test('the order of day and month is asked only where no date shows it', () => {
  const ask = jest.fn(() => 'monthFirst' as const);
  expect(readAll(['5/2/2025 16:42', '25/2/2025 9:00'], ask)[0]).toBe('2025-02-05T16:42');
  expect(ask).not.toHaveBeenCalled();
  expect(readAll(['5/2/2025 16:42'], ask)).toEqual(['2025-05-02T16:42']);
  expect(ask).toHaveBeenCalledWith('5/2/2025 16:42');
});

test('a number comes back from any country’s spelling', () => {
  const spelling = fc.constantFrom(['en-US', '.'], ['de', ','], ['fr', ','], ['de-CH', '.']);
  fc.assert(
    fc.property(fc.nat(9_999_999_999), spelling, (thousandths, [locale, mark]) => {
      const value = thousandths / 1000;
      expect(parseNumber(value.toLocaleString(locale), () => mark as '.' | ',')).toBe(value);
    }),
  );
});

test.each([
  ['2h 38m', 9480],
  ['1 Std. 5 Min.', 3900],
  ['1時間5分', 3900],
  ['20s', 20],
  ['00:04:33,1', 273.1],
  ['12:25:00 AM', 1500],
  ['soon', NaN],
])('%s lasts %d seconds', (cell, seconds) => {
  expect(parseSpelledDuration(cell)).toBe(seconds);
});
