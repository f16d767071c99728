import type { Entry, Workout, WrittenField } from '../model';

/** FNV-1a. It only has to tell apart a few texts about one workout. */
export function hashOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}

// Not JSON, as storing a record may reorder its keys.
function textOf({ exerciseId, notes, restSec, group, sets }: Entry): string {
  const values = sets.map((set) =>
    [Number(set.done), set.reps, set.weightKg, set.distanceM, set.durationSec, set.kind, set.effort].join(),
  );
  return [exerciseId, notes, restSec, group?.id, group?.kind, values.join(';')].join('|');
}

/** It changes when the user edits the field. */
export function fingerprintOf(workout: Workout, field: WrittenField): string {
  return hashOf(field === 'entries' ? workout.entries.map(textOf).join('\n') : String(workout[field]));
}
