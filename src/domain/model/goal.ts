import { z } from 'zod';
import { dateSchema, distanceSchema, idSchema, nameSchema } from './fields';

const goalMetricSchema = z.enum([
  'sessions_count',
  'total_distance',
  'total_duration',
  'max_weight',
  'total_volume',
  'best_time',
]);
export type GoalMetric = z.infer<typeof goalMetricSchema>;

const goalUnitSchema = z.enum(['sessions', 'km', 'mi', 'm', 'yd', 'h', 'min', 'kg', 'lb', 'clock']);
export type GoalUnit = z.infer<typeof goalUnitSchema>;

/** Status and the moment of achievement are derived from the workouts, so they cannot fall out of step. */
export const goalSchema = z.object({
  id: idSchema,
  title: nameSchema,
  metric: goalMetricSchema,
  exerciseId: idSchema.nullable(),
  typeId: idSchema.nullable(),
  /** In sessions, metres, seconds or kilograms, whatever `unit` it is shown in. */
  target: z.number('Enter a target.').positive('Enter more than 0.').max(1e10, 'Enter a smaller target.'),
  unit: goalUnitSchema,
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  repeat: z.enum(['weekly', 'monthly']).optional(),
  /** The distance of a `best_time` goal. */
  distanceM: distanceSchema.optional(),
});
export type Goal = z.infer<typeof goalSchema>;
