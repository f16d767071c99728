import { sortBy } from 'remeda';

/**
 * Offers `join` the pairs that fit, the best first, and leaves out whatever it has accepted before.
 * `misfit` is 0 for a perfect fit, and undefined for none.
 */
export function joinBestPairs<T>(
  firsts: readonly T[],
  seconds: readonly T[],
  misfit: (first: T, second: T) => number | undefined,
  join: (first: T, second: T) => boolean,
): void {
  const pairs = firsts.flatMap((first) =>
    seconds.flatMap((second) => {
      const score = misfit(first, second);
      return score === undefined ? [] : { first, second, score };
    }),
  );
  const taken = new Set<T>();
  for (const { first, second } of sortBy(pairs, ({ score }) => score)) {
    if (taken.has(first) || taken.has(second)) continue;
    taken.add(first);
    if (join(first, second)) taken.add(second);
  }
}
