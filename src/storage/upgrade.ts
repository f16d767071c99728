import { groupBy } from 'remeda';
import { collectionNames, FORMAT_VERSION } from '@/domain/model';
import type { Batch } from '@/platform/types';
import { parseJson } from './decode';
import { DAY_PREFIX, dayKey, META_KEY } from './keys';
import { migrate, MIGRATIONS, type RawData } from './migrations';

/**
 * The one write that takes stored values from an older format to this one. Values that cannot be parsed
 * stay as they are, to be set aside when they are read.
 */
export function upgradeBatch(stored: ReadonlyMap<string, string>, format: number, chain = MIGRATIONS): Batch {
  const batch = new Map<string, string | null>();
  const oldWorkouts: unknown[] = [];
  const data: RawData = { workouts: oldWorkouts };
  for (const [key, text] of stored) {
    const json = parseJson(text);
    if (key.startsWith(DAY_PREFIX) && Array.isArray(json)) oldWorkouts.push(...(json as unknown[]));
    else if (!key.includes('/') && json !== undefined) data[key] = json;
    else continue;
    batch.set(key, null);
  }

  const migrated = migrate(data, format, chain);
  for (const name of collectionNames) if (name in migrated) batch.set(name, JSON.stringify(migrated[name]));
  const days = groupBy(migrated.workouts as ({ date?: string } | null)[], (workout) => String(workout?.date));
  for (const [date, workouts] of Object.entries(days)) batch.set(dayKey(date), JSON.stringify(workouts));
  // With no summary version, the summaries are rebuilt next.
  return batch.set(META_KEY, JSON.stringify({ format: FORMAT_VERSION }));
}
