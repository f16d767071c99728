import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import type { WorkoutRef } from '@/domain/model';
import type { EntryDestination } from '@/domain/week/moveExercise';
import { Box } from '@/ui/elements';
import { lazyComponent } from '@/ui/lazyComponent';
import { openOverlay } from '@/ui/overlay/overlays';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space, TOUCH_SIZE } from '@/ui/tokens';
import { useNavigator } from '../../routes';
import { LIFTED_STYLE, useDraggable } from '../drag/places';
import { useMove } from '../useMove';
import { Grip } from './Grip';

const MoveExerciseSheet = lazyComponent(async () => (await import('./MoveExerciseSheet')).MoveExerciseSheet);

/** The line above a row stops this short of the card's edges. */
const INSET = 14;

interface ExerciseRowProps {
  workout: WorkoutRef;
  entryId: string;
  name: string;
  summary: string;
}

/** A long press anywhere on it lifts the exercise, and a tap on its grip offers the same moves as a list. */
export const ExerciseRow = observer(function ExerciseRow({
  workout,
  entryId,
  name,
  summary,
}: ExerciseRowProps) {
  const styles = useStyles();
  const move = useMove();
  const navigator = useNavigator();
  const item = useMemo(() => ({ kind: 'exercise', workout, entryId }) as const, [workout, entryId]);
  const { ref, handle, isLifted } = useDraggable(item);

  async function moveTo(): Promise<void> {
    const to = await openOverlay<EntryDestination>((close) => (
      <MoveExerciseSheet name={name} from={item} onPick={close} />
    ));
    if (to) await move({ kind: 'exercise', from: item, to });
  }

  return (
    <Box ref={ref} style={[styles.row, isLifted && LIFTED_STYLE]}>
      <Tappable aria-label={`Move ${name} to…`} style={styles.grip} onPress={moveTo} {...handle}>
        <Grip />
      </Tappable>
      <Tappable style={styles.texts} onPress={() => navigator.navigate('Workout', workout)} {...handle}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="caption" tone="muted" tabular>
          {summary}
        </Text>
      </Tappable>
    </Box>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: INSET, borderTopWidth: 1, borderTopColor: colors.line },
  grip: {
    marginLeft: -INSET,
    width: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  name: { flexShrink: 1, fontSize: 15 },
}));
