import { sumBy, times } from 'remeda';

import { instantOf } from '@/domain/calendar';
import type { NewId } from '@/domain/lists';
import type { Entry, IsoDate, SetRecord, Workout } from '@/domain/model';
import { mapSets } from '@/domain/workout/entries';
import { newSet, withPlanKept } from '@/domain/workout/sets';
import { newWorkout } from '@/domain/workout/workouts';

import { ACCESSORIES, type Effort, type Lift, type Session } from './programme';

/** Gives a number from 0 up to 1. */
export type Random = () => number;

const PLATE_STEP_KG = 2.5;
const LONG_DISTANCE_M = 5000;
const roundTo = (value: number, step: number): number => Math.round(value / step) * step;

/** Form as a share of today's: it has grown for years, in blocks of four weeks that each begin with an easy one. */
function formAt(weeksAgo: number): number {
  const growth = 0.62 + 0.38 * Math.exp(-weeksAgo / 110);
  return growth * (weeksAgo % 4 === 3 ? 0.88 : 1 - 0.02 * (weeksAgo % 4));
}

function plannedSet(exercise: Lift | Effort, index: number, form: number): Partial<SetRecord> {
  if ('reps' in exercise) {
    const { reps, kg, warmUp } = exercise;
    if (kg === undefined) return { reps: Math.round(reps * form) };
    if (warmUp && index === 0)
      return { kind: 'warmup', reps: 8, weightKg: roundTo(kg * form * 0.6, PLATE_STEP_KG) };
    return { reps, weightKg: roundTo(kg * form, PLATE_STEP_KG) };
  }
  const { metres, seconds } = exercise;
  if (metres === undefined) return { durationSec: seconds };
  const distanceM = metres < LONG_DISTANCE_M ? metres : roundTo(metres * form, 500);
  return { distanceM, durationSec: Math.round((seconds * distanceM) / metres / form ** 0.3) };
}

function filledTo(exercises: (Lift | Effort)[], setCount: number): (Lift | Effort)[] {
  const missing = setCount - sumBy(exercises, ({ sets }) => sets);
  const extras = ACCESSORIES.map((lift, index) => ({
    ...lift,
    sets: Math.min(lift.sets, missing - index * lift.sets),
  }));
  return [...exercises, ...extras.filter(({ sets }) => sets > 0)];
}

export function planWorkout(
  { name, typeId, categoryId, exercises }: Session,
  { date, weeksAgo, leastSets }: { date: IsoDate; weeksAgo: number; leastSets: number },
  newId: NewId,
): Workout {
  const entries = filledTo(exercises, leastSets).map((exercise): Entry => ({
    id: newId(),
    exerciseId: exercise.exerciseId,
    notes: '',
    restSec: null,
    sets: times(exercise.sets, (index) => newSet(newId, plannedSet(exercise, index, formAt(weeksAgo)))),
  }));
  return newWorkout({ id: newId(), date, name, typeId, categoryId, entries, typeChosen: true });
}

/** The workout as it went: a rep short now and then, and a little faster or slower than planned. */
export function logWorkout(workout: Workout, session: Session, random: Random): Workout {
  const startedAt = Date.parse(`${workout.date}T${session.effort < 5 ? '10' : '08'}:00Z`);
  let elapsedSec = 0;
  const entries = mapSets(workout.entries, (planned) => {
    const set = { ...withPlanKept(planned), done: true };
    if (set.reps && random() < 0.08) set.reps -= 1;
    if (set.distanceM && set.durationSec)
      set.durationSec = Math.round(set.durationSec * (0.97 + 0.06 * random()));
    elapsedSec += set.durationSec ? set.durationSec + 20 : 150;
    return { ...set, doneAt: instantOf(startedAt + elapsedSec * 1000) };
  });
  const vary = (value: number, spread: number): number => Math.round(value + (random() * 2 - 1) * spread);
  return {
    ...workout,
    entries,
    status: 'completed',
    startedAt: instantOf(startedAt),
    finishedAt: instantOf(startedAt + elapsedSec * 1000),
    durationSec: elapsedSec,
    effort: vary(session.effort, 1),
    // An index past the end gives no note, as for most workouts.
    notes: session.notes[Math.floor(random() * 10)] ?? '',
    ...(session.heartRate && { avgHeartRate: vary(session.heartRate, 6) }),
    ...(session.climbM && { climbM: vary(session.climbM, session.climbM / 3) }),
  };
}
