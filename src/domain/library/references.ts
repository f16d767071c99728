import type { UserCollections, Workout } from '../model';

/** The two ways in which exercises, templates and workouts are sorted. */
export type Kind = 'types' | 'categories';

/** Only a category may be replaced by none. */
export interface Replacement {
  kind: Kind;
  from: string;
  to: string | null;
}

const FIELDS = { types: 'typeId', categories: 'categoryId' } as const;

/** The collections that can name an exercise, a type or a category. */
export type Referrers = Pick<UserCollections, 'exercises' | 'templates' | 'goals' | 'clipboard' | 'imports'>;

interface Sorted {
  typeId: string | null;
  categoryId?: string | null;
}

/** Copies of workouts that are kept outside the calendar, and may return to it. */
function keptWorkouts({ clipboard }: Referrers): Workout[] {
  return clipboard?.workouts ?? [];
}

export function isOfKind(item: Sorted, kind: Kind, id: string): boolean {
  return item[FIELDS[kind]] === id;
}

export function refersToExercise(referrers: Referrers, id: string): boolean {
  const lists = [...referrers.templates, ...keptWorkouts(referrers)].map(({ entries }) => entries);
  const matches = referrers.imports.flatMap((record) => record.matches);
  return [referrers.goals, matches, ...lists].some((list) =>
    list.some(({ exerciseId }) => exerciseId === id),
  );
}

export function refersToKind(referrers: Referrers, kind: Kind, id: string): boolean {
  const { exercises, templates, goals } = referrers;
  return [...exercises, ...templates, ...goals, ...keptWorkouts(referrers)].some((item) =>
    isOfKind(item, kind, id),
  );
}

export function replaceKind<T extends Sorted>(items: readonly T[], { kind, from, to }: Replacement): T[] {
  return items.map((item) => (isOfKind(item, kind, from) ? { ...item, [FIELDS[kind]]: to } : item));
}

export function withKindReplaced(referrers: Referrers, replacement: Replacement): Partial<Referrers> {
  const { exercises, templates, goals, clipboard } = referrers;
  return {
    exercises: replaceKind(exercises, replacement),
    templates: replaceKind(templates, replacement),
    goals: replaceKind(goals, replacement),
    clipboard: clipboard && { ...clipboard, workouts: replaceKind(clipboard.workouts, replacement) },
  };
}
