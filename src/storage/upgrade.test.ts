import { migrate, NewerFormatError, type Migration } from './migrations';
import { upgradeBatch } from './upgrade';

const renameTitles: Migration = ({ workouts, aims, ...data }) => ({
  ...data,
  goals: aims,
  workouts: (workouts as { title: string }[]).map(({ title, ...workout }) => ({ ...workout, name: title })),
});

test('data goes through the migrations from its own format on, and newer data through none', () => {
  const chain: Migration[] = [(data) => ({ ...data, first: true }), (data) => ({ ...data, second: true })];
  expect(migrate({}, 1, chain)).toEqual({ first: true, second: true });
  expect(migrate({}, 2, chain)).toEqual({ second: true });
  expect(() => migrate({}, 4, chain)).toThrow(NewerFormatError);
});

test('@faults an upgrade rewrites collections and days in one batch, and leaves what it cannot parse', () => {
  const stored = new Map([
    ['aims', '[1]'],
    ['day/2027-01-05', '[{"date":"2027-01-05","title":"Legs"}]'],
    ['day/2027-01-06', '[{"date":"20'],
    ['setAside/x', 'kept'],
  ]);
  expect(Object.fromEntries(upgradeBatch(stored, 1, [renameTitles]))).toEqual({
    aims: null,
    goals: '[1]',
    'day/2027-01-05': '[{"date":"2027-01-05","name":"Legs"}]',
    meta: '{"format":1}',
  });
});
