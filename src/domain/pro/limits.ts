export const FREE_LIMIT = 5;

/** The only things that the free tier limits. Built-in items are not stored, so they never count. */
export const LIMITED_KINDS = ['templates', 'types', 'categories', 'goals'] as const;
export type LimitedKind = (typeof LIMITED_KINDS)[number];

export const LIMIT_NAMES: Record<LimitedKind, string> = {
  templates: 'workout templates',
  types: 'workout types',
  categories: 'categories',
  goals: 'goals',
};

type Items = readonly { id: string }[];

export function hasFreePlace(count: number): boolean {
  return count < FREE_LIMIT;
}

/**
 * The kind that a change adds to beyond the free limit, if any.
 * What is already over it, after a lapse or a restore, can still be edited and deleted.
 */
export function limitExceededBy(
  itemsOf: (kind: LimitedKind) => Items,
  change: Partial<Record<LimitedKind, Items>>,
): LimitedKind | undefined {
  return LIMITED_KINDS.find((kind) => {
    const after = change[kind];
    if (!after || after.length <= FREE_LIMIT) return false;
    const known = new Set(itemsOf(kind).map(({ id }) => id));
    return after.some(({ id }) => !known.has(id));
  });
}
