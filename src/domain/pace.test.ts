import { formatPace, paceOf } from './pace';
import { toStored } from './units';

test('each sport has its own unit of pace', () => {
  const pace = (distanceM: number, durationSec: number) => paceOf({ distanceM, durationSec })!;
  expect(formatPace(299.6, 'perKm', 'metric')).toBe('5:00/km');
  expect(formatPace(pace(toStored(6, 'mi'), 3600), 'perKm', 'imperial')).toBe('10:00/mi');
  expect(formatPace(pace(toStored(200, 'yd'), 210), 'per100', 'imperial')).toBe('1:45/100 yd');
  expect(formatPace(pace(2000, 440), 'per500', 'imperial')).toBe('1:50/500 m');
  expect(formatPace(pace(45_000, 5400), 'speed', 'metric')).toBe('30 km/h');
});

test('there is no pace without a distance', () => {
  expect(paceOf({ distanceM: 0, durationSec: 600 })).toBeNull();
});
