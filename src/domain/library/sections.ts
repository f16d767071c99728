import { groupBy } from 'remeda';
import type { Exercise, WorkoutTemplate, WorkoutType } from '../model';
import type { Section } from './browse';
import { sortByName } from './names';
import { STAPLE_IDS } from './staples';

const MOST_RECENT = 10;
const MOST_COMMON = 12;

/** What the list shows before anything is typed. A short, filtered list names each exercise only once. */
export function exerciseSections(
  exercises: readonly Exercise[],
  recentIds: readonly string[],
  isFiltered: boolean,
): Section<Exercise>[] {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const among = (ids: readonly string[]): Exercise[] => ids.flatMap((id) => byId.get(id) ?? []);
  const recent = among(recentIds).slice(0, MOST_RECENT);
  const isNotRecent = (exercise: Exercise): boolean => !recent.includes(exercise);
  const own = sortByName(exercises.filter((exercise) => !exercise.isBuiltIn && isNotRecent(exercise)));
  const common = among(STAPLE_IDS).filter(isNotRecent).slice(0, MOST_COMMON);
  const shown = new Set(isFiltered ? [...recent, ...own, ...common] : []);
  return [
    { title: 'Recent', items: recent },
    { title: 'Your own', items: own },
    { title: 'Common', items: common },
    {
      title: isFiltered ? 'More' : 'A to Z',
      items: sortByName(exercises.filter((each) => !shown.has(each))),
    },
  ];
}

/** The user's own, then the built-in ones by sport. */
export function templateSections(
  templates: readonly WorkoutTemplate[],
  types: readonly WorkoutType[],
): Section<WorkoutTemplate>[] {
  const byType = groupBy(templates, ({ isBuiltIn, typeId }) => (isBuiltIn ? typeId : undefined));
  return [
    { title: 'Your own', items: sortByName(templates.filter(({ isBuiltIn }) => !isBuiltIn)) },
    ...types.map(({ id, name }) => ({ title: name, items: byType[id] ?? [] })),
  ];
}
