import { instantOf } from '../calendar';
import type { Entry, PlayerState } from '../model';
import type { Step } from '../session/order';
import { findStep, playsOn, restBetween, stepAfter, stepsLeft, timingOf, type PlayRules } from './programme';

/** Time to put the phone down and get into position. */
const READY_SEC = 5;

function phaseOf(
  workoutId: string,
  { set }: Step,
  phase: PlayerState['phase'],
  seconds: number | null,
  at: number,
): PlayerState {
  return { workoutId, setId: set.id, phase, seconds, startedAt: instantOf(at), pausedAt: null };
}

/** A stopwatch starts at the tap. A countdown first gives a few seconds to get ready. */
export function firstPhase(workoutId: string, step: Step, now: number): PlayerState {
  return timingOf(step).seconds === null
    ? phaseOf(workoutId, step, 'work', null, now)
    : phaseOf(workoutId, step, 'ready', READY_SEC, now);
}

/** The work on a set, or null where the player has nothing to do with it. */
export function workPhase(
  workoutId: string,
  step: Step | undefined,
  at: number,
  rules: PlayRules,
): PlayerState | null {
  return step && playsOn(step, rules) ? phaseOf(workoutId, step, 'work', timingOf(step).seconds, at) : null;
}

/** The set that the player is on. Before the work, it passes over any that were ticked by hand. */
export function currentStep(player: PlayerState, entries: readonly Entry[]): Step | undefined {
  return player.phase === 'work' ? findStep(entries, player.setId) : stepsLeft(entries, player.setId)[0];
}

/** What follows a phase that ends at `at`; null when the player is through. */
export function phaseAfter(
  player: PlayerState,
  entries: readonly Entry[],
  at: number,
  rules: PlayRules,
): PlayerState | null {
  const step = currentStep(player, entries);
  if (!step || player.phase !== 'work') return workPhase(player.workoutId, step, at, rules);
  const next = stepAfter(entries, step);
  const restSec = next ? restBetween(step, next, rules) : 0;
  return next && restSec > 0
    ? phaseOf(player.workoutId, next, 'rest', restSec, at)
    : workPhase(player.workoutId, next, at, rules);
}
