import { startOfMonth, startOfWeek } from '../calendar';
import {
  goalSchema,
  problemWith,
  weightSchema,
  type ExerciseLookup,
  type Goal,
  type GoalMetric,
  type GoalUnit,
  type IsoDate,
} from '../model';
import { problemWithPace } from '../pace';
import { problemWithName } from '../text';
import { isWeightLifted } from '../workout/sets';
import { isByWeight, METRICS, toGoalStored, typedTarget } from './metrics';

/** A goal being edited. Its target is the number in the field, so it stays put when the unit changes. */
export interface GoalDraft extends Omit<Goal, 'target'> {
  typedTarget: number | null;
}

export type GoalProblems = Partial<Record<'title' | 'target' | 'scope' | 'endDate', string>>;

export const DEFAULT_RACE_DISTANCE_M = 5000;

/** A new goal starts with this month, or with this week if that began earlier. */
export function newGoalDraft(id: string, today: IsoDate, weekStart: number): GoalDraft {
  const [month, week] = [startOfMonth(today), startOfWeek(today, weekStart)];
  return {
    id,
    title: '',
    metric: 'sessions_count',
    exerciseId: null,
    typeId: null,
    typedTarget: null,
    unit: 'sessions',
    startDate: week < month ? week : month,
    endDate: null,
  };
}

export function draftOf(goal: Goal): GoalDraft {
  const { target: _target, ...rest } = goal;
  return { ...rest, typedTarget: typedTarget(goal) };
}

/** The unit stays where it still fits, and the target unless it changes between a time and a number. */
export function withMetric(draft: GoalDraft, metric: GoalMetric, usualUnit: GoalUnit): GoalDraft {
  const unit = METRICS[metric].units.includes(draft.unit) ? draft.unit : usualUnit;
  const isTypedAlike = (unit === 'clock') === (draft.unit === 'clock');
  return { ...draft, metric, unit, typedTarget: isTypedAlike ? draft.typedTarget : null };
}

/** A weekly goal starts with a whole week, so that its first one can be reached like any other. */
export function withRepeat(draft: GoalDraft, repeat: Goal['repeat'], weekStart: number): GoalDraft {
  const startDate = repeat === 'weekly' ? startOfWeek(draft.startDate, weekStart) : draft.startDate;
  return { ...draft, repeat, startDate };
}

/** The goal that a draft describes, whether or not it is fit to save. */
export function goalOf({ typedTarget: typed, repeat, distanceM, ...rest }: GoalDraft): Goal {
  return {
    ...rest,
    title: rest.title.trim(),
    target: toGoalStored(typed ?? NaN, rest.unit),
    ...(repeat && { repeat }),
    ...(rest.metric === 'best_time' && { distanceM: distanceM ?? DEFAULT_RACE_DISTANCE_M }),
  };
}

function problemWithTarget(
  { metric, target, exerciseId, typeId, distanceM = 0 }: Goal,
  exerciseOf: ExerciseLookup,
): string | null {
  const problem = problemWith(goalSchema.shape.target, target);
  if (problem) return problem;
  if (metric === 'sessions_count' && !Number.isInteger(target)) return 'Enter whole sessions.';
  const sport = exerciseId ? exerciseOf(exerciseId).typeId : (typeId ?? undefined);
  if (metric === 'best_time') return problemWithPace({ distanceM, durationSec: target }, sport);
  return metric === 'max_weight' ? problemWith(weightSchema, target) : null;
}

function problemWithScope({ metric, exerciseId, typeId }: Goal, exerciseOf: ExerciseLookup): string | null {
  // Without a sport, any bike ride would beat a running time.
  if (metric === 'best_time' && !exerciseId && !typeId)
    return 'Choose the sport or exercise that the time is for.';
  const isAssisted = isByWeight({ metric }) && exerciseId && !isWeightLifted(exerciseOf(exerciseId));
  return isAssisted
    ? 'On an assisted lift, more weight is more help. Choose another exercise or metric.'
    : null;
}

/** The message for each field that keeps the goal from being saved. */
export function problemsWithGoal(
  goal: Goal,
  goals: readonly Goal[],
  exerciseOf: ExerciseLookup,
): GoalProblems {
  const otherTitles = goals.filter(({ id }) => id !== goal.id).map(({ title }) => title);
  const title = goal.title === '' ? 'Enter a title.' : problemWithName(goal.title, otherTitles);
  const target = problemWithTarget(goal, exerciseOf);
  const scope = problemWithScope(goal, exerciseOf);
  const endsEarly = goal.endDate !== null && goal.endDate < goal.startDate;
  return {
    ...(title && { title }),
    ...(target && { target }),
    ...(scope && { scope }),
    ...(endsEarly && { endDate: 'End on or after the start date.' }),
  };
}
