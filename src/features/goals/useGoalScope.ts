import type { Goal, WorkoutType } from '@/domain/model';
import { useTheme } from '@/ui/theme';
import type { SportColors } from '@/ui/tokens';
import { useStores } from '../useStores';

export const ALL_TRAINING = { name: 'All training', icon: 'target', color: 'slate' } as const;

interface GoalScope {
  /** Of the exercise or the type. */
  name: string;
  sport: Pick<WorkoutType, 'icon' | 'color'>;
  colors: SportColors;
}

/** What a goal is about, and the look that gives it. */
export function useGoalScope({ exerciseId, typeId }: Pick<Goal, 'exerciseId' | 'typeId'>): GoalScope {
  const { catalog } = useStores();
  const exercise = exerciseId === null ? null : catalog.exercise(exerciseId);
  const sportId = exercise?.typeId ?? typeId;
  const sport = sportId === null ? ALL_TRAINING : catalog.type(sportId);
  return { name: (exercise ?? sport).name, sport, colors: useTheme().sports[sport.color] };
}
