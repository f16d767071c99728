import type { Amounts, Group, IsoDate, SetKind, WorkoutStatus } from '../model';

/** What every reader gives: workouts in kilograms, metres and seconds, with nothing matched or checked yet. */

export type Source =
  'Strong' | 'Hevy' | 'FitNotes' | 'Strava' | 'Garmin Connect' | 'FIT' | 'GPX' | 'TCX' | 'Hybrid Planner';

/** A start, as exactly as the file gives it. `wallMs` is a local clock's reading, counted as if it were UTC. */
export type Start = { date: IsoDate; utcMs?: number } | { wallMs: number } | { utcMs: number };

export interface ImportedSet extends Amounts {
  line?: number;
  kind?: SetKind;
  effort?: number;
  undone?: boolean;
}

export interface ImportedEntry {
  name: string;
  /** The name is a sport's, as a watch or an activity list gives it, and the sets are laps. */
  isActivity?: boolean;
  notes: string;
  restSec?: number;
  group?: Group;
  sets: ImportedSet[];
}

export interface ImportedWorkout {
  /** Only this app's own export has an id, a type and a status. */
  id?: string;
  typeName?: string;
  status?: WorkoutStatus;
  line?: number;
  /** Blank where the file gives none. */
  name: string;
  start: Start;
  durationSec: number | null;
  notes: string;
  effort?: number;
  avgHeartRate?: number;
  climbM?: number;
  entries: ImportedEntry[];
}

/** Something that the user should know about a file, or about one of its lines. */
export interface Remark {
  fileName: string;
  line?: number;
  cause: string;
}

/** What a file may leave unsaid. */
export interface Answers {
  weight: 'kg' | 'lb';
  distance: 'km' | 'mi';
  pool: 'm' | 'yd';
  dateOrder: 'dayFirst' | 'monthFirst';
  /** Of text that is not Unicode. */
  encoding: string;
}

/** The answers that a file needed, each with a value from the file that shows why. */
export type Questions = Partial<Record<keyof Answers, string>>;

export interface Reading {
  fileName: string;
  source: Source;
  workouts: ImportedWorkout[];
  leftOut: Remark[];
  questions: Questions;
}
