import { clone, last, sortBy } from 'remeda';
import { addDays } from '@/domain/calendar';
import type { Workout } from '@/domain/model';
import { endOf } from '@/domain/player/clock';
import { mapSets } from '@/domain/workout/entries';
import { readBackup } from '@/formats/readBackup';
import type { Commit } from '@/state/data/Database';
import { PlanningStore } from '@/state/planning/PlanningStore';
import type { Stores } from '@/state/Stores';
import { restoreBackup } from '@/state/transfer/backups';
import { ImportDraft } from '@/state/transfer/ImportDraft';
import { removeImport } from '@/state/transfer/removeImport';
import { anEntry, aWorkout } from '../builders';
import { aGoal } from '../goalFixtures';
import { aFile, atOnce } from '../transferFixtures';
import { EMPTY_MODEL, plainOf, REPS, setsOf } from './plainModel';
import type { Model, PlainEntry, PlainWorkout } from './plainModel';

// What a user does, twice over: through the real stores, and to the plain model.

/** Across a month's end and a year's, and far from the week that launch loads. */
export const DATES = [
  '2026-03-09',
  '2026-12-31',
  '2027-01-01',
  '2027-01-07',
  '2027-01-08',
  '2027-06-30',
] as const;

/** Days that nothing else is put on, so that the import meets no duplicate and no plan to complete. */
const IMPORTED_DATES = ['2026-05-31', '2026-06-02'];
const SHIFTED_FROM = '2027-06-01';

/** The dates of the copied week, and the same weekdays a week earlier. */
const PASTED_TO = new Map([
  ['2027-01-07', '2026-12-31'],
  ['2027-01-08', '2027-01-01'],
]);

/** A backup file, and what the app held when it was made. */
export interface KeptBackup {
  text: string;
  model: Model;
}

interface Input {
  date: string;
  /** From 0 to 600. It picks the workout too. */
  amount: number;
  backup: KeptBackup;
}

/** The commit, where the action offers Undo. */
type Outcome = Commit | null | undefined;

interface Action {
  when?: (model: Model, input: Input) => boolean;
  /** Whether it works on a workout, which the test loads and hands over as a screen would. */
  needs?: (workout: PlainWorkout, input: Input) => boolean;
  run: (app: Stores, input: Input, workout: Workout) => Outcome | Promise<Outcome>;
  expect: (model: Model, input: Input, workout: PlainWorkout) => unknown;
}

const any = () => true;
const hasStatus = (status: Workout['status']) => (workout: PlainWorkout) => workout.status === status;
const isUndone = ({ done }: { done: boolean }) => !done;
const hasDoneSets = ({ sets }: PlainEntry) => !sets.every(isUndone);
const isPlayable = ({ exerciseId, sets }: { exerciseId: string; sets: { done: boolean }[] }) =>
  exerciseId === 'plank' && sets.some(isUndone);

const workoutOf = (date: string, kg: number) =>
  aWorkout(date, [
    anEntry(
      'squat',
      [kg, kg + 5].map((weightKg) => ({ weightKg, reps: REPS })),
    ),
    anEntry('plank', [{ durationSec: 30 }, { durationSec: 30 }]),
  ]);
const onEveryDay = (kg: number) => DATES.map((date) => workoutOf(date, kg));

const asDone = (workout: PlainWorkout): PlainWorkout => ({
  ...workout,
  entries: workout.entries.map(({ exerciseId, sets }) => {
    const done = sets.filter((set) => set.done);
    const isCutShort = workout.status === 'completed' && exerciseId === 'squat' && done.length > 0;
    return { exerciseId, sets: isCutShort ? done : sets };
  }),
});

const plannedCopy = ({ name, entries }: PlainWorkout, date: string): PlainWorkout => ({
  date,
  name,
  status: 'planned',
  origin: 'user',
  entries: entries.map(({ exerciseId, sets }) => ({
    exerciseId,
    sets: sets.map(({ kg }) => ({ kg, done: false })),
  })),
});

function drop(model: Model, isDropped: (workout: PlainWorkout) => boolean) {
  const dropped = model.workouts.filter(isDropped);
  model.workouts = model.workouts.filter((workout) => !isDropped(workout));
  return dropped;
}
const take = (model: Model, workout: PlainWorkout) => drop(model, (other) => other === workout);

/** A workout that is handed ticked sets has begun. */
function receive(workout: PlainWorkout, entry: PlainEntry) {
  workout.entries.unshift(entry);
  if (hasDoneSets(entry) && workout.status !== 'completed') workout.status = 'in_progress';
}

const firstEntryOf = (workout: Workout) => ({ workout, entryId: workout.entries[0]!.id });

const WORKOUT_ACTIONS = {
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

const TRAINING_ACTIONS = {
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

const WEEK_ACTIONS = {
  dragToTopOfDay: {
    needs: any,
    run: (app, { date }, { id }) => app.week.moveWorkout(id, date, 0),
    expect: (model, { date }, workout) =>
      take(model, workout) && model.workouts.unshift({ ...workout, date }),
  },
  dragExerciseToWorkout: {
    when: ({ workouts }, { date }) => workouts.some((workout) => workout.date === date),
    needs: (workout, { date }) => workout.date !== date && workout.entries.length > 0,
    async run({ db, week }, { date }, workout) {
      await db.loadDays([date]);
      return week.moveExercise(firstEntryOf(workout), { workout: db.day(date)![0]!, index: 0 });
    },
    expect: ({ workouts }, { date }, { entries }) =>
      receive(
        workouts.find((workout) => workout.date === date)!,
        entries.shift()!,
      ),
  },
  dragExerciseToDay: {
    needs: ({ entries }) => entries.length > 0,
    run: (app, { date }, workout) => app.week.moveExercise(firstEntryOf(workout), { date }),
    expect(model, { date }, source) {
      const entry = source.entries.shift()!;
      const name = entry.exerciseId === 'squat' ? 'Squat' : 'Plank';
      const status = source.status === 'completed' && hasDoneSets(entry) ? 'completed' : 'planned';
      model.workouts.push({ date, name, status, origin: 'user', entries: [] });
      receive(last(model.workouts)!, entry);
    },
  },
  pasteWeek: {
    when: ({ workouts }) => workouts.some(({ date }) => PASTED_TO.has(date)),
    async run({ clipboard }) {
      await clipboard.copy('2027-01-04');
      return clipboard.paste({ firstDay: '2026-12-28', mode: 'replace', basis: 'done' });
    },
    expect(model) {
      const replaced = new Set(PASTED_TO.values());
      const copied = model.workouts.filter(({ date }) => PASTED_TO.has(date));
      drop(model, ({ date, status }) => status === 'planned' && replaced.has(date));
      model.workouts.push(
        ...copied.map((workout) => plannedCopy(asDone(workout), PASTED_TO.get(workout.date)!)),
      );
    },
  },
} satisfies Record<string, Action>;

const isShifted = ({ date, status }: PlainWorkout) => status === 'planned' && date >= SHIFTED_FROM;

const PLAN_ACTIONS = {
  layPlan: {
    when: ({ hasPlan }) => !hasPlan,
    run: (app, { amount }) =>
      new PlanningStore(app).lay({ name: 'Plan', startDate: DATES[0] }, onEveryDay(amount)),
    expect(model, { amount }) {
      model.hasPlan = true;
      for (const workout of onEveryDay(amount)) model.workouts.push({ ...plainOf(workout), origin: 'plan' });
    },
  },
  removePlan: {
    when: ({ hasPlan }) => hasPlan,
    run: (app) => new PlanningStore(app).remove(app.db.get('plans')[0]!),
    expect(model) {
      model.hasPlan = false;
      drop(model, ({ origin, status }) => origin === 'plan' && status === 'planned');
      for (const workout of model.workouts) if (workout.origin === 'plan') workout.origin = 'user';
    },
  },
  shiftPlanned: {
    when: ({ workouts }) => workouts.some(isShifted),
    run: (app) => new PlanningStore(app).shift(SHIFTED_FROM, 7),
    expect(model) {
      const shifted = drop(model, isShifted);
      model.workouts.push(...shifted.map((workout) => ({ ...workout, date: addDays(workout.date, 7) })));
    },
  },
} satisfies Record<string, Action>;

const COLLECTION_ACTIONS = {
  changeSetting: {
    run: (app, { amount }) => app.settings.update({ defaultRestSec: amount }),
    expect: (model, { amount }) => (model.restSec = amount),
  },
  replaceOldestCategory: {
    run: ({ db, library }, { amount }) =>
      db.commit({
        categories: [...db.get('categories').slice(-4), { ...library.stamp(), name: String(amount) }],
      }),
    expect: (model, { amount }) => (model.categories = [...model.categories.slice(-4), String(amount)]),
  },
  addGoal: {
    when: ({ goalTargets }) => goalTargets.length < 2,
    run({ goals, newId }, { amount }) {
      const id = newId();
      const scope = { typeId: null, startDate: DATES[0], endDate: '2028-06-30' };
      return goals.save(
        aGoal({ ...scope, id, title: id, metric: 'total_volume', unit: 'kg', target: amount + 1 }),
      );
    },
    expect: (model, { amount }) => model.goalTargets.push(amount + 1),
  },
  removeGoal: {
    when: ({ goalTargets }) => goalTargets.length > 0,
    run: ({ goals }) => goals.remove(goals.all[0]!.id),
    expect: (model) => model.goalTargets.shift(),
  },
} satisfies Record<string, Action>;

const TRANSFER_ACTIONS = {
  importFile: {
    when: ({ hasImport }) => !hasImport,
    async run(app, { amount }) {
      const text = [
        'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps',
        ...IMPORTED_DATES.map((date) => `${date} 18:00:00,Legs,1h,Squat (Barbell),1,${amount + 1},${REPS}`),
      ].join('\n');
      return (await ImportDraft.open(app, [aFile(text)], atOnce)).save(atOnce);
    },
    expect(model, { amount }) {
      model.hasImport = true;
      for (const date of IMPORTED_DATES) {
        const entries = [{ exerciseId: 'squat', sets: [{ kg: amount + 1, done: true }] }];
        model.workouts.push({ date, name: 'Legs', status: 'completed', origin: 'import', entries });
      }
    },
  },
  removeImport: {
    when: ({ hasImport }) => hasImport,
    run: (app) => removeImport(app, app.db.get('imports')[0]!.id, atOnce),
    expect(model) {
      model.hasImport = false;
      drop(model, ({ origin }) => origin === 'import');
    },
  },
  restore: {
    run: async (app, { backup }) =>
      void (await restoreBackup(app, await readBackup(aFile(backup.text), atOnce), atOnce)),
    expect: (model, { backup }) => Object.assign(model, clone(backup.model)),
  },
  deleteAll: {
    run: async (app) => void (await app.db.replaceAll()),
    expect: (model) => Object.assign(model, clone(EMPTY_MODEL)),
  },
} satisfies Record<string, Action>;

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
