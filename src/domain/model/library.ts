import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, notesSchema, restSchema } from './fields';
import { entrySchema } from './workout';

const libraryItemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  isBuiltIn: z.boolean(),
  createdAt: instantSchema,
});

export const sportColorSchema = z.enum([
  'violet',
  'orange',
  'teal',
  'blue',
  'pink',
  'green',
  'amber',
  'red',
  'purple',
  'slate',
]);
export type SportColor = z.infer<typeof sportColorSchema>;

export const sportIconSchema = z.enum([
  'dumbbell',
  'footprints',
  'bike',
  'waves',
  'flower',
  'sailboat',
  'trees',
  'person',
  'flame',
  'mountain',
  'snowflake',
  'target',
  'ball',
  'activity',
  'heart',
  'zap',
  'swords',
  'music',
]);
export type SportIcon = z.infer<typeof sportIconSchema>;

export const workoutTypeSchema = libraryItemSchema.extend({ icon: sportIconSchema, color: sportColorSchema });
export type WorkoutType = z.infer<typeof workoutTypeSchema>;

export const categorySchema = libraryItemSchema;
export type Category = z.infer<typeof categorySchema>;

export const muscleSchema = z.enum([
  'chest',
  'back',
  'traps',
  'lowerBack',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'glutes',
  'hips',
  'quads',
  'hamstrings',
  'calves',
  'neck',
]);
export type Muscle = z.infer<typeof muscleSchema>;

export const equipmentSchema = z.enum([
  'none',
  'barbell',
  'ezBar',
  'trapBar',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'smith',
  'band',
  'plate',
  'ball',
  'suspension',
  'sled',
  'other',
]);
export type Equipment = z.infer<typeof equipmentSchema>;

export const measureSchema = z.enum(['strength', 'endurance', 'time']);
export type Measure = z.infer<typeof measureSchema>;

export const paceStyleSchema = z.enum(['perKm', 'per100', 'per500', 'speed']);
export type PaceStyle = z.infer<typeof paceStyleSchema>;

export const exerciseSchema = libraryItemSchema.extend({
  typeId: idSchema,
  categoryId: idSchema.nullable(),
  measure: measureSchema,
  unitOverride: z.enum(['inherit', 'metric', 'imperial']),
  defaultRestSec: restSchema.nullable(),
  notes: notesSchema,
  /**
   * What the weight means, where it is not simply the load of a lift: added to the body, taken off it,
   * or carried for a distance or a time.
   */
  loading: z.enum(['bodyweight', 'assisted', 'carried']).optional(),
  /** `short` distances are in m or yd, and `track` ones in m for everyone. The rest are in km or mi. */
  distanceScale: z.enum(['short', 'track']).optional(),
  /** Overrides the pace style of the exercise's sport. */
  paceStyle: paceStyleSchema.optional(),
  /** The main muscle first. */
  muscles: z.array(muscleSchema).optional(),
  equipment: equipmentSchema.optional(),
  aliases: z.array(z.string()).optional(),
  cue: z.string().optional(),
  /** Deleted while something still referred to it: out of the pickers, and still in history. */
  archived: z.literal(true).optional(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** Gives the exercise with the user's preferences applied. */
export type ExerciseLookup = (id: string) => Exercise;

/** What a user may change about a built-in exercise, stored apart from it. */
export const exercisePreferenceSchema = exerciseSchema.pick({
  id: true,
  unitOverride: true,
  defaultRestSec: true,
  notes: true,
});
export type ExercisePreference = z.infer<typeof exercisePreferenceSchema>;

/** A template's entries are a workout's, with nothing done, so one editor serves both. */
export const templateSchema = libraryItemSchema.extend({
  typeId: idSchema,
  categoryId: idSchema.nullable(),
  notes: notesSchema,
  entries: z.array(entrySchema),
});
export type WorkoutTemplate = z.infer<typeof templateSchema>;
