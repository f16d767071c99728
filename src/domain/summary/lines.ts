import { sumBy } from 'remeda';
import type { Entry, IsoDate, SetRecord, Workout } from '../model';
import { paceOf } from '../pace';
import { recordLinesOf, type RecordLine } from '../transfer/recordLines';
import { pacedSeconds } from '../workout/groups';
import { isWorkingSet, NO_AMOUNTS, repsOf } from '../workout/sets';
import { attemptsOf, bestsOf, type Attempts, type Bests } from './bests';

export interface Totals {
  sets: number;
  workingSets: number;
  volumeKg: number;
  distanceM: number;
  durationSec: number;
  /** Warm-ups included, unlike a record. */
  maxKg: number;
}

/** One exercise of a workout: what was done once it is completed, and until then what is planned. */
export interface ExerciseLine extends Totals {
  exerciseId: string;
  /** The rest that this workout sets for it, if any. */
  restSec?: number;
  /** Its part of an EMOM's or AMRAP's time, where all its sets are in one. */
  pacedSec?: number;
  bests?: Bests;
  /** In place of `bests`, until the workout is completed. */
  attempts?: Attempts;
  /** Over the done working sets that have both a distance and a time. */
  paceSecPerKm?: number;
}

/** What questions about history need to know of a workout, so that they never load its sets. */
export interface WorkoutLine extends Pick<
  Workout,
  | 'id'
  | 'date'
  | 'name'
  | 'typeId'
  | 'categoryId'
  | 'status'
  | 'finishedAt'
  | 'effort'
  | 'durationSec'
  | 'planId'
> {
  /** The notes of the workout and of its exercises, for search. */
  notes?: string;
  exercises: ExerciseLine[];
  /** Only if an import holds the workout. */
  records?: RecordLine[];
}

/** One month's lines in order of date. The array is replaced only when its month changes, so it can key a cache. */
export type MonthLines = readonly WorkoutLine[];

/** Whether the workout is still to come: being trained now, or planned for today or later. */
export function isAhead({ status, date }: WorkoutLine, today: IsoDate): boolean {
  return status === 'in_progress' || (status === 'planned' && date >= today);
}

export function totalsOf(sets: readonly SetRecord[]): Totals {
  const totals = { sets: sets.length, workingSets: 0, volumeKg: 0, distanceM: 0, durationSec: 0, maxKg: 0 };
  for (const set of sets) {
    if (isWorkingSet(set)) totals.workingSets += 1;
    totals.volumeKg += (repsOf(set) ?? 0) * (set.weightKg ?? 0);
    totals.distanceM += set.distanceM ?? 0;
    totals.durationSec += set.durationSec ?? 0;
    if (set.reps !== 0) totals.maxKg = Math.max(totals.maxKg, set.weightKg ?? 0);
  }
  return totals;
}

/** An entry's sets as they were planned, whatever has been logged since. */
export function plannedSets(entry: Entry, { status }: Pick<Workout, 'status'>): SetRecord[] {
  if (status === 'planned' || status === 'skipped') return entry.sets;
  return entry.sets.filter((set) => set.planned).map((set) => ({ ...set, ...NO_AMOUNTS, ...set.planned }));
}

/** An entry's sets that count: the ticked ones of a completed workout. */
export function doneSets(entry: Entry, { status }: Pick<Workout, 'status'>): SetRecord[] {
  return status === 'completed' ? entry.sets.filter((set) => set.done) : [];
}

function setsThatCount(entry: Entry, workout: Workout): SetRecord[] {
  return workout.status === 'completed' ? doneSets(entry, workout) : plannedSets(entry, workout);
}

function meanPace(sets: readonly SetRecord[]): number | undefined {
  const timed = sets.filter((set) => set.distanceM && set.durationSec && isWorkingSet(set));
  return paceOf(totalsOf(timed)) ?? undefined;
}

/** Sets with no rest between them, such as a watch's laps, are also one effort of their whole length. */
function wholeEfforts(workout: Workout, exerciseId: string): SetRecord[] {
  return workout.entries.flatMap((entry) => {
    if (entry.exerciseId !== exerciseId || entry.restSec !== 0 || entry.group) return [];
    const laps = setsThatCount(entry, workout).filter(isWorkingSet);
    const [first] = laps;
    const { distanceM, durationSec } = totalsOf(laps);
    if (!first || laps.length === 1 || distanceM === 0) return [];
    const isTimed = laps.every((lap) => lap.durationSec !== null);
    const isEvenPaced = laps.every((lap) => lap.plannedPaceSecPerKm === first.plannedPaceSecPerKm);
    return {
      ...first,
      ...NO_AMOUNTS,
      distanceM,
      durationSec: isTimed ? durationSec : null,
      plannedPaceSecPerKm: isEvenPaced ? first.plannedPaceSecPerKm : undefined,
    };
  });
}

/** Each set of an EMOM takes an interval, and the sets of an AMRAP share its cap. */
function pacedSecondsOf(workout: Workout, entries: readonly Entry[]): number | undefined {
  if (!entries.every(({ group }) => pacedSeconds(group))) return undefined;
  const setCount = (entry: Entry): number => setsThatCount(entry, workout).length;
  return sumBy(entries, (entry) => {
    const { group } = entry;
    const members = workout.entries.filter((each) => each.group?.id === group?.id);
    const sharedBy = group?.kind === 'amrap' ? Math.max(1, sumBy(members, setCount)) : 1;
    return ((pacedSeconds(group) ?? 0) * setCount(entry)) / sharedBy;
  });
}

function exerciseLines(workout: Workout): ExerciseLine[] {
  const isCompleted = workout.status === 'completed';
  const setsByExercise = new Map<string, SetRecord[]>();
  for (const entry of workout.entries) {
    const sets = setsThatCount(entry, workout);
    const earlier = setsByExercise.get(entry.exerciseId);
    setsByExercise.set(entry.exerciseId, earlier ? earlier.concat(sets) : sets);
  }
  return Array.from(setsByExercise, ([exerciseId, sets]) => {
    const entries = workout.entries.filter((entry) => entry.exerciseId === exerciseId);
    const totals = totalsOf(sets);
    const hasDistance = totals.distanceM > 0;
    const efforts = hasDistance ? [...sets, ...wholeEfforts(workout, exerciseId)] : sets;
    return {
      exerciseId,
      ...totals,
      restSec: entries[0]?.restSec ?? undefined,
      pacedSec: pacedSecondsOf(workout, entries),
      bests: isCompleted ? bestsOf(efforts) : undefined,
      attempts: !isCompleted && hasDistance ? attemptsOf(efforts) : undefined,
      paceSecPerKm: isCompleted ? meanPace(sets) : undefined,
    };
  });
}

export function lineOf(workout: Workout): WorkoutLine {
  const notes = [workout.notes, ...workout.entries.map((entry) => entry.notes)].filter(Boolean).join('\n');
  return {
    id: workout.id,
    date: workout.date,
    name: workout.name,
    typeId: workout.typeId,
    categoryId: workout.categoryId,
    status: workout.status,
    finishedAt: workout.finishedAt,
    effort: workout.effort,
    durationSec: workout.durationSec,
    planId: workout.planId,
    records: recordLinesOf(workout),
    notes: notes || undefined,
    exercises: exerciseLines(workout),
  };
}
