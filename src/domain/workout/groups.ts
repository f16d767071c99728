import { formatDuration } from '../duration';
import { insertAt, removeById, type NewId } from '../lists';
import type { Entry, Group } from '../model';

const EMOM_DEFAULT_SEC = 60;

export const GROUP_NAMES: Record<Group['kind'], string> = {
  superset: 'Superset',
  circuit: 'Circuit',
  emom: 'EMOM',
  amrap: 'AMRAP',
};

/** "Superset", "EMOM · every 90 s", "AMRAP · 20 min". */
export function describeGroup({ kind, seconds }: Group): string {
  if (!seconds) return GROUP_NAMES[kind];
  return `${GROUP_NAMES[kind]} · ${kind === 'emom' ? 'every ' : ''}${formatDuration(seconds)}`;
}

/** An EMOM or AMRAP goes by the clock, and has no rests of its own. */
export function isPaced(group: Group | undefined): boolean {
  return group?.kind === 'emom' || group?.kind === 'amrap';
}

/** The length of an EMOM's interval, or of a whole AMRAP. Null for any other group, and for an AMRAP with no cap. */
export function pacedSeconds(group: Group | undefined): number | null {
  if (group?.kind === 'emom') return group.seconds || EMOM_DEFAULT_SEC;
  return (group?.kind === 'amrap' && group.seconds) || null;
}

function withoutGroup({ group: _group, roundsMissed: _roundsMissed, ...entry }: Entry): Entry {
  return entry;
}

/** An EMOM or AMRAP can be one exercise alone; a superset or circuit cannot. */
export function dissolveLoneGroups(entries: readonly Entry[]): Entry[] {
  return entries.map((entry) => {
    const { group } = entry;
    const needsPartner = group?.kind === 'superset' || group?.kind === 'circuit';
    const hasPartner = entries.some((other) => other !== entry && other.group?.id === group?.id);
    return needsPartner && !hasPartner ? withoutGroup(entry) : entry;
  });
}

/** An entry leaves its partners' group behind, but takes along one that was its own. */
export function detached(entry: Entry, others: readonly Entry[], newId: NewId): Entry {
  const { group } = entry;
  const isOwnGroup = group && !others.some((other) => other.group?.id === group.id);
  return isOwnGroup ? { ...entry, group: { ...group, id: newId() } } : withoutGroup(entry);
}

/** An entry that lands inside a group goes after it, so that it neither joins nor splits it. */
export function insertOutsideGroups(entries: readonly Entry[], index: number, entry: Entry): Entry[] {
  let place = Math.min(index, entries.length);
  const groupId = entries[place - 1]?.group?.id;
  while (groupId && entries[place]?.group?.id === groupId) place += 1;
  return dissolveLoneGroups(insertAt(entries, place, entry));
}

/** Moves an entry to a place counted without it. It stays in its group while it stays beside a partner. */
export function reorderEntry(
  entries: readonly Entry[],
  entryId: string,
  index: number,
  newId: NewId,
): Entry[] {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) return [...entries];
  const others = removeById(entries, entryId);
  const place = Math.min(index, others.length);
  const neighbours = [others[place - 1], others[place]];
  const staysInGroup = entry.group && neighbours.some((other) => other?.group?.id === entry.group?.id);
  return staysInGroup
    ? insertAt(others, place, entry)
    : insertOutsideGroups(others, place, detached(entry, others, newId));
}

/** Moves an entry one place up or down, or past the whole of a group that it is not in. */
export function nudgeEntry(entries: readonly Entry[], entryId: string, by: -1 | 1, newId: NewId): Entry[] {
  const index = entries.findIndex(({ id }) => id === entryId);
  const passed = entries[index + by]?.group?.id;
  const entersGroup = by === -1 && passed && passed !== entries[index]?.group?.id;
  const place = entersGroup ? entries.findIndex((entry) => entry.group?.id === passed) : index + by;
  return reorderEntry(entries, entryId, Math.max(0, place), newId);
}

export function removeEntry(entries: readonly Entry[], entryId: string): Entry[] {
  return dissolveLoneGroups(removeById(entries, entryId));
}

function isWith(entry: Entry, other: Entry | undefined): boolean {
  return entry === other || (entry.group !== undefined && entry.group.id === other?.group?.id);
}

/** Gives an entry and its partners a new group, or none. */
export function regroup(entries: readonly Entry[], entryId: string, group: Group | null): Entry[] {
  const member = entries.find(({ id }) => id === entryId);
  const regrouped = entries.map((entry) => {
    if (!isWith(entry, member)) return entry;
    return group ? { ...entry, group } : withoutGroup(entry);
  });
  return dissolveLoneGroups(regrouped);
}

/** The first entry after this one's group. */
export function entryAfterGroup(entries: readonly Entry[], entryId: string): Entry | undefined {
  const member = entries.find(({ id }) => id === entryId);
  return entries[entries.findLastIndex((entry) => isWith(entry, member)) + 1];
}

/** Makes one group of an entry's and the next: a superset of two, a circuit of more, or the timed group it was. */
export function joinWithNext(entries: readonly Entry[], entryId: string, newId: NewId): Entry[] {
  const first = entries.find(({ id }) => id === entryId);
  const next = entryAfterGroup(entries, entryId);
  const members = entries.filter((entry) => isWith(entry, first) || isWith(entry, next));
  if (!first || !next) return [...entries];
  const timed = [first.group, next.group].find(isPaced);
  const group: Group = timed ?? { id: newId(), kind: members.length > 2 ? 'circuit' : 'superset' };
  return entries.map((entry) => (members.includes(entry) ? { ...entry, group } : entry));
}
