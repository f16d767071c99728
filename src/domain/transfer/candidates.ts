import type { Exercise, Workout } from '../model';
import type { Reading, Remark } from './imported';
import { matchExercises, matchKey, type Corrections, type Match, type MatchContext } from './matches';
import { stableIdOf, toWorkout, type Conversion } from './toWorkout';
import { zoneNamed } from './zone';

/** What the user may decide in the preview, beside the answers that the readers need. */
export interface Choices {
  /** Null is the device's own. */
  zone: string | null;
  corrections: Corrections;
  keepUnlikely: boolean;
  /** The ids of the workouts that are not to be joined with a duplicate or a plan. */
  keptApart: ReadonlySet<string>;
}

export const DEFAULT_CHOICES: Choices = {
  zone: null,
  corrections: new Map(),
  keepUnlikely: true,
  keptApart: new Set(),
};

export interface ImportContext extends Required<Omit<MatchContext, 'newId'>> {
  importId: string;
}

/** A workout of the files, ready to be stored. */
export interface Candidate {
  workout: Workout;
  file: Reading;
  isNamed: boolean;
}

export interface Candidates {
  candidates: Candidate[];
  matches: Match[];
  adjusted: Remark[];
  unlikely: Remark[];
}

/** Turns what was read into valid workouts. It calls `pause` between them, so that its caller can share the thread. */
export async function prepareCandidates(
  readings: readonly Reading[],
  choices: Choices,
  context: ImportContext,
  pause: (done: number) => Promise<void>,
): Promise<Candidates> {
  const { importId, types } = context;
  let count = 0;
  // Counted from the import's id, as 25,000 calls to the device for random ones would take seconds.
  const newId = (): string => `${importId}.${(count++).toString(36)}`;
  const matches = matchExercises(readings, choices.corrections, { ...context, newId });
  const exercisesByKey = new Map(matches.map(({ key, exercise }) => [key, exercise]));
  const zone = zoneNamed(choices.zone);
  const result: Candidates = { candidates: [], matches, adjusted: [], unlikely: [] };

  for (const [position, file] of readings.entries()) {
    const { fileName, source, workouts } = file;
    const conversion: Conversion = {
      ...{ zone, types, newId, keepUnlikely: choices.keepUnlikely },
      exerciseFor: (entry) => exercisesByKey.get(matchKey(entry)) as Exercise,
      adjusted(line, cause) {
        const last = result.adjusted.at(-1);
        if (last?.line !== line || last?.cause !== cause) result.adjusted.push({ fileName, line, cause });
      },
      doubted: (line, cause) => result.unlikely.push({ fileName, line, cause }),
    };
    const seen = new Map<string, number>();
    for (const [index, imported] of workouts.entries()) {
      await pause((position + index / workouts.length) / readings.length);
      const stableId = stableIdOf(imported, source);
      const earlier = seen.get(stableId) ?? 0;
      seen.set(stableId, earlier + 1);
      const id = earlier === 0 ? stableId : `${stableId.slice(0, 90)}-${earlier}`;
      const workout = toWorkout(imported, id, conversion);
      result.candidates.push({ workout, file, isNamed: imported.name !== '' });
    }
  }
  return result;
}
