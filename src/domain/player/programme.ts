import type { Entry, ExerciseLookup } from '../model';
import { blocksOf, stepsOf, type Step } from '../session/order';
import { allSets } from '../workout/entries';
import { isPaced, pacedSeconds } from '../workout/groups';

/** What the player needs to know beyond the workout's entries. */
export interface PlayRules {
  exerciseOf: ExerciseLookup;
  /** The seconds of rest that follow a round ending with this entry. */
  restOf: (entry: Entry) => number;
}

export type PlayMode = 'countdown' | 'stopwatch' | 'emom' | 'amrap';

/** How a set is played. Reps and distances take as long as they take, whatever time was planned for them. */
export function timingOf({ entry, set }: Step): { mode: PlayMode; seconds: number | null } {
  const { group } = entry;
  if (group?.kind === 'emom' || group?.kind === 'amrap')
    return { mode: group.kind, seconds: pacedSeconds(group) };
  return set.durationSec && !set.distanceM && !set.reps
    ? { mode: 'countdown', seconds: set.durationSec }
    : { mode: 'stopwatch', seconds: null };
}

/** Whether the player starts on a set. Lifts are left to the tick and the rest timer, unless they are on the clock. */
function isTimed({ entry }: Step, { exerciseOf }: PlayRules): boolean {
  const isOnTheClock = entry.group !== undefined && entry.group.kind !== 'superset';
  return isOnTheClock || exerciseOf(entry.exerciseId).measure !== 'strength';
}

/** Whether the player carries on into a set: a timed one, or a race's station, which is one set with no rest. */
export function playsOn(step: Step, rules: PlayRules): boolean {
  return isTimed(step, rules) || (step.entry.sets.length === 1 && rules.restOf(step.entry) === 0);
}

export function inSameGroup(one: Entry, other: Entry): boolean {
  return one.group !== undefined && one.group.id === other.group?.id;
}

export function findStep(entries: readonly Entry[], setId: string): Step | undefined {
  return stepsOf(entries).find(({ set }) => set.id === setId);
}

/** Where the player would start on an exercise: the first set left in it or its group, if that is timed. */
export function startingStep(entries: readonly Entry[], entryId: string, rules: PlayRules): Step | undefined {
  const block = blocksOf(entries).find((each) => each.some(({ id }) => id === entryId)) ?? [];
  const step = stepsOf(block).find(({ set }) => !set.done);
  return step && isTimed(step, rules) ? step : undefined;
}

export function idsBefore(entries: readonly Entry[], { set }: Step): string[] {
  const ids = stepsOf(entries).map((step) => step.set.id);
  return ids.slice(0, ids.indexOf(set.id));
}

/** The sets that are behind the player once it leaves this one. An AMRAP is played as one. */
export function idsPlayedWith(entries: readonly Entry[], { entry, set }: Step): string[] {
  if (entry.group?.kind !== 'amrap') return [set.id];
  return allSets(entries.filter((each) => inSameGroup(each, entry))).map(({ id }) => id);
}

/** The first undone set that the player has not passed. */
export function firstStepLeft(entries: readonly Entry[], passedIds: readonly string[]): Step | undefined {
  const passed = new Set(passedIds);
  return stepsOf(entries).find(({ set }) => !set.done && !passed.has(set.id));
}

/** An EMOM's rest is what is left of each interval, and an AMRAP has none, so theirs comes at the end. */
export function restBetween(step: Step, next: Step, { restOf }: PlayRules): number {
  const rests = isPaced(step.entry.group) ? !inSameGroup(step.entry, next.entry) : step.round !== next.round;
  return rests ? restOf(step.entry) : 0;
}
