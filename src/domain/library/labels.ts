import type { Equipment, Exercise, Measure, Muscle } from '../model';
import { joinDetails } from '../text';
import { DEFAULT_TYPE_ID } from './builtIn';

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  traps: 'Traps',
  lowerBack: 'Lower back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  core: 'Core',
  glutes: 'Glutes',
  hips: 'Hips',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  calves: 'Calves',
  neck: 'Neck',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  none: 'Bodyweight',
  barbell: 'Barbell',
  ezBar: 'EZ bar',
  trapBar: 'Trap bar',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  cable: 'Cable',
  machine: 'Machine',
  smith: 'Smith machine',
  band: 'Band',
  plate: 'Plate',
  ball: 'Ball',
  suspension: 'Rings or straps',
  sled: 'Sled',
  other: 'Other',
};

export const MEASURE_LABELS: Record<Measure, string> = {
  strength: 'Weight and reps',
  endurance: 'Distance and time',
  time: 'Time alone',
};

/** "Other" says nothing, and only a lift is worth calling a bodyweight one. */
export function equipmentLabelOf({ equipment, measure }: Exercise): string | null {
  const isTelling = equipment && equipment !== 'other' && (equipment !== 'none' || measure === 'strength');
  return isTelling ? EQUIPMENT_LABELS[equipment] : null;
}

/** What tells an exercise from its neighbours in a list: "Quads · Barbell", or its sport and category. */
export function describeExercise(exercise: Exercise, typeName: string, categoryName?: string): string {
  const { typeId, muscles: [muscle] = [] } = exercise;
  if (typeId !== DEFAULT_TYPE_ID || !muscle) return joinDetails(typeName, categoryName);
  return joinDetails(MUSCLE_LABELS[muscle], equipmentLabelOf(exercise));
}
