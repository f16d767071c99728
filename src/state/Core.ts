import type { NewId } from '@/domain/lists';
import type { Alerts, Device } from '@/platform/types';
import type { Catalog } from './Catalog';
import type { Clock } from './Clock';
import type { CueStore } from './CueStore';
import type { Database } from './data/Database';
import type { Lifetime } from './Lifetime';
import type { SettingsStore } from './SettingsStore';
import type { WorkoutStore } from './WorkoutStore';

/** What every feature's store is given. */
export interface Core {
  device: Device;
  alerts: Alerts;
  newId: NewId;
  lifetime: Lifetime;
  db: Database;
  clock: Clock;
  settings: SettingsStore;
  catalog: Catalog;
  workouts: WorkoutStore;
  cues: CueStore;
}
