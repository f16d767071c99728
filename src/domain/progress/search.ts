import { sumBy } from 'remeda';
import { singular } from '../library/words';
import type { ExerciseLookup, IsoDate, UnitSystem } from '../model';
import type { MonthLines, WorkoutLine } from '../summary/lines';
import { foldText } from '../transfer/foldText';
import { formatQuantity, sharedDistanceUnit } from '../units';

/** Gives the names of an exercise or of a type, by its id. */
export interface Names {
  exercise: (id: string) => string;
  type: (id: string) => string;
}

/** Keeps a pasted page from becoming a pattern. */
const LONGEST_QUERY = 200;
const EXCERPT_LEAD = 30;
const EXCERPT_LENGTH = 110;

interface Word {
  /** What every match holds once it is joined up. It rules most workouts out far faster than the pattern. */
  stem: string;
  pattern: RegExp;
}

interface Searchable {
  line: WorkoutLine;
  text: string;
  joined: string;
}

const joinUp = (text: string): string => text.replace(/[ -]/g, '');
const escaped = (text: string): string => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
const withGaps = (word: string): string => Array.from(word, escaped).join('[ -]?');

/** Matches as typed anywhere; and from the start of a word, across gaps ("pullup") or in the singular ("squats"). */
function wordOf(typed: string): Word {
  const joined = joinUp(typed);
  const one = singular(joined);
  // A figure is matched only as typed, so that "5k" does not find "5 kg".
  const forms = /^\D/.test(joined) ? [`\\b${withGaps(joined)}`, `\\b${withGaps(one)}\\b`] : [];
  // "Fly" and "flies" share no y.
  return { stem: one.replace(/y$/, ''), pattern: new RegExp([escaped(typed), ...forms].join('|')) };
}

function wordsOf(query: string): Word[] {
  return foldText(query.slice(0, LONGEST_QUERY)).split(/\s+/).filter(Boolean).map(wordOf);
}

/** The note that holds a word of the query, from just before that word. Null when no note does. */
export function excerptOf({ notes }: WorkoutLine, query: string): string | null {
  const words = wordsOf(query);
  for (const note of notes?.split('\n') ?? []) {
    const folded = foldText(note);
    const at = words.map(({ pattern }) => folded.search(pattern)).find((index) => index >= 0);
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
  private readonly texts = new WeakMap<MonthLines, Searchable[]>();

  constructor(private readonly names: Names) {}

  /** The workouts up to today that hold every word of the query, newest first. */
  find(months: readonly MonthLines[], query: string, today: IsoDate): WorkoutLine[] {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    return months
      .flatMap((month) =>
        this.textsOf(month).filter(
          ({ line, text, joined }) =>
            (line.date <= today || line.status === 'completed') &&
            words.every(({ stem, pattern }) => joined.includes(stem) && pattern.test(text)),
        ),
      )
      .map(({ line }) => line)
      .reverse();
  }

  private textsOf(month: MonthLines): Searchable[] {
    let texts = this.texts.get(month);
    if (!texts) {
      texts = month.map((line) => {
        const { name, typeId, notes, exercises } = line;
        const exerciseNames = exercises.map(({ exerciseId }) => this.names.exercise(exerciseId));
        const text = foldText([name, this.names.type(typeId), notes, ...exerciseNames].join('\n'));
        return { line, text, joined: joinUp(text) };
      });
      this.texts.set(month, texts);
    }
    return texts;
  }
}
