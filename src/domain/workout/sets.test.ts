import { freshSet, newSet } from './sets';

const newId = () => 'id';

test.each(['planned', 'done'] as const)(
  'a copy of what was %s drops a split that is in no field',
  (basis) => {
    const wallBalls = newSet(newId, { reps: 100, durationSec: 340, done: true, planned: { reps: 100 } });
    expect(freshSet(wallBalls, newId, basis)).toMatchObject({ reps: 100, durationSec: null });
    const run = newSet(newId, {
      distanceM: 1000,
      durationSec: 280,
      done: true,
      planned: { distanceM: 1000 },
    });
    expect(freshSet(run, newId, basis)).toMatchObject({ distanceM: 1000, durationSec: 280 });
  },
);
