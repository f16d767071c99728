import { LIMITS } from '../model';

const KEPT_ENDING = 18;

/** Never cuts an emoji in half. */
function firstPart(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

/** Shortens in the middle, as the end of an exercise's name is often what tells it from another. */
export function clipName(name: string, limit: number = LIMITS.nameLength): string {
  const line = name.replace(/[\s\0]+/g, ' ').trim();
  if (line.length <= limit) return line;
  const ending = line.slice(-KEPT_ENDING).replace(/^[\udc00-\udfff]/, '');
  return `${firstPart(line, limit - KEPT_ENDING - 1)}…${ending}`;
}

export function clipNotes(notes: string): string {
  return notes.length <= LIMITS.notesLength ? notes : `${firstPart(notes, LIMITS.notesLength - 1)}…`;
}

const holdsNote = (whole: string, note: string): boolean => !note || `\n${whole}\n`.includes(`\n${note}\n`);

/** Both notes, with nothing said twice. */
export function joinNotes(first: string, second: string): string {
  if (holdsNote(first, second)) return first;
  return holdsNote(second, first) ? second : clipNotes(`${first}\n${second}`);
}
