import { clone } from 'remeda';
import { readBackup } from '@/formats/readBackup';
import { restoreBackup } from '@/state/transfer/backups';
import { ImportDraft } from '@/state/transfer/ImportDraft';
import { removeImport } from '@/state/transfer/removeImport';
import { aGoal } from '../goalFixtures';
import { aFile, atOnce } from '../transferFixtures';
import { DATES, drop, type Action } from './action';
import { EMPTY_MODEL, REPS } from './plainModel';

/** Days that nothing else is put on, so that the import meets no duplicate and no plan to complete. */
const IMPORTED_DATES = ['2026-05-31', '2026-06-02'];

export const COLLECTION_ACTIONS = {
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

export const TRANSFER_ACTIONS = {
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
