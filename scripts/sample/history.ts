import { addDays, startOfWeek } from '@/domain/calendar';
import {
  emptyCollections,
  userCollectionsSchema,
  type IsoDate,
  type UserData,
  type Workout,
} from '@/domain/model';
import { skip } from '@/domain/workout/status';

import { sampleGoals } from './goals';
import { WEEK } from './programme';
import { logWorkout, planWorkout, type Random } from './workouts';

export interface SampleOptions {
  /** How many in all, this week's planned ones included. */
  workouts: number;
  today: IsoDate;
  seed?: number;
  /** Adds accessory lifts until each workout, a run too, has this many sets. */
  leastSets?: number;
}

const MONDAY = 1;
/** Of the week's nine sessions about seven are recorded, so 3,650 workouts are ten years. */
const LEFT_OUT = 2 / 9;
const SKIPPED = 0.02;

/** Park and Miller's generator. */
function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/**
 * A mixed-sport history: done up to yesterday, and planned from today to Sunday. It is written backwards,
 * so the latest weeks are the same whatever its length.
 */
export function sampleHistory({ workouts: count, today, seed = 1, leastSets = 0 }: SampleOptions): UserData {
  const random = seededRandom(seed);
  let lastId = 0;
  const newId = (): string => `00000000-0000-4000-8000-${String((lastId += 1)).padStart(12, '0')}`;
  const goals = sampleGoals(today, newId);

  const newestFirst: Workout[] = [];
  for (let weeksAgo = 0; newestFirst.length < count; weeksAgo += 1) {
    const monday = addDays(startOfWeek(today, MONDAY), -7 * weeksAgo);
    for (const session of WEEK.toReversed()) {
      const chance = weeksAgo < 2 ? 1 : random();
      if (chance < LEFT_OUT) continue;
      const planned = planWorkout(
        session,
        { date: addDays(monday, session.day), weeksAgo, leastSets },
        newId,
      );
      if (planned.date >= today) newestFirst.push(planned);
      else
        newestFirst.push(chance < LEFT_OUT + SKIPPED ? skip(planned) : logWorkout(planned, session, random));
    }
  }

  const collections = userCollectionsSchema.parse(emptyCollections('metric'));
  return { ...collections, goals, workouts: newestFirst.slice(0, count).reverse() };
}
