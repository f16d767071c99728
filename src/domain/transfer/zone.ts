import { dateOfDayNumber } from '../calendar';
import type { IsoDate } from '../model';
import type { Start } from './imported';

const DAY_MS = 86_400_000;

/** How far a zone's clocks are ahead of UTC at a moment, in milliseconds. */
export type Zone = (utcMs: number) => number;

/** An IANA zone such as `Europe/Berlin`, or the device's own for null. It throws on an unknown name. */
export function zoneNamed(name: string | null): Zone {
  if (name === null) return (utcMs) => new Date(utcMs).getTimezoneOffset() * -60_000;
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (utcMs) => {
    const parts = (clock.format(utcMs).match(/\d+/g) ?? []).map(Number);
    const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = parts;
    return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(utcMs / 60_000) * 60_000;
  };
}

export function dateOnClock(wallMs: number): IsoDate {
  return dateOfDayNumber(Math.floor(wallMs / DAY_MS));
}

/** Whether the calendar date of this start depends on the zone. */
export function needsZone(start: Start): boolean {
  return !('date' in start) && !('wallMs' in start);
}

export function resolveStart(start: Start, zone: Zone): { date: IsoDate; utcMs?: number } {
  if ('date' in start) return start;
  if ('utcMs' in start) return { date: dateOnClock(start.utcMs + zone(start.utcMs)), utcMs: start.utcMs };
  const { wallMs } = start;
  return { date: dateOnClock(wallMs), utcMs: wallMs - zone(wallMs - zone(wallMs)) };
}
