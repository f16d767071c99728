import { groupBy, mapValues, omit, pick } from 'remeda';
import {
  OUTCOME_FIELDS,
  writtenFieldSchema,
  type Days,
  type ImportRecord,
  type ImportTrace,
  type Workout,
} from '../model';
import { workoutsIn } from '../workout/days';
import { fingerprintOf } from './fingerprint';

/** The fields that still hold what the import wrote. */
function fieldsToRevert(
  workout: Workout,
  before: Workout,
  trace: ImportTrace | undefined,
): (keyof Workout)[] {
  const fields = writtenFieldSchema.options.filter(
    (field) => trace?.filled?.[field] === fingerprintOf(workout, field),
  );
  const isPlannedAgain = before.status === 'planned' && fields.includes('entries');
  if (isPlannedAgain) return [...fields, 'status', ...OUTCOME_FIELDS];
  // A workout that is under way keeps its clock.
  return fields.filter((field) => field !== 'startedAt' || workout.status !== 'in_progress');
}

/**
 * Takes an import out of the days, which must hold every workout that it touched and the dates of those it replaced.
 * What it wrote into other workouts goes back to how it was; what the user has changed or deleted since stays so.
 */
export function withoutImport(
  record: ImportRecord,
  days: Days,
  imports: readonly ImportRecord[],
): { days: Days; imports: ImportRecord[] } {
  const earlier = new Map(record.replaced.map((workout) => [workout.id, workout]));
  const traces = new Map(record.traces.map((trace) => [trace.id, trace]));
  const legsJoinedTo = (id: string): Workout[] =>
    traces.get(id)?.joinedIds?.flatMap((joined) => earlier.get(joined) ?? []) ?? [];

  function rollBack(workout: Workout): Workout[] {
    const before = earlier.get(workout.id);
    const isLastWriter = workout.importId === record.id;
    if (!before) return isLastWriter ? legsJoinedTo(workout.id) : [workout];
    const fields = fieldsToRevert(workout, before, traces.get(workout.id));
    if (isLastWriter) fields.push('importId');
    const reverted = { ...omit(workout, fields), ...pick(before, fields) } as Workout;
    return fields.includes('entries') ? [reverted, ...legsJoinedTo(workout.id)] : [reverted];
  }

  const workouts = workoutsIn(days);
  const losingSets = new Set(
    workouts
      .filter((workout) => earlier.has(workout.id))
      .filter((workout) => traces.get(workout.id)?.filled?.entries === fingerprintOf(workout, 'entries'))
      .map(({ id }) => id),
  );
  /** A later file that gave way to these sets can be imported again. One that replaced them answers for their legs. */
  function retrace({ joinedIds: own = [], ...trace }: ImportTrace): ImportTrace {
    if (losingSets.has(trace.id)) return trace;
    const joinedIds = [...own, ...legsJoinedTo(trace.id).map(({ id }) => id)];
    return joinedIds.length > 0 ? { ...trace, joinedIds } : trace;
  }

  const byDate = groupBy(workouts.flatMap(rollBack), ({ date }) => date);
  const position = imports.findIndex(({ id }) => id === record.id);
  // A later import may have added to this one's workouts, and must not bring them back when it goes.
  const later = imports.slice(position + 1).map((other) => ({
    ...other,
    replaced: other.replaced.flatMap(rollBack),
    traces: other.traces.map(retrace),
  }));
  return {
    days: mapValues(days, (_, date) => byDate[date] ?? []),
    imports: [...imports.slice(0, position), ...later],
  };
}
