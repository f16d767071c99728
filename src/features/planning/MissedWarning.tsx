import type { ReactElement } from 'react';
import { countOf } from '@/domain/text';
import { Banner } from '@/ui/notices';

/** For the preview of a change that leaves `count` planned workouts in the past. */
export function MissedWarning({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Banner
      look="warning"
      title={`${countOf(count, 'workout')} will count as missed`}
      message={count === 1 ? 'It falls on a day that has passed.' : 'They fall on days that have passed.'}
    />
  );
}
