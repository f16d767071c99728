import type { Goal } from '@/domain/model';
import type { ChartProps } from '@/ui/chart/Frame';

/** The value axis for figures in a goal's own unit. */
export function goalAxis({ unit }: Goal): Pick<ChartProps, 'unit' | 'ticks'> {
  if (unit === 'clock') return { unit: 'time', ticks: 'clock' };
  return { unit, ticks: unit === 'sessions' ? 'whole' : undefined };
}
