import { sumBy } from 'remeda';
import type { ExerciseLookup, IsoDate, UnitSystem } from '../model';
import type { MonthLines, WorkoutLine } from '../summary/lines';
import { foldText } from '../transfer/foldText';
import { formatQuantity, sharedDistanceUnit } from '../units';

/** Gives the names of an exercise or of a type, by its id. */
export interface Names {
  exercise: (id: string) => string;
  type: (id: string) => string;
}

const EXCERPT_LEAD = 30;
const EXCERPT_LENGTH = 110;

function wordsOf(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** The note that holds a word of the query, from just before that word. Null when no note does. */
export function excerptOf({ notes }: WorkoutLine, query: string): string | null {
  const words = wordsOf(query);
  for (const note of notes?.split('\n') ?? []) {
    const folded = foldText(note);
    const at = words.map((word) => folded.indexOf(word)).find((index) => index >= 0);
    if (at === undefined) continue;
    const start = at > EXCERPT_LEAD ? note.lastIndexOf(' ', at - EXCERPT_LEAD) + 1 : 0;
    const end = start + EXCERPT_LENGTH;
    return `${start > 0 ? '…' : ''}${note.slice(start, end)}${end < note.length ? '…' : ''}`;
  }
  return null;
}

/** What tells one run from the hundred others of its name. */
export function distanceOf(
  { exercises }: WorkoutLine,
  exerciseOf: ExerciseLookup,
  system: UnitSystem,
): string | undefined {
  const parts = exercises.filter(({ distanceM }) => distanceM > 0);
  if (parts.length === 0) return undefined;
  const unit = sharedDistanceUnit(
    parts.map(({ exerciseId }) => exerciseOf(exerciseId)),
    system,
  );
  return formatQuantity(
    sumBy(parts, ({ distanceM }) => distanceM),
    unit,
  );
}

/**
 * Finds past workouts by their name, sport, exercises and notes. Ten years of them are a few hundred kilobytes
 * of text, which takes less time to scan on each keystroke than to index once.
 */
export class WorkoutSearch {
  private readonly texts = new WeakMap<MonthLines, string[]>();

  constructor(private readonly names: Names) {}

  /** The workouts up to today that hold every word of the query, newest first. */
  find(months: readonly MonthLines[], query: string, today: IsoDate): WorkoutLine[] {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    return months
      .flatMap((month) => {
        const texts = this.textsOf(month);
        return month.filter(
          (line, index) =>
            (line.date <= today || line.status === 'completed') &&
            words.every((word) => texts[index]?.includes(word)),
        );
      })
      .reverse();
  }

  private textsOf(month: MonthLines): string[] {
    let texts = this.texts.get(month);
    if (!texts) {
      texts = month.map(({ name, typeId, notes, exercises }) => {
        const exerciseNames = exercises.map(({ exerciseId }) => this.names.exercise(exerciseId));
        return foldText([name, this.names.type(typeId), notes, ...exerciseNames].join('\n'));
      });
      this.texts.set(month, texts);
    }
    return texts;
  }
}
