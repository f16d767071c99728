import type { Alerts, Device, KeyValueStore, PurchaseService } from '@/platform/types';
import { Catalog } from '@/state/Catalog';
import { ClipboardStore } from '@/state/ClipboardStore';
import { Clock } from '@/state/Clock';
import type { Core } from '@/state/Core';
import { CueStore } from '@/state/CueStore';
import { Database } from '@/state/data/Database';
import { GoalStore } from '@/state/GoalStore';
import { HintStore } from '@/state/HintStore';
import { LibraryStore } from '@/state/LibraryStore';
import { Lifetime } from '@/state/Lifetime';
import { PlayerStore } from '@/state/PlayerStore';
import { ProStore } from '@/state/ProStore';
import { RecapStore } from '@/state/RecapStore';
import { RestStore } from '@/state/RestStore';
import { SessionStore } from '@/state/SessionStore';
import { SettingsStore } from '@/state/SettingsStore';
import type { Stores } from '@/state/Stores';
import { WeekStore } from '@/state/WeekStore';
import { WorkoutStore } from '@/state/WorkoutStore';

export interface Services {
  store: KeyValueStore;
  device: Device;
  alerts: Alerts;
  purchases: PurchaseService;
}

async function openCore({ store, device, alerts }: Services): Promise<Core> {
  const db = new Database(store, device);
  await db.open();
  const lifetime = new Lifetime();
  const newId = (): string => device.newId();
  const catalog = new Catalog(db);
  return {
    device,
    alerts,
    newId,
    lifetime,
    db,
    catalog,
    clock: new Clock(device, lifetime),
    settings: new SettingsStore(db),
    workouts: new WorkoutStore(db, catalog, newId),
    cues: new CueStore(alerts, device, lifetime),
  };
}

/** From storage to this week, ready to draw. It waits on neither notifications nor the app store. */
export async function openStores(services: Services): Promise<Stores> {
  const core = await openCore(services);
  const rest = new RestStore(core);
  const session = new SessionStore(core, rest);
  const goals = new GoalStore(core);
  const stores: Stores = {
    ...core,
    rest,
    session,
    goals,
    week: new WeekStore(core),
    clipboard: new ClipboardStore(core),
    hints: new HintStore(core),
    player: new PlayerStore(core, rest),
    recap: new RecapStore(core, goals, session),
    library: new LibraryStore(core),
    pro: new ProStore(core, services.purchases),
  };
  await stores.week.load();
  void core.cues.start();
  return stores;
}
