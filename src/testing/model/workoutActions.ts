import { endOf } from '@/domain/player/clock';
import { mapSets } from '@/domain/workout/entries';
import { any, hasStatus, isUndone, onEveryDay, plannedCopy, take, workoutOf, type Action } from './action';
import { plainOf, setsOf } from './plainModel';

export const WORKOUT_ACTIONS = {
  add: {
    run: (app, { date, amount }) => app.workouts.add([workoutOf(date, amount)]),
    expect: (model, { date, amount }) => model.workouts.push(plainOf(workoutOf(date, amount))),
  },
  addOnEveryDay: {
    run: (app, { amount }) => app.workouts.add(onEveryDay(amount)),
    expect: (model, { amount }) => model.workouts.push(...onEveryDay(amount).map(plainOf)),
  },
  rename: {
    needs: any,
    run: (app, { amount }, { id }) =>
      app.workouts.update(id, (workout) => ({ ...workout, name: `No. ${amount}` })),
    expect: (_model, { amount }, workout) => (workout.name = `No. ${amount}`),
  },
  changeWeights: {
    // The model keeps one weight a set, and an unticked set of a begun workout would need its plan too.
    needs: (workout) => workout.status === 'planned' || !setsOf(workout).some(isUndone),
    run: (app, { amount }, { id }) =>
      app.workouts.updateEntries(id, (entries) =>
        mapSets(entries, (set) => (set.weightKg === null ? set : { ...set, weightKg: amount })),
      ),
    expect: (_model, { amount }, workout) =>
      setsOf(workout).forEach((set) => (set.kg = set.kg === null ? null : amount)),
  },
  move: {
    needs: any,
    run: (app, { date }, { id }) => app.workouts.move(id, date),
    expect: (model, { date }, workout) => take(model, workout) && model.workouts.push({ ...workout, date }),
  },
  duplicate: {
    needs: hasStatus('planned'),
    run: (app, { date }, workout) => app.workouts.duplicate(workout, date),
    expect: (model, { date }, workout) => model.workouts.push(plannedCopy(workout, date)),
  },
  skip: {
    needs: hasStatus('planned'),
    run: (app, _input, { id }) => app.workouts.skip(id),
    expect: (_model, _input, workout) => (workout.status = 'skipped'),
  },
  remove: {
    needs: any,
    run: (app, _input, { id }) => app.workouts.remove(id),
    expect: (model, _input, workout) => take(model, workout),
  },
} satisfies Record<string, Action>;

const isPlayable = ({ exerciseId, sets }: { exerciseId: string; sets: { done: boolean }[] }) =>
  exerciseId === 'plank' && sets.some(isUndone);

export const TRAINING_ACTIONS = {
  start: {
    needs: ({ status }) => status === 'planned' || status === 'completed',
    run: (app, _input, { id }) => app.session.start(id),
    expect: (_model, _input, workout) => (workout.status = 'in_progress'),
  },
  tick: {
    needs: (workout) => workout.status === 'in_progress' && setsOf(workout).some(isUndone),
    run: (app, _input, { id, entries }) =>
      void app.session.tick(id, entries.flatMap(({ sets }) => sets).find(isUndone)!.id),
    expect: (_model, _input, workout) => (setsOf(workout).find(isUndone)!.done = true),
  },
  playOneSet: {
    needs: ({ status, entries }) => status === 'in_progress' && entries.some(isPlayable),
    run({ player }, _input, workout) {
      player.start(workout, workout.entries.find(isPlayable)!.id);
      // Through the count-in and the set. The player is left running, for later actions to meet.
      for (let phases = 0; phases < 2; phases++) {
        jest.setSystemTime(endOf(player.current!.player)!);
        player.settle();
      }
      return null;
    },
    expect: (_model, _input, { entries }) => (entries.find(isPlayable)!.sets.find(isUndone)!.done = true),
  },
  finish: {
    needs: hasStatus('in_progress'),
    run: (app, { amount }, { id }) => app.session.finish(id, { tickRest: amount % 3 === 0 }),
    expect(_model, { amount }, workout) {
      workout.status = 'completed';
      if (amount % 3 === 0) for (const set of setsOf(workout)) set.done = true;
    },
  },
} satisfies Record<string, Action>;
