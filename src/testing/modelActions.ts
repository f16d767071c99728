import { clone, sortBy } from 'remeda';
import type { UserData, Workout } from '@/domain/model';
import { mapSets } from '@/domain/workout/entries';
import type { Commit } from '@/state/data/Database';
import type { Stores } from '@/state/Stores';
import { anEntry, aWorkout } from './builders';

// What a user does, twice over: through the real stores, and to a plain model that knows nothing of storage.

interface PlainWorkout {
  date: string;
  name: string;
  status: Workout['status'];
  sets: { kg: number | null; done: boolean }[];
}

export interface Model {
  /** By date, then slot. */
  workouts: PlainWorkout[];
  categories: string[];
  restSec: number;
}

export const EMPTY_MODEL: Model = { workouts: [], categories: [], restSec: 90 };

export function modelOf({ workouts, categories, settings }: UserData): Model {
  return {
    workouts: workouts.map(({ date, name, status, entries }) => ({
      date,
      name,
      status,
      sets: entries.flatMap(({ sets }) => sets.map(({ weightKg, done }) => ({ kg: weightKg, done }))),
    })),
    categories: categories.map(({ name }) => name),
    restSec: settings.defaultRestSec,
  };
}

/** Across a month's end and a year's, and far from the week that launch loads. */
export const DATES = [
  '2025-03-09',
  '2026-12-31',
  '2027-01-01',
  '2027-01-07',
  '2027-01-08',
  '2027-06-30',
] as const;

/** The dates of the copied week, and the same weekdays a week earlier. */
const PASTED_TO = new Map([
  ['2027-01-07', '2026-12-31'],
  ['2027-01-08', '2027-01-01'],
]);

interface Input {
  date: string;
  /** From 0 to 600. It picks the workout too. */
  amount: number;
}

/** The commit, where the action offers Undo. */
type Outcome = Commit | null | undefined;

interface Action {
  /** Whether it works on a workout, which the test loads and hands over as a screen would. */
  needs?: (workout: PlainWorkout) => boolean;
  run: (app: Stores, input: Input, workout: Workout) => Outcome | Promise<Outcome>;
  expect: (model: Model, input: Input, workout: PlainWorkout) => unknown;
}

const any = () => true;
const hasStatus = (status: Workout['status']) => (workout: PlainWorkout) => workout.status === status;
const workoutOf = ({ date, amount }: Input) =>
  aWorkout(date, [
    anEntry(
      'squat',
      [amount, amount + 5].map((weightKg) => ({ weightKg, reps: 5 })),
    ),
  ]);
const plainOf = ({ date, amount }: Input): PlainWorkout => ({
  date,
  name: 'Workout',
  status: 'planned',
  sets: [amount, amount + 5].map((kg) => ({ kg, done: false })),
});
const take = (model: Model, workout: PlainWorkout) =>
  model.workouts.splice(model.workouts.indexOf(workout), 1);

export const ACTIONS = {
  add: {
    run: (app, input) => app.workouts.add([workoutOf(input)]),
    expect: (model, input) => model.workouts.push(plainOf(input)),
  },
  addOnEveryDay: {
    run: (app, { amount }) => app.workouts.add(DATES.map((date) => workoutOf({ date, amount }))),
    expect: (model, { amount }) => model.workouts.push(...DATES.map((date) => plainOf({ date, amount }))),
  },
  rename: {
    needs: any,
    run: (app, { amount }, { id }) =>
      app.workouts.update(id, (workout) => ({ ...workout, name: `No. ${amount}` })),
    expect: (_model, { amount }, workout) => (workout.name = `No. ${amount}`),
  },
  changeWeights: {
    // The model keeps one weight a set, and an unticked set of a live workout would need its plan too.
    needs: ({ status }) => status !== 'in_progress',
    run: (app, { amount }, { id }) =>
      app.workouts.updateEntries(id, (entries) => mapSets(entries, (set) => ({ ...set, weightKg: amount }))),
    expect: (_model, { amount }, { sets }) => sets.forEach((set) => (set.kg = amount)),
  },
  move: {
    needs: any,
    run: (app, { date }, { id }) => app.workouts.move(id, date),
    expect: (model, { date }, workout) => take(model, workout) && model.workouts.push({ ...workout, date }),
  },
  duplicate: {
    needs: hasStatus('planned'),
    run: (app, { date }, workout) => app.workouts.duplicate(workout, date),
    expect: (model, { date }, workout) => model.workouts.push({ ...clone(workout), date }),
  },
  skip: {
    needs: hasStatus('planned'),
    run: (app, _input, { id }) => app.workouts.skip(id),
    expect: (_model, _input, workout) => (workout.status = 'skipped'),
  },
  start: {
    needs: ({ status }) => status === 'planned' || status === 'completed',
    run: (app, _input, { id }) => app.session.start(id),
    expect: (_model, _input, workout) => (workout.status = 'in_progress'),
  },
  tick: {
    needs: ({ status, sets }) => status === 'in_progress' && sets.some((set) => !set.done),
    run: (app, _input, { id, entries }) =>
      void app.session.tick(id, entries[0]?.sets.find((set) => !set.done)?.id ?? ''),
    expect: (_model, _input, { sets }) => Object.assign(sets.find((set) => !set.done) ?? {}, { done: true }),
  },
  finish: {
    needs: hasStatus('in_progress'),
    run: (app, _input, { id }) => app.session.finish(id, { tickRest: true }),
    expect: (_model, _input, workout) =>
      Object.assign(workout, {
        status: 'completed',
        sets: workout.sets.map((set) => ({ ...set, done: true })),
      }),
  },
  remove: {
    needs: any,
    run: (app, _input, { id }) => app.workouts.remove(id),
    expect: (model, _input, workout) => take(model, workout),
  },
  pasteWeek: {
    needs: (workout) => PASTED_TO.has(workout.date),
    async run({ clipboard }) {
      await clipboard.copy('2027-01-04');
      return clipboard.paste({ firstDay: '2026-12-28', mode: 'replace', basis: 'done' });
    },
    expect(model) {
      const replaced = new Set(PASTED_TO.values());
      const copies = model.workouts.flatMap(({ date, name, sets }): PlainWorkout[] => {
        const target = PASTED_TO.get(date);
        return target
          ? [{ date: target, name, status: 'planned', sets: sets.map(({ kg }) => ({ kg, done: false })) }]
          : [];
      });
      const kept = model.workouts.filter(({ date, status }) => status !== 'planned' || !replaced.has(date));
      model.workouts = [...kept, ...copies];
    },
  },
  changeSetting: {
    run: (app, { amount }) => app.settings.update({ defaultRestSec: amount }),
    expect: (model, { amount }) => (model.restSec = amount),
  },
  replaceOldestCategory: {
    run: ({ db, newId, clock }, { amount }) => {
      const category = { id: newId(), name: String(amount), isBuiltIn: false, createdAt: clock.now() };
      return db.commit({ categories: [...db.get('categories').slice(-4), category] });
    },
    expect: (model, { amount }) => (model.categories = [...model.categories.slice(-4), String(amount)]),
  },
  restore: {
    run: async (app, { amount }) =>
      void (await app.db.replaceAll({ workouts: DATES.map((date) => workoutOf({ date, amount })) })),
    expect: (model, { amount }) =>
      Object.assign(model, EMPTY_MODEL, { workouts: DATES.map((date) => plainOf({ date, amount })) }),
  },
  deleteAll: {
    run: async (app) => void (await app.db.replaceAll()),
    expect: (model) => Object.assign(model, EMPTY_MODEL),
  },
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

export interface Move {
  after: Model;
  run: () => Promise<Outcome>;
}

/** An action made ready on this state, or null if there is no workout that it applies to. */
export async function prepare(
  name: ActionName,
  input: Input,
  app: Stores,
  model: Model,
): Promise<Move | null> {
  const action: Action = ACTIONS[name];
  const after = clone(model);
  const candidates = after.workouts.filter(action.needs ?? (() => false));
  const plain = candidates[input.amount % candidates.length];
  if (action.needs && !plain) return null;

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
