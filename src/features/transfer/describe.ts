import { formatDate } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';
import { countOf } from '@/domain/text';
import type { FateCounts } from '@/domain/transfer/Removal';

/** "5 Jan 2024 – 3 Mar 2026", or one date where they are the same. */
export function describeDates(first?: IsoDate | null, last?: IsoDate | null): string {
  const dates = [...new Set([first, last])].flatMap((date) => (date ? formatDate(date, 'dayAndYear') : []));
  return dates.join(' – ');
}

export function describeRemoval({ deleted, reverted, kept }: FateCounts): string {
  const sentences = [
    deleted && `${countOf(deleted, 'workout is', 'workouts are')} deleted, with any changes that you made.`,
    reverted &&
      `${countOf(reverted, 'workout loses', 'workouts lose')} only what this import added. Your changes stay.`,
    kept && `${countOf(kept, 'workout')} that another import also holds will stay.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'None of its workouts is still in your log.';
}
