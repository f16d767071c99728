import { firstBy, unique } from 'remeda';
import type { ExerciseLookup } from '../model';
import { withSteps } from './assemble';
import { sportsDoneIn } from './duplicates';
import type { Assembly, FileRecord } from './steps';

interface Join {
  /** The twin that takes the record in, and what it becomes. */
  host: Assembly;
  joined: Assembly;
  /** The other twins, where they vanish into it. */
  absorbed: Assembly[];
}

/** Nothing in it is the user's or a gym log's. */
function isOnlyRecorded({ steps, workout }: Assembly): boolean {
  return steps.every(({ kind }) => kind === 'watch') && !workout.categoryId && !workout.pinned;
}

/** Joins a record with its one twin, or with the several that are its legs. */
export function joinTwins(
  record: FileRecord,
  twins: readonly Assembly[],
  exerciseOf: ExerciseLookup,
): Join | undefined {
  const typed = twins.filter((twin) => !isOnlyRecorded(twin));
  const host = firstBy(typed, ({ workout }) => workout.typeId !== record.workout.typeId) ?? twins[0];
  if (!host) return undefined;
  const legs = twins.filter((twin) => twin !== host);
  if (legs.length === 0 || (host.setsFrom && legs.every(isOnlyRecorded))) {
    const steps = [record, ...legs.flatMap((leg) => leg.steps)];
    return { host, joined: withSteps(host, steps, exerciseOf), absorbed: legs };
  }
  // Where the user has a hand in the legs they stay apart, and must not be counted twice.
  const sportsApart = unique(legs.flatMap(({ workout }) => [...sportsDoneIn(workout, exerciseOf)]));
  return { host, joined: withSteps(host, [{ ...record, sportsApart }], exerciseOf), absorbed: [] };
}
