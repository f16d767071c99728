import { z } from 'zod';

// Hermes would compile zod's generated parsers at launch. Only work on all of history asks for one: see compiled.ts.
z.config({ jitless: true });

export const LIMITS = {
  nameLength: 60,
  notesLength: 2000,
  reps: 1000,
  weightKg: 1000,
  distanceM: 10_000_000,
  durationSec: 1000 * 3600,
  restSec: 600,
} as const;

/** A UUID for what the user makes, and a fixed slug such as `squat` for what is built in. */
export const idSchema = z.string().min(1).max(100);

/** A calendar date, `2027-01-05`. It has no time zone, so no clock change can move it. */
export const dateSchema = z.iso.date('Choose a real date.');
export type IsoDate = z.infer<typeof dateSchema>;

/** A moment in UTC, `2027-01-05T18:30:00.000Z`. */
export const instantSchema = z.iso.datetime();
export type Instant = z.infer<typeof instantSchema>;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);

export const notesSchema = z.string().max(LIMITS.notesLength, 'Use at most 2,000 characters.');

const amount = z.number('Enter a number.').min(0, 'Enter 0 or more.');

export const repsSchema = amount.int('Enter whole reps.').max(LIMITS.reps, 'Enter at most 1,000 reps.');
export const weightSchema = amount.max(LIMITS.weightKg, 'Enter at most 1,000 kg (2,204 lb).');
export const distanceSchema = amount.max(LIMITS.distanceM, 'Enter at most 10,000 km (6,213 mi).');
export const durationSchema = amount.max(LIMITS.durationSec, 'Enter at most 1,000 hours.');
export const restSchema = amount
  .int('Enter whole seconds.')
  .max(LIMITS.restSec, 'Enter at most 600 seconds.');
export const effortSchema = z.number().min(1, 'Enter 1 to 10.').max(10, 'Enter 1 to 10.');
export const heartRateSchema = z.number().min(20, 'Enter 20 to 250.').max(250, 'Enter 20 to 250.');
export const climbSchema = amount.max(100_000, 'Enter at most 100,000 m.');

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** The message to show beside a field, or null when its value is fine. */
export function problemWith(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}
