import fc from 'fast-check';
import { dayNumber } from '@/domain/calendar';
import { fitLabels, nearest, plotOf } from './axes';
import { dateTicks } from './dateTicks';

const tickLabels = (axis: Parameters<typeof plotOf>[2]) =>
  plotOf(300, 160, axis).yTicks.map(({ label }) => label);

it('labels round values, in few characters', () => {
  expect(tickLabels({ extent: [0, 57_300] })).toEqual(['0', '20k', '40k', '60k']);
  expect(tickLabels({ extent: [0, 1], ticks: 'whole' })).toEqual(['0', '1']);
});

it('labels times at round minutes and seconds', () => {
  expect(tickLabels({ extent: [6300, 6599], ticks: 'clock' })).toEqual([
    '1:44:00',
    '1:46:00',
    '1:48:00',
    '1:50:00',
  ]);
  expect(tickLabels({ extent: [320, 410], ticks: 'clock' })).toEqual([
    '5:00',
    '5:30',
    '6:00',
    '6:30',
    '7:00',
  ]);
});

it('fits any times between two to six ticks', () => {
  const seconds = fc.integer({ min: 10, max: 400_000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(
      seconds,
      fc.oneof(fc.constant(0), fc.nat(9), seconds),
      fc.constantFrom(124, 190),
      (low, span, height) => {
        const { y, top, bottom, yTicks } = plotOf(260, height, { extent: [low, low + span], ticks: 'clock' });
        expect(yTicks.length).toBeGreaterThanOrEqual(2);
        expect(yTicks.length).toBeLessThanOrEqual(6);
        expect(y(low)).toBeLessThanOrEqual(bottom + 0.01);
        expect(y(low + span)).toBeGreaterThanOrEqual(top - 0.01);
      },
    ),
  );
});

it('fits any values, a single one included, inside the plot and between at least two ticks', () => {
  const value = fc.integer({ min: 0, max: 1e8 }).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(value, fc.oneof(fc.constant(0), value), fc.boolean(), (low, span, reversed) => {
      const { y, top, bottom, yTicks } = plotOf(260, 160, { extent: [low, low + span], reversed });
      expect(yTicks.length).toBeGreaterThanOrEqual(2);
      for (const each of [low, low + span]) {
        expect(y(each)).toBeGreaterThanOrEqual(top - 0.01);
        expect(y(each)).toBeLessThanOrEqual(bottom + 0.01);
      }
    }),
  );
});

it('pulls labels in from the edges, and drops the later of two that touch', () => {
  const labels = [
    { x: 0, label: '1 Nov' },
    { x: 300, label: '31 Jan' },
    { x: 270, label: 'Today' },
  ];
  expect(fitLabels(labels, 0, 300)).toEqual([
    { x: 16, label: '1 Nov' },
    { x: 280.8, label: '31 Jan' },
  ]);
});

it('finds the nearest value, and the last of those in one place', () => {
  expect(nearest([10, 50, 50, 90], 45)).toBe(2);
  expect(nearest([10, 50, 90], -5)).toBe(0);
});

it('names days on a short axis, and months on a long one', () => {
  const labels = (from: string, to: string) =>
    dateTicks([dayNumber(from), dayNumber(to)], '2027-01-06').map(({ label }) => label);
  expect(labels('2026-11-01', '2027-01-31')).toEqual(['1 Nov', '31 Jan', 'Today', '17 Dec']);
  expect(labels('2017-01-06', '2027-01-06')).toEqual(['Jan 2017', 'Today', 'Jan 2022']);
});
