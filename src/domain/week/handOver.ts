import { clamp, omit, unique } from 'remeda';
import { LIMITS, type Entry, type Workout } from '../model';
import { minutesOf, type LoadContext } from '../progress/load';
import { lineOf } from '../summary/lines';
import { allSets } from '../workout/entries';
import { returnToPlanned, skip } from '../workout/status';
import { measuredSeconds } from '../workout/timing';

const ROUNDING_SEC = 1;

/** A workout before and after an exercise left it or joined it. */
interface Change {
  before: Workout;
  after: Workout;
}

/** The time that Progress gives the workout once it is completed. */
function secondsOf(workout: Workout, context: LoadContext): number {
  return Math.round(minutesOf(lineOf({ ...workout, status: 'completed' }), context) * 60);
}

/** What the sets that left took. Where the workout was shorter than its sets suggest, only guessed time shrinks. */
function secondsLeaving({ before, after }: Change, context: LoadContext): number {
  const likely = (entries: Entry[]): number =>
    secondsOf({ ...before, entries, durationSec: undefined }, context);
  const gone = before.entries.filter(({ id }) => !after.entries.some((kept) => kept.id === id));
  const [wholeSec, goneSec] = [secondsOf(before, context), likely(gone)];
  const sharedSec = goneSec && goneSec * Math.min(1, wholeSec / (goneSec + likely(after.entries)));
  const [min, max] = [measuredSeconds(gone), wholeSec - measuredSeconds(after.entries)];
  return min < max ? clamp(sharedSec, { min, max }) : sharedSec;
}

/** Sets that add up to the time by themselves need no duration beside them. */
function lasting(workout: Workout, seconds: number, context: LoadContext): Workout {
  if (Math.abs(secondsOf(workout, context) - seconds) <= ROUNDING_SEC) return workout;
  return { ...workout, durationSec: Math.min(Math.round(seconds), LIMITS.durationSec) };
}

/** The figures of two sessions as one. `share` is the part of their time that is the source's. */
function joinedFigures(source: Workout, target: Workout, share: number): Partial<Workout> {
  const mean = (moved?: number, own?: number): number | undefined =>
    moved && own ? Math.round(moved * share + own * (1 - share)) : (own ?? moved);
  const notes = unique([target.notes, source.notes]).filter(Boolean).join('\n');
  return {
    notes: notes.length > LIMITS.notesLength ? target.notes : notes,
    effort: mean(source.effort, target.effort),
    avgHeartRate: mean(source.avgHeartRate, target.avgHeartRate),
    climbM: source.climbM ? source.climbM + (target.climbM ?? 0) : target.climbM,
  };
}

/**
 * Ticked sets take their time from one workout to the other, so that it never counts twice. The last of them
 * take the whole session, and the workout that they leave is skipped: neither done nor missed.
 */
export function handOver(source: Change, target: Change, context: LoadContext): [Workout, Workout] {
  const isCompleted = source.before.status === 'completed';
  if (!isCompleted && !source.before.durationSec) return [source.after, target.after];

  const takesAll = !allSets(source.after.entries).some((set) => set.done);
  const sourceSec = secondsOf(source.before, context);
  const movedSec = Math.floor(takesAll ? sourceSec : secondsLeaving(source, context));
  const targetSec = secondsOf(target.before, context) + movedSec;
  // One that is yet to be finished has no time but what it was handed, and its Finish keeps that.
  const wasFinished = target.before.status === 'completed' || target.before.finishedAt !== null;
  const grown = lasting(
    target.after,
    wasFinished ? targetSec : (target.before.durationSec ?? 0) + movedSec,
    context,
  );
  if (!takesAll || !isCompleted) return [lasting(source.after, sourceSec - movedSec, context), grown];

  const figures = joinedFigures(source.before, target.before, movedSec && movedSec / targetSec);
  const emptied = omit(source.after, ['effort', 'avgHeartRate', 'climbM']);
  return [skip(returnToPlanned(emptied)), { ...grown, ...figures }];
}
