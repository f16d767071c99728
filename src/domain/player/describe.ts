import { sumBy } from 'remeda';
import { formatClock } from '../duration';
import type { Entry, PlayerState, UnitSystem } from '../model';
import { stepsOf, type Step } from '../session/order';
import { countOf, joinDetails } from '../text';
import { unitsFor } from '../units';
import { describeSet } from '../workout/describe';
import { currentStep } from './phases';
import {
  inSameGroup,
  playsOn,
  restBetween,
  stepAfter,
  timingOf,
  type PlayMode,
  type PlayRules,
} from './programme';
import { roundsDone } from './rounds';

/** The words around the player's clock. */
export interface PlayerView {
  /** What the clock is timing: the work, in one of its modes, or the wait before it. */
  mode: PlayMode | 'wait';
  title: string;
  detail: string;
  /** What comes next, or how it has gone so far. */
  footnote: string;
  /** Whether more timed work follows at once, which makes a tap on a stopwatch a split. */
  isSplit: boolean;
}

/** "2 of 6 · 800 m". The clock is there for the time, so that is left out where there is more to say. */
function describeStep({ entry, set }: Step, { exerciseOf }: PlayRules, appSystem: UnitSystem): string {
  const place = entry.sets.findIndex(({ id }) => id === set.id) + 1;
  const amounts = set.distanceM || set.reps ? { ...set, durationSec: null } : set;
  return joinDetails(
    entry.sets.length > 1 && `${place} of ${entry.sets.length}`,
    describeSet(amounts, unitsFor(exerciseOf(entry.exerciseId), appSystem)),
  );
}

function describeRound(entries: readonly Entry[], { entry }: Step, { exerciseOf }: PlayRules): string {
  const parts = entries
    .filter((each) => inSameGroup(each, entry))
    .map(({ exerciseId, sets }) => `${sets[0]?.reps ?? ''} ${exerciseOf(exerciseId).name}`.trim());
  return joinDetails(...parts);
}

/** "Last 4:12 · total 31:40", over the times taken before this set. */
function describeSplits(entries: readonly Entry[], current: Step): string {
  const steps = stepsOf(entries);
  const place = steps.findIndex(({ set }) => set.id === current.set.id);
  const splits = steps.slice(0, place).flatMap(({ set }) => (set.done && set.durationSec) || []);
  const last = splits.at(-1);
  return joinDetails(
    last !== undefined && `Last ${formatClock(last)}`,
    splits.length > 1 && `total ${formatClock(sumBy(splits, (split) => split))}`,
  );
}

export function describePlayer(
  player: PlayerState,
  entries: readonly Entry[],
  rules: PlayRules,
  appSystem: UnitSystem,
): PlayerView | null {
  const step = currentStep(player, entries);
  if (!step) return null;
  const nameOf = ({ entry }: Step): string => rules.exerciseOf(entry.exerciseId).name;
  const { mode } = timingOf(step);
  const amrapId = mode === 'amrap' ? step.entry.group?.id : undefined;
  const detail = amrapId ? describeRound(entries, step, rules) : describeStep(step, rules, appSystem);

  if (player.phase !== 'work') {
    return {
      mode: 'wait',
      title: player.phase === 'rest' ? 'Rest' : 'Get ready',
      detail: amrapId ? detail : joinDetails(nameOf(step), detail),
      footnote: mode === 'stopwatch' ? describeSplits(entries, step) : '',
      isSplit: false,
    };
  }

  const next = stepAfter(entries, step);
  return {
    mode,
    title: amrapId ? countOf(roundsDone(entries, amrapId), 'round') : nameOf(step),
    detail,
    footnote: joinDetails(
      mode === 'stopwatch' && describeSplits(entries, step),
      next && next.entry.id !== step.entry.id && `Next: ${nameOf(next)}`,
    ),
    isSplit: next !== undefined && playsOn(next, rules) && restBetween(step, next, rules) === 0,
  };
}
