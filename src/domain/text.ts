import { nameSchema, problemWith } from './model';
import { formatNumber } from './units';

/** "1 exercise", "3 exercises". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps each figure on one line with its unit. */
export function withUnitsAttached(text: string): string {
  return text.replace(/(\d) (?=[a-z])/g, '$1\u00A0');
}

/** Names are the same when they differ only in case or outer spaces. */
export function nameKey(name: string): string {
  return name.trim().toLowerCase();
}

/** The message for a name that is blank, too long or taken by another of its kind; null when it is fine. */
export function problemWithName(name: string, otherNames: readonly string[]): string | null {
  const isTaken = otherNames.some((other) => nameKey(other) === nameKey(name));
  return problemWith(nameSchema, name) ?? (isTaken ? 'That name is already in use.' : null);
}
