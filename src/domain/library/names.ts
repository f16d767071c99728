import { sortBy } from 'remeda';
import { LIMITS } from '../model';
import { nameKey } from '../text';

/** "Squat copy", then "Squat copy 2": the first that is free, shortened to fit if need be. */
export function copyName(name: string, takenNames: readonly string[]): string {
  const taken = new Set(takenNames.map(nameKey));
  for (let count = 1; ; count++) {
    const ending = count === 1 ? ' copy' : ` copy ${count}`;
    const candidate = name.slice(0, LIMITS.nameLength - ending.length).trimEnd() + ending;
    if (!taken.has(nameKey(candidate))) return candidate;
  }
}

export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  // `sortBy` would work each key out again at every comparison.
  const keyed = items.map((item) => ({ item, key: nameKey(item.name) }));
  return sortBy(keyed, ({ key }) => key).map(({ item }) => item);
}
