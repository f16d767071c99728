import { firstBy, sumBy, unique } from 'remeda';
import { instantOf } from '../calendar';
import type { NewId } from '../lists';
import { climbSchema, effortSchema, heartRateSchema, idSchema, LIMITS } from '../model';
import type { Entry, Exercise, SetRecord, Workout, WorkoutType } from '../model';
import { nameKey } from '../text';
import { allSets } from '../workout/entries';
import { newWorkout } from '../workout/workouts';
import { clipName, clipNotes } from './clip';
import { hashOf } from './fingerprint';
import type { ImportedEntry, ImportedSet, ImportedWorkout, Source } from './imported';
import { plausibleAmounts, plausibleDuration, type Checks } from './plausible';
import { resolveStart, type Zone } from './zone';

export interface Conversion extends Checks {
  zone: Zone;
  types: readonly WorkoutType[];
  exerciseFor(entry: ImportedEntry): Exercise;
  newId: NewId;
}

/**
 * The same whenever this workout is read, whatever the answers and the zone, so that a second import knows it
 * even after it was edited or moved. It is to the minute, as a spreadsheet drops the seconds.
 */
export function stableIdOf({ id, start, name }: ImportedWorkout, source: Source): string {
  if (id && idSchema.safeParse(id).success) return id;
  const ms = 'wallMs' in start ? start.wallMs : start.utcMs;
  const moment = ms === undefined ? ('date' in start ? start.date : '') : Math.floor(ms / 60_000);
  return `${nameKey(source).replace(' ', '-')}-${moment}-${hashOf(nameKey(name))}`;
}

function toSet(imported: ImportedSet, conversion: Conversion): SetRecord {
  const amounts = plausibleAmounts(imported, conversion);
  const set: SetRecord = { id: conversion.newId(), ...amounts, done: !imported.undone, doneAt: null };
  if (imported.kind) set.kind = imported.kind;
  if (imported.effort && effortSchema.safeParse(imported.effort).success) set.effort = imported.effort;
  return set;
}

function toNotes(notes: string, line: number | undefined, checks: Checks): string {
  if (notes.length > LIMITS.notesLength) checks.adjusted(line, 'A note is cut at 2,000 characters.');
  return clipNotes(notes);
}

function toEntries({ entries, line }: ImportedWorkout, conversion: Conversion): Entry[] {
  const groupIds = new Map(
    unique(entries.flatMap(({ group }) => group?.id ?? [])).map((id) => [id, conversion.newId()]),
  );
  return entries.map((entry) => ({
    id: conversion.newId(),
    exerciseId: conversion.exerciseFor(entry).id,
    notes: toNotes(entry.notes, entry.sets[0]?.line ?? line, conversion),
    restSec:
      entry.restSec === undefined ? null : Math.min(Math.abs(Math.round(entry.restSec)), LIMITS.restSec),
    sets: entry.sets.map((set) => toSet(set, conversion)),
    ...(entry.group && { group: { ...entry.group, id: groupIds.get(entry.group.id) ?? entry.group.id } }),
  }));
}

/** The type of the longest leg of an activity, or of most of a gym workout's sets. */
function typeOf(imported: ImportedWorkout, conversion: Conversion): string {
  const named = conversion.types.find(({ name }) => nameKey(name) === nameKey(imported.typeName ?? ''));
  const shares = new Map<string, number>();
  for (const entry of imported.entries) {
    const { typeId } = conversion.exerciseFor(entry);
    const share = entry.isActivity ? sumBy(entry.sets, (set) => set.durationSec ?? 1) : entry.sets.length;
    shares.set(typeId, (shares.get(typeId) ?? 0) + share);
  }
  return named?.id ?? firstBy([...shares], ([, share]) => -share)?.[0] ?? 'other';
}

/** The name for a workout that its file does not name. */
function defaultName({ entries }: ImportedWorkout, conversion: Pick<Conversion, 'exerciseFor'>): string {
  const sports = unique(
    entries.filter((entry) => entry.isActivity).map((entry) => conversion.exerciseFor(entry).name),
  );
  return sports.length > 1 ? 'Multisport' : (sports[0] ?? 'Workout');
}

/** A workout that was under way when it was exported must not start running here. */
function statusOf({ status = 'completed' }: ImportedWorkout, entries: readonly Entry[]): Workout['status'] {
  if (status !== 'in_progress') return status;
  return allSets(entries).some((set) => set.done) ? 'completed' : 'planned';
}

/** A valid workout, whatever the file held. */
export function toWorkout(imported: ImportedWorkout, id: string, conversion: Conversion): Workout {
  const { date, utcMs } = resolveStart(imported.start, conversion.zone);
  const entries = toEntries(imported, conversion);
  const status = statusOf(imported, entries);
  const durationSec = plausibleDuration(imported, allSets(entries), conversion);
  const hasTimes = status === 'completed' && utcMs !== undefined;
  const effort = imported.effort && effortSchema.safeParse(imported.effort).data;
  const avgHeartRate =
    imported.avgHeartRate && heartRateSchema.safeParse(Math.round(imported.avgHeartRate)).data;
  const climbM = imported.climbM && climbSchema.safeParse(imported.climbM).data;
  return newWorkout({
    id,
    date,
    name: clipName(imported.name) || defaultName(imported, conversion),
    typeId: typeOf(imported, conversion),
    typeChosen: true,
    status,
    startedAt: hasTimes ? instantOf(utcMs) : null,
    finishedAt: hasTimes ? instantOf(utcMs + (durationSec ?? 0) * 1000) : null,
    notes: toNotes(imported.notes, imported.line, conversion),
    entries,
    ...(durationSec && { durationSec }),
    ...(effort && { effort }),
    ...(avgHeartRate && { avgHeartRate }),
    ...(climbM && { climbM }),
  });
}
