import { countBy, groupBy, mapValues, unique } from 'remeda';
import { refersToExercise } from '@/domain/library/references';
import type { Days, ImportRecord, Workout } from '@/domain/model';
import { lineOf, type WorkoutLine } from '@/domain/summary/lines';
import { exerciseIdsUsedBy, importsWithout } from '@/domain/transfer/libraryChange';
import { Removal, type FateCounts } from '@/domain/transfer/Removal';
import { forEachInSteps, partOf, type Job } from '@/formats/job';
import type { Core } from '../Core';
import type { Change, Commit } from '../data/Database';
import { loadDaysInSteps } from './loadDays';

interface Pending {
  record: ImportRecord;
  removal: Removal;
  lines: WorkoutLine[];
}

async function prepare({ db, catalog }: Core, id: string): Promise<Pending> {
  await db.loadHistory();
  const imports = db.get('imports');
  const record = imports.find((each) => each.id === id);
  if (!record) throw new Error('This import has been removed already.');
  return { record, removal: new Removal(record, imports, catalog), lines: db.history?.flat() ?? [] };
}

/** The days that lose something, and those that what is left may belong to. */
async function loadAffectedDays(
  { db, workouts }: Core,
  { removal, lines }: Pending,
  job: Job,
): Promise<Days> {
  const affected = lines.filter((line) => (removal.fateOf(line) ?? 'kept') !== 'kept');
  await loadDaysInSteps(db, unique(affected.map(({ date }) => date)), job);
  const steps = affected.flatMap(({ id }) => db.workout(id)?.origin?.steps ?? []);
  const dates = unique(
    [...affected, ...steps.flatMap(({ workout }) => workout ?? [])].map(({ date }) => date),
  );
  await db.loadDays(dates);
  return workouts.days(dates);
}

/** The exercises that the import made go with it, unless something else has come to use them. */
function collectionsAfter({ db }: Core, record: ImportRecord, lines: readonly WorkoutLine[]): Change {
  const referrers = {
    exercises: db.get('exercises'),
    imports: importsWithout(record, db.get('imports'), lines),
    templates: db.get('templates'),
    goals: db.get('goals'),
    clipboard: db.get('clipboard'),
  };
  const used = exerciseIdsUsedBy(lines);
  const unused = new Set(
    record.createdExerciseIds.filter((id) => !used.has(id) && !refersToExercise(referrers, id)),
  );
  return { imports: referrers.imports, exercises: referrers.exercises.filter(({ id }) => !unused.has(id)) };
}

/** What removing an import would do to the workouts that it holds. */
export async function countRemoval(core: Core, id: string): Promise<FateCounts> {
  const { removal, lines } = await prepare(core, id);
  return countBy(lines, (line) => removal.fateOf(line));
}

/** Leaves the log as the other imports and the user made it. If it is cancelled, nothing has changed. */
export async function removeImport(core: Core, id: string, job: Job): Promise<Commit> {
  const { db } = core;
  const pending = await prepare(core, id);
  const before = await loadAffectedDays(core, pending, partOf(job, 0, 0.4));
  const left: Workout[] = [];
  await forEachInSteps(Object.values(before), partOf(job, 0.4, 0.7), (day) =>
    left.push(...pending.removal.leftOf(day)),
  );
  // A timer may have changed a day during the pauses.
  if (Object.entries(before).some(([date, day]) => db.day(date) !== day)) return removeImport(core, id, job);

  const byDate = groupBy(left, ({ date }) => date);
  const days = mapValues(before, (_, date) => byDate[date] ?? []);
  // A live workout's line may lag behind it.
  const live = db.live.flatMap((each) => db.workout(each.id) ?? []).map(lineOf);
  const lines = [...[...pending.lines, ...live].filter(({ date }) => !(date in days)), ...left.map(lineOf)];
  return db.commitInSteps(
    { days, ...collectionsAfter(core, pending.record, lines) },
    partOf(job, 0.7, 1).step,
  );
}
