import { z } from 'zod';
import type { UnitSystem } from './fields';
import { goalSchema } from './goal';
import {
  categorySchema,
  exercisePreferenceSchema,
  exerciseSchema,
  templateSchema,
  workoutTypeSchema,
} from './library';
import { dismissedHintSchema, laidPlanSchema } from './plan';
import { playerSchema } from './player';
import { restTimerSchema } from './restTimer';
import { defaultSettings, proStatusSchema, settingsSchema } from './settings';
import { importRecordSchema, lastBackupSchema } from './transfer';
import { clipboardSchema, workoutSchema } from './workout';

/** The version of the stored data and of the backup file, which share one chain of migrations. */
export const FORMAT_VERSION = 1;

/** What belongs to the user, and so travels in a backup. */
export const userCollectionsSchema = z.object({
  settings: settingsSchema,
  types: z.array(workoutTypeSchema),
  categories: z.array(categorySchema),
  exercises: z.array(exerciseSchema),
  exercisePreferences: z.array(exercisePreferenceSchema),
  templates: z.array(templateSchema),
  goals: z.array(goalSchema),
  clipboard: clipboardSchema.nullable(),
  plans: z.array(laidPlanSchema),
  dismissedHints: z.array(dismissedHintSchema),
  imports: z.array(importRecordSchema),
});
export type UserCollections = z.infer<typeof userCollectionsSchema>;

/** Everything stored beside the workouts: the user's collections, and what only this device needs. */
export const collectionsSchema = userCollectionsSchema.extend({
  pro: proStatusSchema,
  restTimer: restTimerSchema.nullable(),
  player: playerSchema.nullable(),
  lastBackup: lastBackupSchema.nullable(),
  /** Whether the first Start has already asked for notifications. */
  alertsOffered: z.boolean(),
});
export type Collections = z.infer<typeof collectionsSchema>;
export type CollectionName = keyof Collections;

export const collectionNames = collectionsSchema.keyof().options;

export function emptyCollections(unitSystem: UnitSystem): Collections {
  return {
    settings: defaultSettings(unitSystem),
    types: [],
    categories: [],
    exercises: [],
    exercisePreferences: [],
    templates: [],
    goals: [],
    clipboard: null,
    plans: [],
    dismissedHints: [],
    imports: [],
    pro: { isPro: false, proCheckedAt: null },
    restTimer: null,
    player: null,
    lastBackup: null,
    alertsOffered: false,
  };
}

/** All of a user's data. Workouts are in order of date, then slot. */
export const userDataSchema = userCollectionsSchema.extend({ workouts: z.array(workoutSchema) });
export type UserData = z.infer<typeof userDataSchema>;

export const backupSchema = userDataSchema.extend({
  app: z.literal('hybrid-planner'),
  format: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
});
export type Backup = z.infer<typeof backupSchema>;
