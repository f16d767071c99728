import { last } from 'remeda';
import { addDays } from '@/domain/calendar';
import type { Workout } from '@/domain/model';
import { PlanningStore } from '@/state/planning/PlanningStore';
import { any, DATES, drop, isUndone, onEveryDay, plannedCopy, take, type Action } from './action';
import { plainOf, type PlainEntry, type PlainWorkout } from './plainModel';

const SHIFTED_FROM = '2027-06-01';

/** The dates of the copied week, and the same weekdays a week earlier. */
const PASTED_TO = new Map([
  ['2027-01-07', '2026-12-31'],
  ['2027-01-08', '2027-01-01'],
]);

const hasDoneSets = ({ sets }: PlainEntry) => !sets.every(isUndone);

const asDone = (workout: PlainWorkout): PlainWorkout => ({
  ...workout,
  entries: workout.entries.map(({ exerciseId, sets }) => {
    const done = sets.filter((set) => set.done);
    const isCutShort = workout.status === 'completed' && exerciseId === 'squat' && done.length > 0;
    return { exerciseId, sets: isCutShort ? done : sets };
  }),
});

/** A completed workout that gives up the last of its ticked sets is skipped. */
function giveUpFirst(workout: PlainWorkout): PlainEntry {
  const entry = workout.entries.shift()!;
  const wasLast = hasDoneSets(entry) && !workout.entries.some(hasDoneSets);
  if (wasLast && workout.status === 'completed') workout.status = 'skipped';
  return entry;
}

/** A workout that is handed ticked sets has begun, or is as finished as they are if it held nothing. */
function moveFirst(source: PlainWorkout, target: PlainWorkout) {
  const staysFinished =
    source.status === 'completed' && target.entries.length === 0 && target.status !== 'in_progress';
  const entry = giveUpFirst(source);
  target.entries.unshift(entry);
  if (hasDoneSets(entry) && target.status !== 'completed')
    target.status = staysFinished ? 'completed' : 'in_progress';
}

const firstEntryOf = (workout: Workout) => ({ workout, entryId: workout.entries[0]!.id });

export const WEEK_ACTIONS = {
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
    expect: ({ workouts }, { date }, source) =>
      moveFirst(
        source,
        workouts.find((workout) => workout.date === date)!,
      ),
  },
  dragExerciseToDay: {
    needs: ({ entries }) => entries.length > 0,
    run: (app, { date }, workout) => app.week.moveExercise(firstEntryOf(workout), { date }),
    expect(model, { date }, source) {
      const name = source.entries[0]!.exerciseId === 'squat' ? 'Squat' : 'Plank';
      model.workouts.push({ date, name, status: 'planned', origin: 'user', entries: [] });
      moveFirst(source, last(model.workouts)!);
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

export const PLAN_ACTIONS = {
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
