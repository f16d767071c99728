import { once } from 'remeda';
import type { WorkoutTemplate } from '../model';
import { toStored } from '../units';
import { mapSets } from '../workout/entries';
import { BUILT_IN } from './builtIn';
import conditioning from './data/templates/conditioning.json';
import endurance from './data/templates/endurance.json';
import strength from './data/templates/strength.json';
import yoga from './data/templates/yoga.json';
import { expandEntries, type Recipe } from './recipe';

/** Expanded on first use, never at launch. The ids inside are counted, so they are the same each time. */
export const builtInTemplates = once((): WorkoutTemplate[] =>
  [...strength, ...endurance, ...conditioning, ...yoga].map(({ recipes, ...template }) => {
    let count = 0;
    const entries = expandEntries(recipes as Recipe[], () => `${template.id}-${++count}`);
    return { ...template, ...BUILT_IN, entries };
  }),
);

/** Templates are written in metres. In a yard pool 10 × 100 is still 10 × 100, but a race keeps its true lengths. */
export function withRoundYards(
  template: WorkoutTemplate,
  isInYards: (exerciseId: string) => boolean,
): WorkoutTemplate {
  if (template.categoryId === 'race') return template;
  const entries = template.entries.flatMap((entry) =>
    isInYards(entry.exerciseId)
      ? mapSets([entry], (set) => ({ ...set, distanceM: set.distanceM && toStored(set.distanceM, 'yd') }))
      : entry,
  );
  return { ...template, entries };
}
