import type { WorkoutTemplate } from '../model';

export type Browsable = Pick<WorkoutTemplate, 'id' | 'name' | 'typeId' | 'categoryId'>;

/** Null lets everything through. */
export interface Filter {
  typeId: string | null;
  categoryId: string | null;
}

export const NO_FILTER: Filter = { typeId: null, categoryId: null };

export interface Section<T> {
  title: string;
  items: readonly T[];
}

export function isFiltering({ typeId, categoryId }: Filter): boolean {
  return typeId !== null || categoryId !== null;
}

export function applyFilter<T extends Browsable>(items: readonly T[], { typeId, categoryId }: Filter): T[] {
  return items.filter(
    (item) => (!typeId || item.typeId === typeId) && (!categoryId || item.categoryId === categoryId),
  );
}

/** Without a type or category that no item has any longer, as after it was deleted. */
export function stillIn(items: readonly Browsable[], filter: Filter): Filter {
  const kept = (field: keyof Filter): string | null =>
    filter[field] !== null && items.some((item) => item[field] === filter[field]) ? filter[field] : null;
  return { typeId: kept('typeId'), categoryId: kept('categoryId') };
}
