import { clone } from 'remeda';
import { upsert } from '@/domain/lists';
import type { Workout } from '@/domain/model';
import { ImportDraft } from '@/state/transfer/ImportDraft';
import type { TestApp } from './testApp';
import { aFile, atOnce } from './transferFixtures';

/** Lets work that shares the thread run to its end on the fake clock. */
export async function finished<T>(work: Promise<T>): Promise<T> {
  let isOver = false;
  const end = () => (isOver = true);
  work.then(end, end);
  while (!isOver) await jest.advanceTimersByTimeAsync(0);
  return work;
}

/** A preview of the files, for someone in Berlin. */
export async function draftOf(app: TestApp, ...contents: (string | Uint8Array)[]): Promise<ImportDraft> {
  const draft = await ImportDraft.open(
    app,
    contents.map((content) => aFile(content)),
    atOnce,
  );
  await finished(draft.choose({ zone: 'Europe/Berlin' }));
  return draft;
}

/** Gives the import's id. */
export async function importFiles(app: TestApp, ...contents: (string | Uint8Array)[]): Promise<string> {
  await (await draftOf(app, ...contents)).save(atOnce);
  return app.db.get('imports').at(-1)!.id;
}

export async function workoutsOf(app: TestApp): Promise<Workout[]> {
  return (await app.db.readAll()).workouts;
}

/** For each workout, its exercises with how many sets are done: "Squat 3". */
export async function doneIn(app: TestApp): Promise<string[][]> {
  return (await workoutsOf(app)).map(({ entries }) =>
    entries.map(
      ({ exerciseId, sets }) =>
        `${app.catalog.exercise(exerciseId).name} ${sets.filter((set) => set.done).length}`,
    ),
  );
}

/** The user changes the first workout of the log. */
export async function editFirst(app: TestApp, edit: (workout: Workout) => void): Promise<void> {
  const workout = clone((await workoutsOf(app))[0]!);
  edit(workout);
  await app.db.loadDays([workout.date]);
  app.db.commit({ days: { [workout.date]: upsert(app.db.day(workout.date)!, workout) } });
}
