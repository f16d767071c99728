import { formatDate } from '@/domain/calendar';
import type { IsoDate } from '@/domain/model';

/** "5 Jan 2024 – 3 Mar 2026", or one date where they are the same. */
export function describeDates(first?: IsoDate | null, last?: IsoDate | null): string {
  const dates = [...new Set([first, last])].flatMap((date) => (date ? formatDate(date, 'dayAndYear') : []));
  return dates.join(' – ');
}
