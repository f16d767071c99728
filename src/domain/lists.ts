interface HasId {
  id: string;
}

/** Makes an id for a new record. Rules take it as an argument, so that they stay pure. */
export type NewId = () => string;

export function updateById<T extends HasId>(items: readonly T[], id: string, update: (item: T) => T): T[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function removeById<T extends HasId>(items: readonly T[], id: string): T[] {
  return items.filter((item) => item.id !== id);
}

/** Replaces the item with the same id, or adds it at the end. */
export function upsert<T extends HasId>(items: readonly T[], item: T): T[] {
  return items.some(({ id }) => id === item.id) ? updateById(items, item.id, () => item) : [...items, item];
}

export function insertAt<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
