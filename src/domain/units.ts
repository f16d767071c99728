import type { Exercise, UnitSystem } from './model';

export type WeightUnit = 'kg' | 'lb';
export type DistanceUnit = 'km' | 'mi' | 'm' | 'yd' | 'ft';
export type Unit = WeightUnit | DistanceUnit;

/** Kilograms or metres in one of each. Storage holds only those two. */
const UNIT_SIZES: Record<Unit, number> = {
  kg: 1,
  lb: 0.45359237,
  km: 1000,
  mi: 1609.344,
  m: 1,
  yd: 0.9144,
  ft: 0.3048,
};

const LABEL_STEPS: Record<Unit, number> = { kg: 0.5, lb: 1, km: 0.01, mi: 0.01, m: 1, yd: 1, ft: 1 };

export interface Units {
  system: UnitSystem;
  weight: WeightUnit;
  distance: DistanceUnit;
}

export function systemUnits(system: UnitSystem): Units {
  return system === 'metric'
    ? { system, weight: 'kg', distance: 'km' }
    : { system, weight: 'lb', distance: 'mi' };
}

export function unitsFor(exercise: Exercise, appSystem: UnitSystem): Units {
  const units = systemUnits(exercise.unitOverride === 'inherit' ? appSystem : exercise.unitOverride);
  if (!exercise.distanceScale) return units;
  // A rowing or ski machine counts metres in every country.
  const isErg = exercise.typeId === 'rowing' || exercise.paceStyle === 'per500';
  const inYards = exercise.distanceScale === 'short' && units.system === 'imperial' && !isErg;
  return { ...units, distance: inYards ? 'yd' : 'm' };
}

/** The unit that all these exercises' distances share, or else the app's long one. */
export function sharedDistanceUnit(exercises: readonly Exercise[], appSystem: UnitSystem): DistanceUnit {
  const [unit, ...others] = new Set(exercises.map((exercise) => unitsFor(exercise, appSystem).distance));
  return unit && others.length === 0 ? unit : systemUnits(appSystem).distance;
}

export function toStored(value: number, unit: Unit): number {
  return value * UNIT_SIZES[unit];
}

export function fromStored(stored: number, unit: Unit): number {
  return stored / UNIT_SIZES[unit];
}

/** Rounds to a multiple of `step`, without the binary noise of 0.1 + 0.2. */
export function roundTo(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toFixed(6));
}

function isMultipleOf(value: number, step: number): boolean {
  return Math.abs(value - roundTo(value, step)) < 1e-9;
}

/** The figure on a label. An exact quarter of a kg or lb is a real load, so it is not rounded. */
export function labelValue(stored: number, unit: Unit): number {
  const value = fromStored(stored, unit);
  const isRealLoad = (unit === 'kg' || unit === 'lb') && isMultipleOf(value, 0.25);
  return roundTo(value, isRealLoad ? 0.25 : LABEL_STEPS[unit]);
}

/** The figure in a field: as typed if it was typed in this unit, and else rounded like a label. */
export function fieldValue(stored: number, unit: Unit): number {
  const value = fromStored(stored, unit);
  return isMultipleOf(value, 0.0001) ? roundTo(value, 0.0001) : labelValue(stored, unit);
}

/** Thousands are grouped from five digits up, so that a 1500 m swim reads as swimmers write it. */
export function formatNumber(value: number): string {
  return Math.abs(value) < 10_000 ? String(value) : value.toLocaleString('en-US');
}

/** "102.5 kg", "6.21 mi". */
export function formatQuantity(stored: number, unit: Unit): string {
  return `${formatNumber(labelValue(stored, unit))} ${unit}`;
}

/** Reads a typed number with a decimal comma or dot. Blank is null, and anything else is NaN. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** The same where thousandths mean nothing, so that "1,500" and "1.500" are thousands. "1609.344" is not. */
export function parseGrouped(text: string): number | null {
  const isGrouped = /^[1-9]\d{0,2}[.,]\d{3}(?!\d)/.test(text.trim());
  return parseDecimal(isGrouped ? text.replace(/[.,](?=\d{3}(?!\d))/g, '') : text);
}
