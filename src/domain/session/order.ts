import type { Entry, SetRecord } from '../model';
import { isWorkingSet } from '../workout/sets';

/** Entries that are done together: a superset or circuit, or one exercise alone. */
export type Block = [Entry, ...Entry[]];

export interface Step {
  entry: Entry;
  set: SetRecord;
  /** Counted through the whole workout. */
  round: number;
  /** Rest comes only after a round, so not inside a superset or before a drop set. */
  endsRound: boolean;
}

type Round = Pick<Step, 'entry' | 'set'>[];

export function blocksOf(entries: readonly Entry[]): Block[] {
  const blocks: Block[] = [];
  for (const entry of entries) {
    const block = blocks.at(-1);
    if (entry.group && entry.group.id === block?.[0].group?.id) block.push(entry);
    else blocks.push([entry]);
  }
  return blocks;
}

/** Each set with the drop sets that follow it. */
function efforts(sets: readonly SetRecord[]): SetRecord[][] {
  const result: SetRecord[][] = [];
  for (const set of sets) {
    const previous = result.at(-1);
    if (set.kind === 'drop' && previous) previous.push(set);
    else result.push([set]);
  }
  return result;
}

function roundsOf(block: Block): Round[] {
  const warmUps: Round[] = [];
  const rounds: Record<number, Round> = {};
  for (const entry of block) {
    // In a group, each exercise warms up alone before the rounds begin.
    const inRounds = entry.sets.filter((set) => block.length === 1 || isWorkingSet(set));
    warmUps.push(...entry.sets.filter((set) => !inRounds.includes(set)).map((set) => [{ entry, set }]));
    efforts(inRounds).forEach((sets, round) =>
      (rounds[round + (entry.roundsMissed ?? 0)] ??= []).push(...sets.map((set) => ({ entry, set }))),
    );
  }
  return [...warmUps, ...Object.values(rounds)];
}

function stepsIn(sets: Round, round: number): Step[] {
  return sets.map(({ entry, set }, index) => ({ entry, set, round, endsRound: index === sets.length - 1 }));
}

/** Entries are immutable, and the player asks for their order again for each cue that is still to come. */
const knownSteps = new WeakMap<readonly Entry[], readonly Step[]>();

/** Every set, in the order in which it is meant to be done. */
export function stepsOf(entries: readonly Entry[]): readonly Step[] {
  const steps = knownSteps.get(entries) ?? blocksOf(entries).flatMap(roundsOf).flatMap(stepsIn);
  knownSteps.set(entries, steps);
  return steps;
}

/**
 * The set to do next. It is the first one left in the block last worked on, else the first one after that
 * block, else the first that was passed over.
 */
export function nextStep(entries: readonly Entry[]): Step | undefined {
  const steps = stepsOf(entries);
  let latest: Step | undefined;
  for (const step of steps) {
    if (step.set.done && (step.set.doneAt ?? '') >= (latest?.set.doneAt ?? '')) latest = step;
  }
  const ahead = latest ? steps.slice(steps.indexOf(latest)) : steps;
  const block = blocksOf(entries).find((each) => latest && each.includes(latest.entry)) ?? ([] as Entry[]);
  const isLeft = (step: Step): boolean => !step.set.done;
  // A warm-up that was passed over is not worth going back for.
  const isLeftInBlock = (step: Step): boolean =>
    isLeft(step) && block.includes(step.entry) && (isWorkingSet(step.set) || ahead.includes(step));
  return steps.find(isLeftInBlock) ?? ahead.find(isLeft) ?? steps.find(isLeft);
}
