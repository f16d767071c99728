import { groupBy } from 'remeda';
import { writtenFieldSchema, type ImportRecord, type ImportTrace, type Workout } from '../model';
import { allSets } from '../workout/entries';
import { fingerprintOf, summaryFingerprintOf } from './fingerprint';

/** A workout, with what of it is an import's and may give way to a better record. The rest is the user's. */
export interface Traced {
  workout: Workout;
  /** Absent once the user has logged or changed a set. */
  setsFrom?: ImportTrace['setsFrom'];
  /** Its name, type and figures are as an import gave them. */
  isSummaryImported: boolean;
  /** Its file gave it no name. */
  isUnnamed?: boolean;
  /** No file gave its start, which at best is when the user tapped Start. */
  isByHand?: boolean;
  /** What was planned, before an import logged against it. */
  plan?: Workout;
}

const isUnlogged = ({ entries }: Workout): boolean => !allSets(entries).some((set) => set.done);

/** Reads a stored workout's provenance from what the imports noted. */
export function createTracer(imports: readonly ImportRecord[]): (workout: Workout) => Traced {
  const allTraces = imports.flatMap(({ traces }) => traces);
  const tracesById = new Map(Object.entries(groupBy(allTraces, ({ id }) => id)));
  const plans = new Map(
    imports.flatMap(({ replaced }) => replaced.filter(isUnlogged)).map((plan) => [plan.id, plan]),
  );
  return (workout) => {
    const traces = tracesById.get(workout.id) ?? [];
    const [sets, summary] = [fingerprintOf(workout, 'entries'), summaryFingerprintOf(workout)];
    const setsFrom = traces.findLast((trace) => trace.sets === sets)?.setsFrom;
    return {
      workout,
      setsFrom,
      isSummaryImported: traces.some((trace) => trace.summary === summary),
      isByHand: !traces.some((trace) => trace.sets ?? trace.filled?.startedAt),
      plan: isUnlogged(workout) ? workout : setsFrom && plans.get(workout.id),
    };
  };
}

function filledIn(before: Workout, after: Workout): ImportTrace['filled'] {
  const fields = writtenFieldSchema.options.filter((field) => after[field] !== before[field]);
  return Object.fromEntries(fields.map((field) => [field, fingerprintOf(after, field)]));
}

/** What an import notes of a workout. `before` is the stored one that it changed, if any. */
export function traceOf(traced: Traced, joinedIds: string[], before: Workout | undefined): ImportTrace {
  const { workout, setsFrom, isSummaryImported } = traced;
  return {
    id: workout.id,
    ...(joinedIds.length > 0 && { joinedIds }),
    ...(setsFrom && { setsFrom, sets: fingerprintOf(workout, 'entries') }),
    ...(isSummaryImported && { summary: summaryFingerprintOf(workout) }),
    ...(before && { filled: filledIn(before, workout) }),
  };
}

/** By a workout's id in its file, the stored workout that it is or has become part of. */
export function holdersOf(
  storedIds: readonly string[],
  imports: readonly ImportRecord[],
): Map<string, string> {
  const holders = new Map(storedIds.map((id) => [id, id]));
  // Newest first, as a holder may itself have been joined to another since.
  for (const { id, joinedIds = [] } of imports.toReversed().flatMap(({ traces }) => traces)) {
    const holder = holders.get(id);
    for (const joined of joinedIds) if (holder && !holders.has(joined)) holders.set(joined, holder);
  }
  return holders;
}
