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
