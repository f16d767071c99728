import { formatClock } from './duration';
import type { Amounts, Exercise, PaceStyle, UnitSystem } from './model';
import { roundTo, systemUnits, toStored } from './units';

const SPORT_PACE_STYLES: Record<string, PaceStyle> = {
  cycling: 'speed',
  snow: 'speed',
  swimming: 'per100',
  rowing: 'per500',
};

export function paceStyleOf(exercise: Pick<Exercise, 'typeId' | 'paceStyle'>): PaceStyle {
  return exercise.paceStyle ?? SPORT_PACE_STYLES[exercise.typeId] ?? 'perKm';
}

/** Seconds per kilometre, or null without both a distance and a time. */
export function paceOf({
  distanceM,
  durationSec,
}: Pick<Amounts, 'distanceM' | 'durationSec'>): number | null {
  return distanceM && durationSec ? (durationSec / distanceM) * 1000 : null;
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
