import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { WorkoutRef } from '@/domain/model';
import type { EntryDestination } from '@/domain/week/moveExercise';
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
    <View ref={ref} collapsable={false} style={[styles.row, isLifted && LIFTED_STYLE]}>
      <View style={styles.rule} />
      <Tappable aria-label={`Move ${name} to…`} style={styles.grip} onPress={moveTo} {...handle}>
        <Grip />
      </Tappable>
      <Tappable style={styles.texts} onPress={() => navigator.navigate('Workout', workout)} {...handle}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="caption" tone="muted" tabular>
          {summary}
        </Text>
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingRight: 14 },
  rule: { position: 'absolute', top: 0, left: 14, right: 14, height: 1, backgroundColor: colors.line },
  grip: { width: TOUCH_SIZE, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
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
