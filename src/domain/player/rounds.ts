import { times } from 'remeda';
import { secondsBetween } from '../calendar';
import { upsert, type NewId } from '../lists';
import type { Entry, Instant } from '../model';
import { freshSet, newSet } from '../workout/sets';
import { SLIP_SEC } from './clock';

/** The rounds of a group in which every exercise was done. */
export function roundsDone(entries: readonly Entry[], groupId: string): number {
  const counts = entries
    .filter(({ group }) => group?.id === groupId)
    .map(({ sets }) => sets.filter((set) => set.done).length);
  return counts.length > 0 ? Math.min(...counts) : 0;
}

/** Counts one more round of an AMRAP: each exercise's next set is ticked, or its last one is repeated. */
export function withRound(
  entries: readonly Entry[],
  groupId: string,
  doneAt: Instant,
  newId: NewId,
): Entry[] {
  const rounds = roundsDone(entries, groupId);
  return entries.map((entry) => {
    const isAhead = entry.sets.filter((set) => set.done).length > rounds;
    const isSlip = entry.sets.some(
      (set) => set.doneAt && Math.abs(secondsBetween(set.doneAt, doneAt)) < SLIP_SEC,
    );
    if (entry.group?.id !== groupId || isAhead || isSlip) return entry;
    const last = entry.sets.at(-1);
    const next =
      entry.sets.find((set) => !set.done) ?? (last ? freshSet(last, newId, 'done') : newSet(newId));
    return { ...entry, sets: upsert(entry.sets, { ...next, done: true, doneAt }) };
  });
}

/** An AMRAP as done in this many rounds. A planned set beyond them stays, unticked. */
export function withRounds(
  entries: readonly Entry[],
  groupId: string,
  rounds: number,
  newId: NewId,
): Entry[] {
  return entries.map((entry) => {
    const last = entry.sets.at(-1);
    if (entry.group?.id !== groupId || !last) return entry;
    const added = times(rounds - entry.sets.length, () => freshSet(last, newId, 'done'));
    const sets = [...entry.sets, ...added].map((set, round) => ({ ...set, done: round < rounds }));
    return { ...entry, sets: sets.filter((set) => set.done || set.planned) };
  });
}
