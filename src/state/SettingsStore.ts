import type { Exercise, Settings } from '@/domain/model';
import { systemUnits, unitsFor, type Units } from '@/domain/units';
import type { Commit, Database } from './data/Database';

export class SettingsStore {
  constructor(private readonly db: Database) {}

  get current(): Settings {
    return this.db.get('settings');
  }

  /** The app's own units, for figures that belong to no one exercise. */
  get units(): Units {
    return systemUnits(this.current.unitSystem);
  }

  unitsFor(exercise: Exercise): Units {
    return unitsFor(exercise, this.current.unitSystem);
  }

  update(values: Partial<Settings>): Commit {
    return this.db.commit({ settings: { ...this.current, ...values } });
  }
}
