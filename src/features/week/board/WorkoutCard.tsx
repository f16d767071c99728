import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import type { Workout } from '@/domain/model';
import { countOf } from '@/domain/text';
import { standingOf } from '@/domain/week/standing';
import { Box } from '@/ui/elements';
import { Tappable } from '@/ui/Tappable';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { useStores } from '../../useStores';
import { useWorkoutActions } from '../../workout';
import { LIFTED_STYLE, useDraggable } from '../drag/places';
import { CardFace } from './CardFace';

interface WorkoutCardProps {
  workout: Workout;
  isHinted: boolean;
}

/** A workout in its column. A tap opens it, and a long press lifts it. */
export const WorkoutCard = observer(function WorkoutCard({ workout, isHinted }: WorkoutCardProps) {
  const styles = useStyles();
  const { catalog, clock, week } = useStores();
  const { open } = useWorkoutActions();
  const { ref, handle, isLifted } = useDraggable(useMemo(() => ({ kind: 'workout', workout }), [workout]));
  const facts = [
    workout.name,
    countOf(workout.entries.length, 'exercise'),
    catalog.type(workout.typeId).name,
    standingOf(workout, clock.today),
    workout.pinned && 'pinned',
    isHinted && 'has a hint',
  ];

  function press(): void {
    week.select(workout.date);
    open(workout);
  }

  return (
    <Box ref={ref} style={isLifted && LIFTED_STYLE}>
      <Tappable aria-label={facts.filter(Boolean).join(', ')} style={styles.card} onPress={press} {...handle}>
        <CardFace workout={workout} />
        {isHinted && <Box style={[styles.hintDot, workout.status === 'completed' && styles.onSolid]} />}
      </Tappable>
    </Box>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingHorizontal: 1.5 },
  hintDot: {
    position: 'absolute',
    right: 7,
    bottom: 9,
    width: 5,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.warning,
  },
  onSolid: { backgroundColor: colors.warningSoft },
}));
