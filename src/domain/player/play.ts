import { instantOf } from '../calendar';
import { LIMITS, type Entry, type PlayerState, type SetRecord } from '../model';
import type { Step } from '../session/order';
import { mapSets } from '../workout/entries';
import { elapsedSeconds, endOf, SLIP_SEC } from './clock';
import { currentStep, phaseAfter, workAfter } from './phases';
import { timingOf, type PlayRules } from './programme';

/** The player, null once it is through, and the entries that it writes into. */
export interface Playing {
  player: PlayerState | null;
  entries: Entry[];
}

function withSet(entries: Entry[], { set }: Step, values: Partial<SetRecord>): Entry[] {
  return mapSets(entries, (each) => (each.id === set.id ? { ...each, ...values } : each));
}

function splitOf(player: PlayerState, at: number): number {
  return Math.min(Math.round(elapsedSeconds(player, at)), LIMITS.durationSec);
}

/** Ticks the set being played. A set in an EMOM keeps its amounts, and an AMRAP's are ticked by the round. */
function logged(player: PlayerState, entries: Entry[], at: number): Entry[] {
  const step = currentStep(player, entries);
  if (!step || player.phase !== 'work' || step.set.done) return entries;
  const { mode } = timingOf(step);
  if (mode === 'amrap') return entries;
  const time = mode === 'emom' ? {} : { durationSec: splitOf(player, at) };
  return withSet(entries, step, { ...time, done: true, doneAt: instantOf(at) });
}

function endPhase(player: PlayerState, entries: Entry[], at: number, rules: PlayRules): Playing {
  return { player: phaseAfter(player, entries, at, rules), entries: logged(player, entries, at) };
}

/** One change that is due by `now`, or null when the player is up to date. */
function dueChange(player: PlayerState, entries: Entry[], now: number, rules: PlayRules): Playing | null {
  const step = currentStep(player, entries);
  if (!step) return { player: null, entries };

  const { mode, seconds } = timingOf(step);
  if (step.set.done && (mode === 'countdown' || mode === 'stopwatch')) {
    // Ticked in the list: what was shown is logged, and the clock fills in only a blank time.
    const at = step.set.doneAt ? Date.parse(step.set.doneAt) : now;
    const durationSec = step.set.durationSec ?? (splitOf(player, at) || null);
    return {
      player: phaseAfter(player, entries, at, rules),
      entries: withSet(entries, step, { durationSec }),
    };
  }

  // Only a longer time is taken up: on the way to 1:30 the field passes 0:01, which must not end the set.
  const isLengthened = mode === 'countdown' && (seconds ?? 0) > (player.seconds ?? Infinity);
  if (player.phase === 'work' && isLengthened) return { player: { ...player, seconds }, entries };

  const end = endOf(player);
  return end !== null && end <= now ? endPhase(player, entries, end, rules) : null;
}

/**
 * Brings the player up to `now`, and in line with any edit to its sets. Each phase starts exactly when the
 * last one ended, so the result is the same whether the app was open all along or not.
 */
export function catchUp(playing: Playing, now: number, rules: PlayRules): Playing {
  let current = playing;
  for (;;) {
    const changed = current.player && dueChange(current.player, current.entries, now, rules);
    if (!changed) return current;
    current = changed;
  }
}

/** Ends the phase at a tap, and logs the work with the time it took. */
export function complete(player: PlayerState, entries: Entry[], now: number, rules: PlayRules): Playing {
  const isSlip = elapsedSeconds(player, now) < SLIP_SEC;
  return isSlip ? { player, entries } : endPhase(player, entries, now, rules);
}

/** Cuts a rest short, or passes over the work, which stays unticked and earns no rest. */
export function skip(player: PlayerState, entries: Entry[], now: number, rules: PlayRules): Playing {
  return { player: workAfter(player, entries, now, rules), entries };
}
