import { sortBy } from 'remeda';
import type { Equipment, Exercise, Muscle } from '../model';
import { nameKey } from '../text';
import { fieldsOf } from '../workout/sets';
import { plainWords, standardWords, wordsKey } from './words';

export type NameMatcher = (name: string) => Exercise | null;

/** Where a name has two of these, the earlier is the more exact: a "cable machine" is a cable. */
const EQUIPMENT_WORDS = new Map<string, Equipment>([
  ['smith', 'smith'],
  ['ezbar', 'ezBar'],
  ['trapbar', 'trapBar'],
  ['cable', 'cable'],
  ['machine', 'machine'],
  ['kettlebell', 'kettlebell'],
  ['dumbbell', 'dumbbell'],
  ['barbell', 'barbell'],
  ['band', 'band'],
  ['suspension', 'suspension'],
  ['plate', 'plate'],
  ['bodyweight', 'none'],
]);

/** Words that only spell out how an exercise is usually done. */
const USUAL_WORDS = ['standing', 'flat', 'weighted', 'alternating', '45'];

const TRAINED_STANDING: Muscle[] = ['shoulders', 'traps', 'biceps', 'triceps', 'forearms', 'calves'];
const NOT_STANDING = /Seated|Incline|Preacher|Spider|Bench|Skull|Supported/;

/** No real name is near this long; the limit keeps a damaged file cheap to read. */
const LONGEST_NAME = 200;

interface ParsedName {
  movement: string[];
  equipment: Equipment | undefined;
}

interface Candidate {
  exercise: Exercise;
  /** The equipment that this one of its names spells out, if any. */
  namedEquipment: Equipment | undefined;
}

function parseName(name: string): ParsedName {
  const words = standardWords(plainWords(name.slice(0, LONGEST_NAME)));
  return {
    movement: words.filter((word) => !EQUIPMENT_WORDS.has(word)),
    equipment: [...EQUIPMENT_WORDS].find(([word]) => words.includes(word))?.[1],
  };
}

function indexByMovement(exercises: readonly Exercise[]): Map<string, Candidate[]> {
  const names = exercises.map((exercise) => ({ exercise, name: exercise.name }));
  const aliases = exercises.flatMap(
    (exercise) => exercise.aliases?.map((name) => ({ exercise, name })) ?? [],
  );
  const index = new Map<string, Candidate[]>();
  for (const { exercise, name } of [...names, ...aliases]) {
    const { movement, equipment } = parseName(name);
    const key = wordsKey(movement);
    if (key) index.set(key, [...(index.get(key) ?? []), { exercise, namedEquipment: equipment }]);
  }
  return index;
}

/** A name without equipment means the exercise that goes by the bare name, as "Squat" means the barbell one. */
function fits({ exercise, namedEquipment }: Candidate, equipment: Equipment | undefined): boolean {
  return equipment ? (namedEquipment ?? exercise.equipment) === equipment : !namedEquipment;
}

/** A standing curl is a curl, but a standing fly or crunch is another exercise. */
function isDoneStanding({ name, equipment, muscles: [muscle] = [] }: Exercise): boolean {
  if (!muscle || !TRAINED_STANDING.includes(muscle) || NOT_STANDING.test(name)) return false;
  return equipment !== 'machine' || muscle === 'calves';
}

/**
 * Finds the exercise that another app's name stands for. Every word must be accounted for and the equipment
 * must agree, because a wrong match is worse than none. The exact name of one of the user's own wins.
 */
export function createNameMatcher(exercises: readonly Exercise[]): NameMatcher {
  const available = sortBy(
    exercises.filter((exercise) => !exercise.archived),
    (exercise) => !exercise.isBuiltIn,
  );
  const own = new Map(available.filter((each) => !each.isBuiltIn).map((each) => [nameKey(each.name), each]));
  const index = indexByMovement(available);

  return (name) => {
    const { movement, equipment } = parseName(name);
    const twinOf = (words: string[]): Exercise | undefined =>
      index.get(wordsKey(words))?.find((candidate) => fits(candidate, equipment))?.exercise;

    const exact = own.get(nameKey(name)) ?? twinOf(movement);
    if (exact) return exact;
    const usual = twinOf(movement.filter((word) => !USUAL_WORDS.includes(word)));
    if (!usual) return null;
    const contradicts =
      (movement.includes('standing') && !isDoneStanding(usual)) ||
      (movement.includes('flat') && !equipment && usual.equipment === 'machine') ||
      (movement.includes('weighted') && !fieldsOf(usual).includes('weightKg'));
    return contradicts ? null : usual;
  };
}
