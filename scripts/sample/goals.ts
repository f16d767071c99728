import { addDays, addMonths, endOfMonth, startOfMonth } from '@/domain/calendar';
import type { NewId } from '@/domain/lists';
import type { Goal, IsoDate } from '@/domain/model';

/** Four goals, which leaves a free user room for one more. */
export function sampleGoals(today: IsoDate, newId: NewId): Goal[] {
  const common = {
    exerciseId: null,
    typeId: null,
    startDate: startOfMonth(addMonths(today, -2)),
    endDate: null,
  };
  return [
    {
      ...common,
      id: newId(),
      title: 'Running base',
      metric: 'total_distance',
      typeId: 'running',
      target: 350_000,
      unit: 'km',
      endDate: endOfMonth(addDays(today, 14)),
    },
    {
      ...common,
      id: newId(),
      title: 'Squat 120',
      metric: 'max_weight',
      exerciseId: 'squat',
      target: 120,
      unit: 'kg',
      endDate: endOfMonth(addMonths(today, 3)),
    },
    {
      ...common,
      id: newId(),
      title: 'Lift twice a week',
      metric: 'sessions_count',
      typeId: 'strength',
      target: 2,
      unit: 'sessions',
      repeat: 'weekly',
    },
    {
      ...common,
      id: newId(),
      title: 'Swim 5 km',
      metric: 'total_distance',
      typeId: 'swimming',
      target: 5000,
      unit: 'km',
    },
  ];
}
