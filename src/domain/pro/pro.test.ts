import fc from 'fast-check';
import { FREE_LIMIT, hasFreePlace, limitExceededBy } from './limits';
import { holdsPro } from './status';

const category = (id: number) => ({ id: String(id), name: `Category ${id}` });
const categories = (count: number) => Array.from({ length: count }, (_, id) => category(id));
const having = (count: number) => () => categories(count);

describe('the free limit', () => {
  test('lets in a fifth and stops a sixth', () => {
    expect(limitExceededBy(having(4), { categories: categories(5) })).toBeUndefined();
    expect(limitExceededBy(having(5), { categories: categories(6) })).toBe('categories');
  });

  test('stops several at once that would pass it', () => {
    expect(limitExceededBy(having(3), { categories: categories(6) })).toBe('categories');
  });

  test('lets what is already over it be edited and deleted, but not swapped for something new', () => {
    const renamed = categories(8).map((item) => ({ ...item, name: `${item.name}!` }));
    expect(limitExceededBy(having(8), { categories: renamed })).toBeUndefined();
    expect(limitExceededBy(having(8), { categories: categories(7) })).toBeUndefined();
    expect(limitExceededBy(having(8), { categories: [...categories(7), category(99)] })).toBe('categories');
  });

  test('gives the same answer on opening an editor as on saving', () => {
    fc.assert(
      fc.property(fc.nat(FREE_LIMIT * 2), (count) => {
        const isRefused = limitExceededBy(having(count), { categories: categories(count + 1) }) !== undefined;
        expect(hasFreePlace(count)).toBe(!isRefused);
      }),
    );
  });
});

describe('PRO', () => {
  const checked = { isPro: true, proCheckedAt: '2027-01-10T12:00:00.000Z' };

  test.each([
    ['2027-01-17T12:00:00.000Z', true],
    ['2027-01-17T12:00:01.000Z', false],
    ['2027-01-03T12:00:00.000Z', true],
    ['2027-01-03T11:59:59.000Z', false],
  ])('checked on 10 January holds at %s: %s', (now, holds) => {
    expect(holdsPro(checked, now)).toBe(holds);
  });

  test('needs a check that said yes', () => {
    expect(holdsPro({ ...checked, isPro: false }, checked.proCheckedAt)).toBe(false);
    expect(holdsPro({ isPro: true, proCheckedAt: null }, checked.proCheckedAt)).toBe(false);
  });
});
