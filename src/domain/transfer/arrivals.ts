import type { ImportRecord } from '../model';
import type { WorkoutLine } from '../summary/lines';
import type { Candidate } from './candidates';
import { rangesOf } from './holdings';
import type { Reading, Source } from './imported';
import type { FileRecord } from './steps';

const GYM_LOGS: readonly Source[] = ['Strong', 'Hevy', 'FitNotes', 'Hybrid Planner'];

export interface Arrivals {
  /** The records that the log has never seen. */
  fresh: FileRecord[];
  held: ImportRecord['held'];
  /** By a record's id, which of these files have it. */
  files: ReadonlyMap<string, ReadonlySet<Reading>>;
}

function highestSerial(lines: readonly WorkoutLine[], imports: readonly ImportRecord[]): number {
  return [
    ...lines.flatMap(({ records = [] }) => records.map(({ serial }) => serial)),
    ...imports.flatMap(({ held }) => held.map(({ last }) => last)),
  ].reduce((a, b) => Math.max(a, b), 0);
}

/** Tells the files' new workouts from those that the log knows by their id, and numbers the new ones. */
export function sortArrivals(
  candidates: readonly Candidate[],
  lines: readonly WorkoutLine[],
  imports: readonly ImportRecord[],
): Arrivals {
  const stored = new Map(lines.map(({ id, records = [] }) => [id, records.map(({ serial }) => serial)]));
  const known = new Map(lines.flatMap(({ records = [] }) => records.map(({ id, serial }) => [id, [serial]])));
  const files = new Map<string, Set<Reading>>();
  const fresh: FileRecord[] = [];
  const serials: number[] = [];
  let serial = highestSerial(lines, imports);

  for (const { workout, file, isNamed } of candidates) {
    const { id } = workout;
    files.set(id, (files.get(id) ?? new Set<Reading>()).add(file));
    if (!known.has(id) && !stored.has(id)) {
      const kind = GYM_LOGS.includes(file.source) ? 'gymLog' : 'watch';
      serial += 1;
      fresh.push({ kind, serial, workout, ...(!isNamed && { isUnnamed: true }) });
      known.set(id, [serial]);
    }
    // This app's own export has the whole workout, and so every record that went into it.
    const whole = file.source === 'Hybrid Planner' ? stored.get(id) : undefined;
    serials.push(...(whole ?? known.get(id) ?? []));
  }
  return { fresh, held: rangesOf(serials), files };
}
