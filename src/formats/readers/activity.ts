import { sumBy } from 'remeda';
import type { ImportedEntry, ImportedSet } from '@/domain/transfer/imported';

/** Altitude wanders by a few metres on flat ground, so smaller rises do not count. */
const ALTITUDE_NOISE_M = 3;

export function lap(distanceM?: number | null, durationSec?: number | null, line?: number): ImportedSet {
  return { reps: null, weightKg: null, distanceM: distanceM || null, durationSec: durationSec || null, line };
}

/** Laps follow each other with no rest, which is how records know them for one effort. */
export function activityEntry(sport: string, laps: ImportedSet[]): ImportedEntry {
  return { name: sport, isActivity: true, notes: '', restSec: 0, sets: laps };
}

export function climbOver(altitudes: readonly (number | undefined)[]): number | undefined {
  let climb = 0;
  let level: number | undefined;
  for (const altitude of altitudes) {
    if (altitude === undefined || Math.abs(altitude - (level ?? Infinity)) < ALTITUDE_NOISE_M) continue;
    climb += Math.max(0, altitude - (level ?? altitude));
    level = altitude;
  }
  return climb || undefined;
}

/** Weighted by time, over the parts that have a heart rate. */
export function meanHeartRate(parts: readonly { bpm?: number; seconds?: number }[]): number | undefined {
  const measured = parts.filter(({ bpm }) => bpm);
  const seconds = sumBy(measured, (part) => part.seconds ?? 1);
  return seconds > 0 ? sumBy(measured, (part) => (part.bpm ?? 0) * (part.seconds ?? 1)) / seconds : undefined;
}
