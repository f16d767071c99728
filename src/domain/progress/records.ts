import { firstBy, sortBy } from 'remeda';
import { formatClock, formatDuration } from '../duration';
import type { Exercise, ExerciseLookup, IsoDate, UnitSystem } from '../model';
import {
  beats,
  bestEntries,
  distanceOf,
  isWarmUp,
  nameOfDistance,
  type BestKind,
  type Bests,
} from '../summary/bests';
import type { DatedBest, ExerciseSummaries, ExerciseSummary } from '../summary/exerciseSummaries';
import { countOf } from '../text';
import { formatQuantity, unitsFor } from '../units';

export interface NewRecord {
  kind: BestKind;
  value: number;
  previous: number;
}

export interface StandingRecord extends DatedBest {
  kind: BestKind;
}

export interface RecentRecord extends StandingRecord {
  exercise: Exercise;
}

type Measured = Pick<Exercise, 'id' | 'measure' | 'loading'>;

/** The kinds of record that mean something for an exercise, the most telling first, fastest times aside. */
function kindsFor({ measure, loading }: Measured): BestKind[] {
  const weight: BestKind = loading === 'assisted' ? 'lightestKg' : 'heaviestKg';
  if (measure === 'strength') {
    // An estimate from the added or removed weight alone would leave out the body.
    return loading ? [weight, 'mostReps'] : [weight, 'oneRepMaxKg', 'mostReps'];
  }
  const lengths: BestKind[] = measure === 'endurance' ? ['farthestM', 'longestSec'] : ['longestSec'];
  return loading ? [weight, ...lengths] : lengths;
}

/** The bests that suit the exercise: fastest times from short to long, then its other kinds. */
function suitable<T>(exercise: Measured, bests: Partial<Record<BestKind, T>>): [BestKind, T][] {
  if (isWarmUp(exercise)) return [];
  const kinds = kindsFor(exercise);
  const isSuitable = (kind: BestKind): boolean =>
    distanceOf(kind) === null ? kinds.includes(kind) : exercise.measure === 'endurance';
  return sortBy(
    bestEntries(bests).filter(([kind]) => isSuitable(kind)),
    ([kind]) => kinds.indexOf(kind),
    ([kind]) => distanceOf(kind) ?? 0,
  );
}

/** Which of these bests beat what stood before. A first entry of its kind has nothing to beat. */
export function recordsAmong(
  exercise: Measured,
  bests: Bests,
  before: ExerciseSummary | undefined,
): NewRecord[] {
  return suitable(exercise, bests).flatMap(([kind, value]) => {
    const previous = before?.bests[kind]?.value;
    return previous !== undefined && beats(kind, value, previous) ? [{ kind, value, previous }] : [];
  });
}

/** An exercise's all-time bests. */
export function standingRecords(exercise: Measured, summary: ExerciseSummary | undefined): StandingRecord[] {
  return suitable(exercise, summary?.bests ?? {}).map(([kind, best]) => ({ kind, ...best }));
}

/** Each exercise's latest standing record from `from` on, newest first. */
export function recentRecords(
  summaries: ExerciseSummaries,
  exerciseOf: ExerciseLookup,
  from: IsoDate,
): RecentRecord[] {
  const records = Object.entries(summaries).flatMap(([id, summary]) => {
    const exercise = exerciseOf(id);
    const beaten = standingRecords(exercise, summary).filter(
      ({ date, since }) => date > since && date >= from,
    );
    const latest = firstBy(beaten, [(record) => record.date, 'desc']);
    return latest ? [{ ...latest, exercise }] : [];
  });
  return sortBy(records, [(record) => record.date, 'desc']);
}

/** A record in words: "Heaviest" and "102.5 kg", or "Fastest 5 km" and "24:31". */
export function describeRecord(
  kind: BestKind,
  value: number,
  exercise: Exercise,
  appSystem: UnitSystem,
): { label: string; value: string } {
  const units = unitsFor(exercise, appSystem);
  switch (kind) {
    case 'heaviestKg':
      return {
        label: exercise.loading === 'bodyweight' ? 'Most added weight' : 'Heaviest',
        value: formatQuantity(value, units.weight),
      };
    case 'lightestKg':
      return { label: 'Least assistance', value: formatQuantity(value, units.weight) };
    case 'oneRepMaxKg':
      return { label: 'Best estimated 1RM', value: formatQuantity(value, units.weight) };
    case 'mostReps':
      return { label: 'Most reps', value: countOf(value, 'rep') };
    case 'longestSec':
      return { label: 'Longest', value: formatDuration(value) };
    case 'farthestM':
      return { label: 'Farthest', value: formatQuantity(value, units.distance) };
    default:
      return { label: `Fastest ${nameOfDistance(distanceOf(kind) ?? 0)}`, value: formatClock(value) };
  }
}
