import { range, sumBy } from 'remeda';
import type { Entry, Exercise, Group, IsoDate, SetRecord, Workout } from '../model';
import { newSet } from '../workout/sets';
import { newWorkout } from '../workout/workouts';
import { shareLiftedFor, type Athlete } from './athlete';
import { valueIn, type Phase, type PlanSession, type PlanStep, type Weekly } from './planFormat';
import type { PlanningTools } from './repeat';
import { distanceStep, roundDistance, roundDuration, roundToGymWeight } from './rounding';

/** Added to a lift's share for each week that its phase has lasted. */
const SHARE_STEP = 0.025;
/** The gain in strength that a plan counts on each week. */
const WEEKLY_GAIN = 0.004;
const REPS_IN_HAND = 3;

export interface WeekOfPlan {
  /** From 0. */
  index: number;
  phase: Phase;
  weeksIntoPhase: number;
  /** By type id: this athlete's distances and times against those written. Null leaves them exactly as written. */
  scales: Readonly<Record<string, number>> | null;
  oneRepMaxKg: Athlete['oneRepMaxKg'];
}

/** A lift with no share of its own gets a weight once it has been logged: one that leaves three reps in hand. */
function loadOf(
  share: number | null,
  reps: number,
  exercise: Exercise,
  week: WeekOfPlan,
  { settings }: PlanningTools,
): Partial<SetRecord> {
  const shareNow = share ? share + SHARE_STEP * week.weeksIntoPhase : shareLiftedFor(reps + REPS_IN_HAND);
  const maxKg = !exercise.loading && week.oneRepMaxKg[exercise.id];
  if (!maxKg) return share ? { shareOfMax: Math.round(shareNow * 100) / 100 } : {};
  const weightKg = maxKg * (1 + WEEKLY_GAIN * week.index) * shareNow;
  return { weightKg: roundToGymWeight(weightKg, exercise, settings) };
}

/** Circuits and warm-ups stay as written, but for a warm-up swim, which may be more than a new swimmer can do. */
function scaleOf(step: PlanStep, group: Group | null, { typeId }: Exercise, week: WeekOfPlan): number {
  const scale = week.scales?.[typeId] ?? 1;
  if (step.isWarmUp) return typeId === 'swimming' ? Math.min(scale, 1) : 1;
  return group ? 1 : scale;
}

/** An unbroken effort is scaled in length, and repeats in number. */
function entryOf(step: PlanStep, group: Group | null, week: WeekOfPlan, tools: PlanningTools): Entry | null {
  const { exerciseOf, settings, newId } = tools;
  const exercise = exerciseOf(step.exerciseId);
  const value = (weekly?: Weekly): number | null =>
    weekly === undefined ? null : valueIn(weekly, week.index, week.phase);
  const [repeats, distanceM, durationSec] = [
    value(step.sets),
    value(step.distanceM),
    value(step.durationSec),
  ];
  if (repeats === 0 || distanceM === 0 || durationSec === 0) return null;

  const scale = scaleOf(step, group, exercise, week);
  const lengthScale = repeats === null ? scale : 1;
  // A race and a repeat on the road keep their distance in any units. A pool has whole lengths.
  const isExact = !week.scales || (repeats !== null && exercise.typeId !== 'swimming');
  const [reps, effort] = [value(step.reps), value(step.effort)];
  const values: Partial<SetRecord> = {
    reps,
    distanceM: distanceM && !isExact ? roundDistance(distanceM * lengthScale, exercise, settings) : distanceM,
    durationSec: durationSec && roundDuration(durationSec * lengthScale),
    ...(reps && loadOf(value(step.share), reps, exercise, week, tools)),
    ...(effort && { plannedEffort: effort }),
    ...(step.isWarmUp && { kind: 'warmup' }),
  };
  const count = repeats === null ? 1 : Math.max(1, Math.round(repeats * Math.min(scale, 1.2)));
  return {
    id: newId(),
    exerciseId: exercise.id,
    notes: '',
    restSec: step.restSec ?? null,
    sets: range(0, count).map(() => newSet(newId, values)),
    ...(group && !step.isWarmUp && { group }),
  };
}

/** Null in a week that leaves the session nothing but its warm-up. */
export function workoutOf(
  session: PlanSession,
  date: IsoDate,
  week: WeekOfPlan,
  tools: PlanningTools,
): Workout | null {
  const group: Group | null = session.isCircuit ? { id: tools.newId(), kind: 'circuit' } : null;
  const entries = session.steps.flatMap((step) => entryOf(step, group, week, tools) ?? []);
  if (entries.every(({ sets }) => sets[0]?.kind === 'warmup')) return null;
  const { name, typeId, notes } = session;
  return newWorkout({ id: tools.newId(), date, name, typeId, notes, entries, typeChosen: true });
}

export function runningIn({ entries }: Workout, { exerciseOf }: PlanningTools): number {
  const runs = entries.filter(({ exerciseId }) => exerciseOf(exerciseId).typeId === 'running');
  return sumBy(runs, ({ sets }) => sumBy(sets, (set) => set.distanceM ?? 0));
}

/** Shortens a workout's running to `limitM` at most: fewer repeats where one is enough, and else shorter ones. */
export function withRunningUpTo(workout: Workout, limitM: number, tools: PlanningTools): Workout {
  const share = limitM / runningIn(workout, tools);
  if (share >= 1) return workout;
  const entries = workout.entries.map((entry) => {
    const exercise = tools.exerciseOf(entry.exerciseId);
    if (exercise.typeId !== 'running') return entry;
    const wholeRepeats = entry.group ? 0 : Math.floor(entry.sets.length * share);
    if (wholeRepeats > 0) return { ...entry, sets: entry.sets.slice(0, wholeRepeats) };
    const sets = entry.sets.map((set) => {
      const wantedM = (set.distanceM ?? 0) * share;
      const step = distanceStep(wantedM, exercise, tools.settings);
      return {
        ...set,
        distanceM: roundDistance(Math.floor(wantedM / step) * step, exercise, tools.settings),
      };
    });
    return { ...entry, sets };
  });
  return { ...workout, entries };
}
