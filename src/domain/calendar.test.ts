import fc from 'fast-check';
import {
  addDays,
  dateOfDayNumber,
  daysBetween,
  formatWeek,
  startOfWeek,
  weekDates,
  weekdayOf,
  weekNumber,
} from './calendar';

const anyDate = fc.integer({ min: 0, max: 40_000 }).map(dateOfDayNumber);

test('a week is seven distinct days from the chosen first day, and holds the date', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: 0, max: 6 }), (date, weekStart) => {
      const dates = weekDates(startOfWeek(date, weekStart));
      expect(dates).toContain(date);
      expect(dates.map(weekdayOf)).toEqual([0, 1, 2, 3, 4, 5, 6].map((day) => (weekStart + day) % 7));
    }),
  );
});

test('shifting by days and counting them are opposites', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    }),
  );
});

test('@faults a week takes the number of its Thursday across New Year', () => {
  expect(weekNumber(startOfWeek('2027-01-03', 1))).toBe(53);
  expect(weekNumber(startOfWeek('2027-01-03', 0))).toBe(1);
  expect(weekNumber(startOfWeek('2027-01-01', 6))).toBe(53);
});

test('a week is written with its month once, or twice where it spans two', () => {
  expect(formatWeek('2027-01-04')).toBe('4–10 Jan');
  expect(formatWeek('2026-12-28')).toBe('28 Dec – 3 Jan');
});
