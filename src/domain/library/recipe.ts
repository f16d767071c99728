import { pickBy, times } from 'remeda';
import type { NewId } from '../lists';
import type { Entry, Group, SetKind, SetRecord } from '../model';
import { newSet } from '../workout/sets';

// The compact form in which built-in workouts are written.

export interface SetRecipe {
  /** A number, or a range as `[8, 12]`. */
  reps?: number | number[];
  kg?: number;
  m?: number;
  sec?: number;
  /** Of the estimated one-rep maximum: 0.8 is 80%. */
  share?: number;
  /** Planned, from 1 to 10. */
  effort?: number;
  kind?: SetKind;
}

export interface EntryRecipe extends SetRecipe {
  exercise: string;
  /** How many alike, or a list of how each differs from the entry's values. By default one, or one a round. */
  sets?: number | SetRecipe[];
  /** How many steps of the barbell warm-up come first. */
  warmups?: number;
  rest?: number;
  notes?: string;
}

export interface GroupRecipe {
  group: Group['kind'];
  rounds: number;
  seconds?: number;
  of: EntryRecipe[];
}

export type Recipe = EntryRecipe | GroupRecipe;

/** They get their weights from the first working set's. */
const WARM_UP: SetRecipe[] = [
  { reps: 8, kind: 'warmup' },
  { reps: 5, kind: 'warmup' },
  { reps: 3, kind: 'warmup' },
];

function expandSet({ reps, kg, m, sec, share, effort, kind }: SetRecipe, newId: NewId): SetRecord {
  const [min, max] = [reps].flat();
  const values = {
    // A range's reps stay blank, so that Start can tell them from typed ones.
    reps: max ? undefined : min,
    repRange: min && max ? { min, max } : undefined,
    weightKg: kg,
    distanceM: m,
    durationSec: sec,
    shareOfMax: share,
    plannedEffort: effort,
    kind,
  };
  return newSet(
    newId,
    pickBy(values, (value) => value !== undefined),
  );
}

function expandEntry(recipe: EntryRecipe, rounds: number, newId: NewId): Entry {
  const { exercise, sets = rounds, warmups = 0, rest = null, notes = '', ...values } = recipe;
  const working = Array.isArray(sets)
    ? sets.map((set) => ({ ...values, ...set }))
    : times(sets, () => values);
  return {
    id: newId(),
    exerciseId: exercise,
    notes,
    restSec: rest,
    sets: [...WARM_UP.slice(0, warmups), ...working].map((set) => expandSet(set, newId)),
  };
}

export function expandEntries(recipes: readonly Recipe[], newId: NewId): Entry[] {
  return recipes.flatMap((recipe) => {
    if ('exercise' in recipe) return expandEntry(recipe, 1, newId);
    const group = { id: newId(), kind: recipe.group, ...(recipe.seconds && { seconds: recipe.seconds }) };
    return recipe.of.map((each) => ({ ...expandEntry(each, recipe.rounds, newId), group }));
  });
}
