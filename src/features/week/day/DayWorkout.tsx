import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { capitalize } from 'remeda';
import type { Workout } from '@/domain/model';
import { describeLogged } from '@/domain/recap/logDone';
import { withUnitsAttached } from '@/domain/text';
import { nextStepFor, standingOf, type Standing } from '@/domain/week/standing';
import { describeEntry, describeWorkout } from '@/domain/workout/describe';
import { Button, IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Row, Stack } from '@/ui/layout';
import { SportBadge } from '@/ui/sport';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space, TOUCH_SIZE, type Colors } from '@/ui/tokens';
import { useLogAsDone } from '../../recap';
import { useStores } from '../../useStores';
import { useWorkoutActions } from '../../workout';
import { LIFTED_STYLE, useDraggable } from '../drag/places';
import { useWeekLayout } from '../useWeekLayout';
import { ExerciseRow } from './ExerciseRow';

const TONES: Partial<Record<Standing, keyof Colors>> = {
  done: 'success',
  missed: 'warning',
  skipped: 'muted',
};

/** With less room than this for text, the next step takes a row of its own. */
const STACKED_BELOW = 300;

const NextStepButton = observer(function NextStepButton({ workout }: { workout: Workout }) {
  const { catalog, clock, week } = useStores();
  const { start } = useWorkoutActions();
  const logAsDone = useLogAsDone();
  const step = nextStepFor(workout, week.day(workout.date) ?? [], clock.today, catalog.exercise);
  if (!step) return null;
  if (step === 'log') return <Button label="Log as done" onPress={() => logAsDone(workout)} />;
  return (
    <Button
      label={capitalize(step)}
      icon={Play}
      look={step === 'resume' || workout.date === clock.today ? 'primary' : 'secondary'}
      onPress={() => start(workout)}
    />
  );
});

/** A workout of the selected day, opened to show its exercises. */
export const DayWorkout = observer(function DayWorkout({ workout }: { workout: Workout }) {
  const styles = useStyles();
  const { catalog, clock, settings } = useStores();
  const { open, showMenu } = useWorkoutActions();
  const { isCramped, textRoom } = useWeekLayout();
  const isStacked = textRoom < STACKED_BELOW;
  // It outlasts an edit to the workout, so that only the rows whose words change are redrawn.
  const workoutRef = useMemo(() => ({ id: workout.id, date: workout.date }), [workout.id, workout.date]);
  const { ref, handle, isLifted } = useDraggable(
    useMemo(() => ({ kind: 'workout', workout: workoutRef }), [workoutRef]),
  );
  const standing = standingOf(workout, clock.today);
  const describe = workout.status === 'completed' ? describeLogged : describeEntry;
  const tone = TONES[standing];
  const hasNextStep = workout.status === 'planned' || workout.status === 'in_progress';

  return (
    <Box ref={ref} role="group" aria-label={workout.name} style={[styles.card, isLifted && LIFTED_STYLE]}>
      <Row gap="xxs" style={styles.header}>
        <Tappable style={styles.title} onPress={() => open(workout)} {...handle}>
          {!(isCramped && hasNextStep) && (
            <SportBadge type={catalog.type(workout.typeId)} solid={standing === 'done'} />
          )}
          <Stack grow>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {workout.name}
            </Text>
            <Text variant="caption" tone="muted" style={styles.details}>
              {tone && (
                <Text variant="label" tone={tone} style={styles.details}>
                  {capitalize(standing)}
                  {' · '}
                </Text>
              )}
              {withUnitsAttached(describeWorkout(workout, catalog.exercise, settings.current.unitSystem))}
            </Text>
          </Stack>
        </Tappable>
        {!isStacked && <NextStepButton workout={workout} />}
        <IconButton
          label={`Actions for ${workout.name}`}
          icon={Ellipsis}
          tone="muted"
          onPress={() => showMenu(workout)}
        />
      </Row>
      {isStacked && hasNextStep && (
        <Box style={styles.stackedStep}>
          <NextStepButton workout={workout} />
        </Box>
      )}
      {workout.entries.map((entry, position) => {
        const exercise = catalog.exercise(entry.exerciseId);
        return (
          <ExerciseRow
            key={position}
            workout={workoutRef}
            entryId={entry.id}
            name={exercise.name}
            summary={describe(entry, exercise, settings.current.unitSystem)}
          />
        );
      })}
    </Box>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, paddingVertical: space.xxs },
  header: { paddingLeft: 14, paddingVertical: space.md },
  title: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { marginRight: space.xs },
  details: { fontSize: 13 },
  stackedStep: { paddingHorizontal: 14, paddingBottom: space.md },
}));
