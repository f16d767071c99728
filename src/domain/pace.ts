import { adviceOnMinutes, formatClock } from './duration';
import type { Amounts, Exercise, PaceStyle, UnitSystem } from './model';
import { roundTo, systemUnits, toStored } from './units';

const SPORT_PACE_STYLES: Record<string, PaceStyle> = {
  cycling: 'speed',
  snow: 'speed',
  swimming: 'per100',
  rowing: 'per500',
};

/** Easy paces, for a distance with no time from someone whose own pace is not known. */
const EASY_SEC_PER_KM: Record<string, number> = {
  cycling: 150,
  snow: 240,
  rowing: 280,
  walking: 720,
  swimming: 1500,
};
const EASY_RUN_SEC_PER_KM = 360;

/** In metres a second, and beyond any record. The limit for any other sport is 126 km/h. */
const TOP_SPEEDS: Record<string, number> = { running: 13, walking: 13, rowing: 9, swimming: 4 };
const TOP_SPEED = 35;

type Effort = Pick<Amounts, 'distanceM' | 'durationSec'>;

export function paceStyleOf(exercise: Pick<Exercise, 'typeId' | 'paceStyle'>): PaceStyle {
  return exercise.paceStyle ?? SPORT_PACE_STYLES[exercise.typeId] ?? 'perKm';
}

/** Seconds per kilometre, or null without both a distance and a time. */
export function paceOf({ distanceM, durationSec }: Effort): number | null {
  return distanceM && durationSec ? (durationSec / distanceM) * 1000 : null;
}

export function easySecPerKm(typeId: string): number {
  return EASY_SEC_PER_KM[typeId] ?? EASY_RUN_SEC_PER_KM;
}

/** A set's own time, or else its distance at the sport's easy pace. */
export function likelySeconds({ distanceM, durationSec }: Effort, typeId: string): number {
  return durationSec ?? ((distanceM ?? 0) / 1000) * easySecPerKm(typeId);
}

export function isTooFast({ distanceM, durationSec }: Effort, typeId = ''): boolean {
  return Boolean(distanceM && durationSec && distanceM / durationSec > (TOP_SPEEDS[typeId] ?? TOP_SPEED));
}

export function problemWithPace(effort: Effort, typeId: string | undefined): string | null {
  if (!isTooFast(effort, typeId)) return null;
  return `That is too fast for the distance. ${adviceOnMinutes(effort.durationSec ?? 0)}`;
}

/** The stretch that a pace is quoted over, and how its unit is written. */
export function paceUnit(style: PaceStyle, system: UnitSystem): { metres: number; label: string } {
  const isMetric = system === 'metric';
  const long = systemUnits(system).distance;
  const short = isMetric ? 'm' : 'yd';
  switch (style) {
    case 'perKm':
      return { metres: toStored(1, long), label: `/${long}` };
    case 'per100':
      return { metres: toStored(100, short), label: `/100 ${short}` };
    case 'per500':
      return { metres: 500, label: '/500 m' };
    case 'speed':
      return { metres: toStored(1, long), label: isMetric ? 'km/h' : 'mph' };
  }
}

/** "5:00/km", "1:45/100 yd", "28.4 km/h". */
export function formatPace(secPerKm: number, style: PaceStyle, system: UnitSystem): string {
  const { metres, label } = paceUnit(style, system);
  const seconds = (secPerKm * metres) / 1000;
  return style === 'speed' ? `${roundTo(3600 / seconds, 0.1)} ${label}` : `${formatClock(seconds)}${label}`;
}
