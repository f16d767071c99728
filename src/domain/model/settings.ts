import { z } from 'zod';
import { instantSchema, restSchema, unitSystemSchema, type UnitSystem } from './fields';

export const MAX_PAIRS = 20;

/** A bar and the plates that go on it, in the unit printed on them. */
export const barbellSchema = z.object({
  bar: z.number('Enter a number.').min(0, 'Enter 0 or more.').max(200, 'Enter at most 200.'),
  plates: z.array(z.object({ weight: z.number().positive(), pairs: z.int().min(0).max(MAX_PAIRS) })),
});
export type Barbell = z.infer<typeof barbellSchema>;

export const settingsSchema = z.object({
  unitSystem: unitSystemSchema,
  /** 0 is Sunday. */
  weekStart: z.int().min(0).max(6),
  defaultRestSec: restSchema,
  restSound: z.boolean(),
  hints: z.boolean(),
  /** The user's own bar and plates, where they differ from a standard gym's. */
  barbells: z.object({ kg: barbellSchema, lb: barbellSchema }).partial().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function defaultSettings(unitSystem: UnitSystem): Settings {
  return { unitSystem, weekStart: 1, defaultRestSec: 90, restSound: true, hints: true };
}

/** Kept apart from the settings, since it outlives "Delete all data" and stays out of backups. */
export const proStatusSchema = z.object({ isPro: z.boolean(), proCheckedAt: instantSchema.nullable() });
export type ProStatus = z.infer<typeof proStatusSchema>;
