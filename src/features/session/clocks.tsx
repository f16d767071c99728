import type { ReactElement } from 'react';
import { formatClock } from '@/domain/duration';
import type { RestTimer, Workout } from '@/domain/model';
import { clockSeconds } from '@/domain/workout/timing';
import { instantOf } from '@/domain/calendar';
import { useNow } from '@/ui/useNow';
import { useStores } from '../useStores';

/** Often enough that no second is seen to be skipped. */
const REDRAW_MS = 250;

/** The workout's time so far. It goes inside a `Text`. */
export function Elapsed({ workout }: { workout: Workout }): ReactElement {
  const { catalog } = useStores();
  const now = useNow(1000);
  const firstDurationSec = workout.finishedAt ? workout.durationSec : undefined;
  return <>{formatClock(firstDurationSec ?? clockSeconds(workout, instantOf(now), catalog.exercise))}</>;
}

export type RestSpan = Pick<RestTimer, 'startedAt' | 'endsAt'>;

/** What is left of a rest: on the clock, and as a share of the whole. */
export function useRestLeft({ startedAt, endsAt }: RestSpan): { clock: string; fraction: number } {
  const leftMs = Math.max(0, Date.parse(endsAt) - useNow(REDRAW_MS));
  return {
    clock: formatClock(Math.ceil(leftMs / 1000)),
    fraction: leftMs / (Date.parse(endsAt) - Date.parse(startedAt)),
  };
}
