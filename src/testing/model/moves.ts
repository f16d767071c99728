import { clone, sortBy } from 'remeda';
import type { Workout } from '@/domain/model';
import type { Stores } from '@/state/Stores';
import type { Action, Input, Outcome } from './action';
import { COLLECTION_ACTIONS, TRANSFER_ACTIONS } from './dataActions';
import type { Model, PlainWorkout } from './plainModel';
import { PLAN_ACTIONS, WEEK_ACTIONS } from './weekActions';
import { TRAINING_ACTIONS, WORKOUT_ACTIONS } from './workoutActions';

export const ACTIONS = {
  ...WORKOUT_ACTIONS,
  ...TRAINING_ACTIONS,
  ...WEEK_ACTIONS,
  ...PLAN_ACTIONS,
  ...COLLECTION_ACTIONS,
  ...TRANSFER_ACTIONS,
};

export type ActionName = keyof typeof ACTIONS;

export interface Move {
  after: Model;
  run: () => Promise<Outcome>;
}

/** An action made ready on this state, or null if it does not apply. */
export async function prepare(
  name: ActionName,
  input: Input,
  app: Stores,
  model: Model,
): Promise<Move | null> {
  const action: Action = ACTIONS[name];
  const after = clone(model);
  const candidates = after.workouts.filter((workout) => action.needs?.(workout, input));
  const plain = candidates[input.amount % candidates.length];
  if (action.when?.(model, input) === false || (action.needs && !plain)) return null;

  let real: Workout | undefined;
  if (plain) {
    await app.db.loadDays([plain.date]);
    real = app.db.day(plain.date)?.[after.workouts.filter(({ date }) => date === plain.date).indexOf(plain)];
  }
  action.expect(after, input, plain as PlainWorkout);
  return {
    after: { ...after, workouts: sortBy(after.workouts, ({ date }) => date) },
    run: async () => action.run(app, input, real as Workout),
  };
}
