/** What a week is for. Lifting follows it, and runs, rides and swims are written week by week. */
export type Phase = 'base' | 'build' | 'peak' | 'easy' | 'taper' | 'race';

/** The same every week, a figure for each week, or one for each phase. */
export type Weekly = number | readonly number[] | Readonly<Record<Phase, number>>;

/** One exercise of a session. It is left out of a week in which its sets, distance or time are 0. */
export interface PlanStep {
  exerciseId: string;
  /** Absent for one unbroken effort. */
  sets?: Weekly;
  reps?: Weekly;
  /** Of the one-rep maximum, in the first week of a phase. */
  share?: Weekly;
  distanceM?: Weekly;
  durationSec?: Weekly;
  effort?: Weekly;
  restSec?: number;
  isWarmUp?: true;
}

export interface PlanSession {
  name: string;
  typeId: string;
  notes: string;
  steps: readonly PlanStep[];
  /** Its steps, but for the warm-up, are done in rounds. */
  isCircuit?: true;
}

/** `legs` has heavy leg lifting; `hard` and `long` have a run or ride to be fresh for. */
export type DayRole = 'legs' | 'hard' | 'long' | 'other';

export interface PlanDay {
  role: DayRole;
  sessions: readonly PlanSession[];
}

/** The longest recent outing in each sport: metres for a run or swim, and seconds for a ride. */
export interface Longest {
  running: number;
  cycling?: number;
  swimming?: number;
}

export interface TrainingPlan {
  id: string;
  name: string;
  summary: string;
  /** The sport whose icon stands for it. */
  typeId: string;
  phases: readonly Phase[];
  /** In order of importance: an athlete with four days gets the first four. Six at most. */
  days: readonly PlanDay[];
  fewestDays: number;
  usualDays: number;
  /** The athlete that the figures are written for. Everyone else's are scaled from theirs. */
  writtenFor: Longest;
  race?: PlanSession;
}

export function valueIn(value: Weekly, week: number, phase: Phase): number {
  if (typeof value === 'number') return value;
  return 'base' in value ? value[phase] : (value[week] ?? 0);
}
