import type { Entry, Exercise, Group, Measure, SetRecord } from '@/domain/model';
import type { PlayRules } from '@/domain/player/programme';
import { newSet } from '@/domain/workout/sets';

export const START = Date.parse('2027-01-06T07:00:00.000Z');

/** The moment that many seconds after `START`. */
export const after = (seconds: number): number => START + seconds * 1000;

const KINDS: Record<string, [Measure, typeId: string]> = {
  Run: ['endurance', 'running'],
  Row: ['endurance', 'rowing'],
  Ride: ['endurance', 'cycling'],
  Plank: ['time', 'strength'],
  Pigeon: ['time', 'yoga'],
};

/** An exercise whose id is its name. Any that is not listed above is a lift. */
export function exerciseNamed(name: string): Exercise {
  const [measure, typeId] = KINDS[name] ?? ['strength', 'strength'];
  return {
    id: name,
    name,
    measure,
    typeId,
    categoryId: null,
    unitOverride: 'inherit',
    defaultRestSec: null,
    notes: '',
    isBuiltIn: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...(name === 'Row' && { distanceScale: 'short' }),
  };
}

export const playRules: PlayRules = { exerciseOf: exerciseNamed, restOf: (entry) => entry.restSec ?? 0 };

/** An entry whose sets have the ids "Plank 1", "Plank 2" and so on. */
export function entryNamed(
  name: string,
  sets: Partial<SetRecord>[],
  { restSec = 0, group, id = name }: { restSec?: number; group?: Group; id?: string } = {},
): Entry {
  return {
    id,
    exerciseId: name,
    notes: '',
    restSec,
    sets: sets.map((set, index) => newSet(() => `${id} ${index + 1}`, set)),
    ...(group && { group }),
  };
}
