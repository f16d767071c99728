import fc from 'fast-check';
import { formatClock, formatDuration, maskClock, parseClock } from './duration';

test('a clock time reads back as written, and as its digits typed one by one', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 360_000 }), (seconds) => {
      const clock = formatClock(seconds);
      const typed = [...clock.replaceAll(':', '')].reduce((text, digit) => maskClock(text + digit), '');
      expect([parseClock(clock), typed]).toEqual([seconds, clock]);
    }),
  );
});

test('deleting the last digit empties the field', () => {
  expect(maskClock(maskClock('0:45'.slice(0, -1)).slice(0, -1))).toBe('');
});

test.each([
  ['90', 90],
  ['2430', 1470],
  ['24.30', 1470],
  ['', null],
  ['soon', NaN],
  ['-5', NaN],
])('"%s" is %s seconds', (text, seconds) => expect(parseClock(text)).toBe(seconds));

test.each([
  [90, '90 s'],
  [2700, '45 min'],
  [1471, '24:31'],
  [5400, '1 h 30 min'],
])('%d seconds is "%s"', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});
