import { groupBy } from 'remeda';

import { emptyCollections, type Collections, type UserData } from '@/domain/model';
import { encodeStore } from '@/storage/patch';
import { summarise } from '@/storage/summaries';

/** Any of the collections, and the workouts. What is left out is as on a new install. */
export type Contents = Partial<Collections & UserData>;

/** What the app's storage holds for these contents, by key. */
export function storedValues({ workouts = [], ...collections }: Contents): Map<string, string> {
  const days = groupBy(workouts, (workout) => workout.date);
  return encodeStore({ ...emptyCollections('metric'), ...collections, days, ...summarise(days) });
}
