import { sumBy } from 'remeda';
import { formatClock, formatDuration } from '../duration';
import type { Entry, PlayerState, UnitSystem } from '../model';
import { stepsOf, type Step } from '../session/order';
import { countOf, joinDetails } from '../text';
import { unitsFor } from '../units';
import { describeSet } from '../workout/describe';
import { currentStep, stepAfter } from './phases';
import { inSameGroup, playsOn, restBetween, timingOf, type PlayMode, type PlayRules } from './programme';
import { roundsDone } from './rounds';

/** The words around the player's clock. */
export interface PlayerView {
  /** What the clock is timing: the work, in one of its modes, or the wait before it. */
  mode: PlayMode | 'wait';
  title: string;
  detail: string;
  /** How it has gone so far, and what comes next. */
  notes: string[];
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

/** "Last 4:12" and "Total 31:40", over the times taken before this set. */
function describeSplits(entries: readonly Entry[], current: Step): string[] {
  const steps = stepsOf(entries);
  const place = steps.findIndex(({ set }) => set.id === current.set.id);
  const splits = steps.slice(0, place).flatMap(({ set }) => (set.done && set.durationSec) || []);
  const last = splits.at(-1);
  if (last === undefined) return [];
  const total = splits.length > 1 ? [`Total ${formatClock(sumBy(splits, (split) => split))}`] : [];
  return [`Last ${formatClock(last)}`, ...total];
}

/** The words on the button that starts the player on a set. */
export function describeStart(step: Step): string {
  const { mode, seconds } = timingOf(step);
  if (mode === 'amrap') return seconds ? `Start ${formatDuration(seconds)} AMRAP` : 'Start AMRAP';
  return { countdown: 'Start timer', stopwatch: 'Start stopwatch', emom: 'Start EMOM' }[mode];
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
  const splits = mode === 'stopwatch' ? describeSplits(entries, step) : [];

  if (player.phase !== 'work') {
    return {
      mode: 'wait',
      title: player.phase === 'rest' ? 'Rest' : 'Get ready',
      detail: amrapId ? detail : joinDetails(nameOf(step), detail),
      notes: splits,
      isSplit: false,
    };
  }

  const next = stepAfter(player, entries);
  return {
    mode,
    title: amrapId ? countOf(roundsDone(entries, amrapId), 'round') : nameOf(step),
    detail,
    notes: next && next.entry.id !== step.entry.id ? [...splits, `Next: ${nameOf(next)}`] : splits,
    isSplit: next !== undefined && playsOn(next, rules) && restBetween(step, next, rules) === 0,
  };
}
