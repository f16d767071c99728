const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "0:45", "14:32", "1:45:00". */
export function formatClock(totalSec: number): string {
  const whole = Math.round(totalSec);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const seconds = twoDigits(whole % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** An exact length, in the way people say it: "90 s", "45 min", "24:31". */
export function formatDuration(totalSec: number): string {
  const whole = Math.round(totalSec);
  if (whole > 0 && whole % 60 === 0) return formatHours(whole);
  return whole < 120 ? `${whole} s` : formatClock(whole);
}

/** A total, to the minute: "45 min", "2 h", "5 h 20 min". */
export function formatHours(totalSec: number): string {
  const minutes = Math.round(totalSec / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/**
 * Reads a typed duration. Bare digits fill from the right, as on a microwave, so a number pad is enough:
 * 45 is 0:45, 2430 is 24:30 and 14500 is 1:45:00. A colon, dot or comma separates the parts.
 * Blank is null, and anything else is NaN.
 */
export function parseClock(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  if (!/^\d+([:.,]\d{0,2}){0,2}$/.test(trimmed)) return NaN;
  const parts = /\D/.test(trimmed)
    ? trimmed.split(/\D/)
    : [trimmed.slice(0, -4), trimmed.slice(-4, -2), trimmed.slice(-2)];
  return parts.reduce((total, part) => total * 60 + Number(part), 0);
}

/** Puts the colons into digits as they are typed, so that the field always shows how it will be read. */
export function maskClock(text: string): string {
  // "0:0" is what deleting the last digit leaves.
  if (text === '' || text === '0:0') return '';
  if (/[^\d:.,]/.test(text)) return text;
  const digits = text.replace(/\D/g, '').replace(/^0+/, '').padStart(3, '0');
  return [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)].filter(Boolean).join(':');
}

/** For a time that is too short. The usual cause is minutes typed as seconds, or hours as minutes. */
export function adviceOnMinutes(typedSec: number): string {
  return `For ${formatDuration(typedSec * 60)}, type ${formatClock(typedSec * 60)}.`;
}
