import { formatClock } from '@/domain/duration';
import type { Goal } from '@/domain/model';
import type { ChartProps } from '@/ui/chart/Frame';

/** The value axis for figures in a goal's own unit. */
export function goalAxis({ unit }: Goal): Pick<ChartProps, 'unit' | 'whole' | 'formatTick'> {
  return unit === 'clock'
    ? { unit: 'time', whole: true, formatTick: formatClock }
    : { unit, whole: unit === 'sessions' };
}
