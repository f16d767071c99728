import { omit } from 'remeda';
import { instantOf } from '../calendar';
import type { Entry, PlayerState } from '../model';
import type { Step } from '../session/order';
import { allSets } from '../workout/entries';
import { isPaced } from '../workout/groups';
import { elapsedSeconds } from './clock';
import { currentStep } from './phases';
import { catchUp, type Playing } from './play';
import type { PlayRules } from './programme';

// A phone that is locked through a workout looks the same as one that was walked away from, until it is picked up.

/** Someone who trained to the end is back at the app within this long of the last set. */
const LATEST_RETURN_MS = 15 * 60_000;
/** With the app in front, a set is logged within this long of its end. */
const WATCHED_MS = 3000;
/** A stopwatch that has run longer than this, and well past its plan, was probably forgotten. */
const LONGEST_UNPLANNED_SEC = 3 * 3600;

function isForgotten(player: PlayerState, entries: readonly Entry[], now: number): boolean {
  const plannedSec = currentStep(player, entries)?.set.durationSec ?? 0;
  return elapsedSeconds(player, now) > Math.max(LONGEST_UNPLANNED_SEC, plannedSec * 1.5);
}

/** The sets that the clock ticked on the way from `before` to `after`, with how long ago each ended. */
function tickedBetween(
  before: readonly Entry[],
  after: readonly Entry[],
  now: number,
): { id: string; agoMs: number }[] {
  if (after === before) return [];
  const wasDone = new Set(allSets(before).flatMap((set) => (set.done ? set.id : [])));
  return allSets(after).flatMap(({ id, doneAt }) =>
    doneAt && !wasDone.has(id) ? { id, agoMs: now - Date.parse(doneAt) } : [],
  );
}

/** The ids of the sets that a catch-up logged, and that ended while nobody was watching. */
export function unwatchedBetween(before: readonly Entry[], after: readonly Entry[], now: number): string[] {
  return tickedBetween(before, after, now).flatMap(({ id, agoMs }) => (agoMs > WATCHED_MS ? id : []));
}

/** Catches up, unless that would log work which nobody came back from. Then it logs nothing, and asks. */
export function catchUpOrAsk(player: PlayerState, entries: Entry[], now: number, rules: PlayRules): Playing {
  const { askedAt } = player;
  if (askedAt) {
    // A set that is ticked in the list meanwhile answers the question by hand.
    const isAnswered = allSets(entries).some(({ doneAt }) => doneAt !== null && doneAt >= askedAt);
    return { player: isAnswered ? null : player, entries };
  }
  const due = catchUp({ player, entries }, now, rules);
  const ticked = tickedBetween(entries, due.entries, now);
  if (ticked.length === 0) return due;
  const wasLeft = due.player
    ? due.player.seconds === null && isForgotten(due.player, due.entries, now)
    : ticked.every(({ agoMs }) => agoMs > LATEST_RETURN_MS);
  return wasLeft ? { player: { ...player, askedAt: instantOf(now) }, entries } : due;
}

/** Logs what a player that was left running went through, at the times it did. */
export function logUnseen(player: PlayerState, entries: Entry[], now: number, rules: PlayRules): Playing {
  const played = catchUp({ player: omit(player, ['askedAt']), entries }, now, rules);
  return { player: null, entries: played.entries };
}

/** How many sets `logUnseen` would tick. */
export function countUnseen(player: PlayerState, entries: Entry[], now: number, rules: PlayRules): number {
  return tickedBetween(entries, logUnseen(player, entries, now, rules).entries, now).length;
}

/** A set whose time is being taken, and would be lost by a Finish. */
export interface RunningSet {
  step: Step;
  seconds: number;
  /** A stopwatch on the only set left, where Finish plainly means "stop the watch". */
  isFinalStopwatch: boolean;
}

/** Null for a clock that was forgotten, and for an EMOM's or AMRAP's, which is no set's time. */
export function runningSet(player: PlayerState, entries: readonly Entry[], now: number): RunningSet | null {
  const step = currentStep(player, entries);
  if (!step || player.phase !== 'work' || isPaced(step.entry.group)) return null;
  if (player.askedAt || isForgotten(player, entries, now)) return null;
  const isLast = allSets(entries).every((set) => set.done || set.id === step.set.id);
  return {
    step,
    seconds: Math.round(elapsedSeconds(player, now)),
    isFinalStopwatch: isLast && player.seconds === null,
  };
}
