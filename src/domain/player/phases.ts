import { instantOf } from '../calendar';
import type { Entry, PlayerState } from '../model';
import type { Step } from '../session/order';
import {
  findStep,
  firstStepLeft,
  idsBefore,
  idsPlayedWith,
  playsOn,
  restBetween,
  timingOf,
  type PlayRules,
} from './programme';

/** Time to put the phone down and get into position. */
const READY_SEC = 5;

/** What one phase hands on to the next. */
type Course = Pick<PlayerState, 'workoutId' | 'passedIds'>;

function phaseOf(
  course: Course,
  { set }: Step,
  phase: PlayerState['phase'],
  seconds: number | null,
  at: number,
): PlayerState {
  return { ...course, setId: set.id, phase, seconds, startedAt: instantOf(at), pausedAt: null };
}

/** A stopwatch starts at the tap. A countdown first gives a few seconds to get ready. */
export function firstPhase(
  workoutId: string,
  entries: readonly Entry[],
  step: Step,
  now: number,
): PlayerState {
  const course = { workoutId, passedIds: idsBefore(entries, step) };
  return timingOf(step).seconds === null
    ? phaseOf(course, step, 'work', null, now)
    : phaseOf(course, step, 'ready', READY_SEC, now);
}

/** The set that the player is on. Until the work begins, a tick or a move in the list can make it another. */
export function currentStep(player: PlayerState, entries: readonly Entry[]): Step | undefined {
  const step = findStep(entries, player.setId);
  return !step || player.phase === 'work' ? step : firstStepLeft(entries, player.passedIds);
}

function stepAtWork(player: PlayerState, entries: readonly Entry[]): Step | undefined {
  return player.phase === 'work' ? findStep(entries, player.setId) : undefined;
}

function courseAfter(player: PlayerState, entries: readonly Entry[]): Course {
  const { workoutId, passedIds } = player;
  const step = stepAtWork(player, entries);
  return { workoutId, passedIds: step ? [...passedIds, ...idsPlayedWith(entries, step)] : passedIds };
}

/** The set whose work is the next to begin. */
export function stepAfter(player: PlayerState, entries: readonly Entry[]): Step | undefined {
  return firstStepLeft(entries, courseAfter(player, entries).passedIds);
}

/** The next work, from `at`; null where the player has nothing to do with the next set. */
export function workAfter(
  player: PlayerState,
  entries: readonly Entry[],
  at: number,
  rules: PlayRules,
): PlayerState | null {
  const next = stepAfter(player, entries);
  return next && playsOn(next, rules)
    ? phaseOf(courseAfter(player, entries), next, 'work', timingOf(next).seconds, at)
    : null;
}

/** What follows a phase that ends at `at`; null when the player is through. */
export function phaseAfter(
  player: PlayerState,
  entries: readonly Entry[],
  at: number,
  rules: PlayRules,
): PlayerState | null {
  const step = stepAtWork(player, entries);
  const next = step && stepAfter(player, entries);
  const restSec = step && next ? restBetween(step, next, rules) : 0;
  return next && restSec > 0
    ? phaseOf(courseAfter(player, entries), next, 'rest', restSec, at)
    : workAfter(player, entries, at, rules);
}
