import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import type { Workout } from '@/domain/model';
import { figuresOf } from '@/domain/recap/figures';
import { recordsSetIn } from '@/domain/recap/records';
import type { ExerciseSummaries } from '@/domain/summary/exerciseSummaries';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Card, Row, Stack } from '@/ui/layout';
import { useReveal } from '@/ui/reveal';
import { SportBadge } from '@/ui/sport';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { EffortScale } from '../EffortScale';
import { GoalMoveRow } from '../goals';
import { useStores } from '../useStores';
import { MoveToToday } from './MoveToToday';

interface SummaryProps {
  workout: Workout;
  bestsBefore: ExerciseSummaries;
}

export const Summary = observer(function Summary({ workout, bestsBefore }: SummaryProps) {
  const { catalog, goals, recap, settings } = useStores();
  const essentials = useReveal(true);
  const { unitSystem } = settings.current;
  const figures = figuresOf(workout, catalog.exercise, unitSystem);
  return (
    <Card role="region" aria-label="Workout summary" gap="md">
      <Box ref={essentials} style={styles.essentials}>
        <Row gap="md">
          <SportBadge type={catalog.type(workout.typeId)} solid />
          <Stack grow>
            <Heading numberOfLines={2}>{workout.name} done</Heading>
          </Stack>
          <IconButton label="Dismiss summary" icon={X} tone="muted" onPress={() => recap.dismiss()} />
        </Row>
        {figures.length > 0 && (
          <Row wrap style={styles.figures}>
            {figures.map(({ label, value, planned }) => (
              <Stack key={label} accessible style={styles.figure}>
                <Text variant="small" tone="muted">
                  {label}
                </Text>
                <Text variant="figure">{value}</Text>
                {planned ? (
                  <Text variant="small" tone="muted">
                    {planned} planned
                  </Text>
                ) : null}
              </Stack>
            ))}
          </Row>
        )}
        <MoveToToday workout={workout} />
        <EffortScale value={workout.effort} onChange={(effort) => recap.rate(workout.id, effort)} />
      </Box>
      {recordsSetIn(workout, bestsBefore, catalog.exercise, unitSystem).map(({ exercise, label, value }) => (
        <Row key={exercise}>
          <Icon glyph={Trophy} size={18} tone="warning" />
          <Stack grow>
            <Text variant="label">{exercise} record</Text>
            <Text variant="small" tone="muted">
              {label}
            </Text>
          </Stack>
          <Text variant="strong">{value}</Text>
        </Row>
      ))}
      {goals.movesBy(workout).map((move) => (
        <GoalMoveRow key={move.goal.id} move={move} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  essentials: { gap: space.md },
  figures: { alignItems: 'flex-start', columnGap: space.lg },
  figure: { flexGrow: 1 },
});
