import type { Equipment, Measure, Muscle } from '../model';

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
  time: 'Time only',
};
