import { firstBy } from 'remeda';
import { formatClock, formatDuration } from '../duration';
import type { Entry, PlayerState, UnitSystem } from '../model';
import { stepsOf, type Step } from '../session/order';
import { countOf, joinDetails } from '../text';
import { unitsFor } from '../units';
import { describeSet } from '../workout/describe';
import { measuredSeconds } from '../workout/timing';
import { currentStep, stepAfter } from './phases';
import { inSameGroup, playsOn, restBetween, timingOf, type PlayMode, type PlayRules } from './programme';
import { roundsDone } from './rounds';

/** The words around the player's clock. */
export interface PlayerView {
  /** What the clock is timing: the work, in one of its modes, or the wait before it. */
  mode: PlayMode | 'wait';
  title: string;
  detail: string;
  /** How it has gone so far, and what comes next, for the figure on the clock. */
  notesAt: (clockSec: number) => string[];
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

/** "Last 4:12" and "Total 31:40". The total includes the leg that is running, where there is one. */
function describeSplits(entries: readonly Entry[], runningSec: number | null): string[] {
  const splits = stepsOf(entries).flatMap(({ set }) => (set.done && set.durationSec ? set : []));
  const lastSec = firstBy(splits.toReversed(), [({ doneAt }) => doneAt ?? '', 'desc'])?.durationSec;
  if (!lastSec) return [];
  const last = `Last ${formatClock(lastSec)}`;
  if (splits.length === 1 && runningSec === null) return [last];
  return [last, `Total ${formatClock(measuredSeconds(entries) + (runningSec ?? 0))}`];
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
  const splitsWith = (runningSec: number | null): string[] =>
    mode === 'stopwatch' ? describeSplits(entries, runningSec) : [];

  if (player.phase !== 'work') {
    return {
      mode: 'wait',
      title: player.phase === 'rest' ? 'Rest' : 'Get ready',
      detail: amrapId ? detail : joinDetails(nameOf(step), detail),
      notesAt: () => splitsWith(null),
      isSplit: false,
    };
  }

  const next = stepAfter(player, entries);
  const toCome = next && next.entry.id !== step.entry.id ? [`Next: ${nameOf(next)}`] : [];
  return {
    mode,
    title: amrapId ? countOf(roundsDone(entries, amrapId), 'round') : nameOf(step),
    detail,
    notesAt: (clockSec) => [...splitsWith(clockSec), ...toCome],
    isSplit: next !== undefined && playsOn(next, rules) && restBetween(step, next, rules) === 0,
  };
}
