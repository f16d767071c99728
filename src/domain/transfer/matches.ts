import { once, sortBy } from 'remeda';
import { createNameMatcher } from '../library/matchName';
import type { NewId } from '../lists';
import {
  LIMITS,
  type Exercise,
  type ImportRecord,
  type Instant,
  type Measure,
  type WorkoutType,
} from '../model';
import { nameKey } from '../text';
import { clipName } from './clip';
import type { ImportedEntry, Reading } from './imported';
import { namesNoSport, OTHER_ACTIVITY, sportNamed } from './sports';

const UNNAMED = 'Unnamed exercise';
const IMPORTED = ' (imported)';

/** A name in the files, with how many of its sets hold each amount. */
interface Usage {
  key: string;
  name: string;
  isActivity: boolean;
  sets: number;
  withReps: number;
  withWeight: number;
  withDistance: number;
  withTime: number;
  /** The type that the file gives a workout of nothing else. */
  typeName?: string;
}

export interface Match extends Pick<Usage, 'key' | 'name' | 'isActivity' | 'sets'> {
  exercise: Exercise;
  /** This import makes the exercise, or takes it from the archive. */
  isNew: boolean;
  /** A sport that was not recognised, which the user is asked about. */
  isUnknownSport: boolean;
}

/** By a match's key: the id of the exercise that the user chose, or null for a new one under the file's name. */
export type Corrections = ReadonlyMap<string, string | null>;

export interface MatchContext {
  exercises: readonly Exercise[];
  /** They match no name, but one is taken up again sooner than its namesake is made. */
  archived?: readonly Exercise[];
  types?: readonly WorkoutType[];
  /** Earlier imports, whose matches still hold. */
  imports?: readonly ImportRecord[];
  newId: NewId;
  now: Instant;
}

export function matchKey({ name, isActivity }: Pick<ImportedEntry, 'name' | 'isActivity'>): string {
  // A spreadsheet or a keyboard may retype a name's spaces, apostrophes and dashes.
  const plain = name.normalize('NFKC').replace(/\s+/g, ' ').replace(/[‘’]/g, "'").replace(/[–—]/g, '-');
  return `${isActivity ? 'sport' : 'exercise'}:${nameKey(isActivity ? plain.replace(/\.$/, '') : plain)}`;
}

function usagesIn(readings: readonly Reading[]): Usage[] {
  const usages = new Map<string, Usage>();
  const workouts = readings.flatMap((reading) => reading.workouts);
  for (const entry of workouts.flatMap(({ entries }) => entries)) {
    const key = matchKey(entry);
    const usage = usages.get(key) ?? {
      key,
      name: entry.name,
      isActivity: entry.isActivity ?? false,
      ...{ sets: 0, withReps: 0, withWeight: 0, withDistance: 0, withTime: 0 },
    };
    usages.set(key, usage);
    for (const set of entry.sets) {
      usage.sets += 1;
      if (set.reps) usage.withReps += 1;
      if (set.weightKg) usage.withWeight += 1;
      if (set.distanceM) usage.withDistance += 1;
      if (set.durationSec) usage.withTime += 1;
    }
  }
  for (const { typeName, entries } of workouts) {
    const usage = typeName && entries.length === 1 && entries[0] && usages.get(matchKey(entries[0]));
    if (usage) usage.typeName ??= typeName;
  }
  return sortBy([...usages.values()], (usage) => -usage.sets);
}

function measureOf({ isActivity, withReps, withDistance, withTime }: Usage): Measure {
  if (!isActivity && withReps >= Math.max(withDistance, withTime)) return 'strength';
  return withDistance > 0 ? 'endurance' : 'time';
}

/** "Row" with weights and reps is not the boat, and one with only a distance is not the lift, whatever the names say. */
function contradicts(usage: Usage, exercise: Exercise): boolean {
  const isLifted = usage.withReps > 0 && usage.withWeight > 0 && usage.withDistance + usage.withTime === 0;
  const isTravelled = usage.withDistance > 0 && usage.withReps + usage.withWeight === 0;
  if (usage.isActivity || isTravelled) return exercise.measure === 'strength';
  return isLifted && exercise.measure === 'endurance' && !exercise.loading;
}

function customExercise(usage: Usage, name: string, typeId: string, context: MatchContext): Exercise {
  const measure = measureOf(usage);
  return {
    id: context.newId(),
    name,
    isBuiltIn: false,
    createdAt: context.now,
    typeId,
    categoryId: null,
    measure,
    unitOverride: 'inherit',
    defaultRestSec: usage.isActivity ? 0 : null,
    notes: '',
    ...(measure !== 'strength' && usage.withWeight > 0 && { loading: 'carried' }),
  };
}

/** An exercise for every name in the files, the most used first. */
export function matchExercises(
  readings: readonly Reading[],
  corrections: Corrections,
  context: MatchContext,
): Match[] {
  const { archived = [], types = [], imports = [] } = context;
  // It indexes the whole library, which a watch's file seldom needs.
  const nameMatcher = once(() => createNameMatcher(context.exercises));
  const byId = new Map(context.exercises.map((exercise) => [exercise.id, exercise]));
  const byName = new Map(context.exercises.map((exercise) => [nameKey(exercise.name), exercise]));
  const sportOf = (name: string): Exercise | undefined => byId.get(sportNamed(name)?.exerciseId ?? '');
  const earlier = new Map(
    imports.flatMap((record) => record.matches).map(({ key, exerciseId }) => [key, byId.get(exerciseId)]),
  );

  function recognise(usage: Usage): Exercise | undefined {
    if (usage.isActivity && namesNoSport(usage.name)) return undefined;
    // What one file left unnamed need not be what the next one does.
    const remembered = usage.name !== UNNAMED && earlier.get(usage.key);
    if (remembered) return remembered;
    const named = byName.get(nameKey(clipName(usage.name)));
    if (named && !named.isBuiltIn) return named;
    const ifFitting = (exercise?: Exercise | null): Exercise | undefined =>
      exercise && !contradicts(usage, exercise) ? exercise : undefined;
    const sport = usage.isActivity ? sportOf(usage.name) : undefined;
    return ifFitting(sport) ?? ifFitting(named) ?? ifFitting(nameMatcher()(usage.name));
  }

  function typeIdOf(usage: Usage): string {
    const measure = measureOf(usage);
    if (measure === 'strength') return 'strength';
    const named = types.find(({ name }) => nameKey(name) === nameKey(usage.typeName ?? ''));
    const isSport = usage.isActivity || measure === 'endurance';
    return named?.id ?? (isSport ? (sportOf(usage.name)?.typeId ?? 'other') : 'strength');
  }

  function ownExercise(usage: Usage): Exercise {
    const plain = clipName(usage.name) || UNNAMED;
    const name = byName.get(nameKey(plain))?.isBuiltIn
      ? clipName(plain, LIMITS.nameLength - IMPORTED.length) + IMPORTED
      : plain;
    const exercise =
      byName.get(nameKey(name)) ??
      archived.find((each) => nameKey(each.name) === nameKey(name) && each.measure === measureOf(usage)) ??
      customExercise(usage, name, typeIdOf(usage), context);
    byName.set(nameKey(name), exercise);
    return exercise;
  }

  return usagesIn(readings).map((usage) => {
    const { key, name, isActivity, sets } = usage;
    const recognised = recognise(usage);
    const fallback = isActivity && namesNoSport(name) ? byId.get(OTHER_ACTIVITY) : undefined;
    const chosen = corrections.has(key) ? byId.get(corrections.get(key) ?? '') : recognised;
    const exercise = chosen ?? fallback ?? ownExercise(usage);
    const isUnknownSport = isActivity && !recognised;
    return { key, name, isActivity, sets, exercise, isNew: !byId.has(exercise.id), isUnknownSport };
  });
}
