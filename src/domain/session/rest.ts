import type { Entry, Exercise, Settings } from '../model';

/** The entry's own rest, else its exercise's, else the app's. Zero means no timer. */
export function restSecondsOf(
  entry: Pick<Entry, 'restSec'>,
  exercise: Pick<Exercise, 'defaultRestSec'>,
  settings: Pick<Settings, 'defaultRestSec'>,
): number {
  return entry.restSec ?? exercise.defaultRestSec ?? settings.defaultRestSec;
}
