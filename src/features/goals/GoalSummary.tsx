import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { formatProgress } from '@/domain/goals/describe';
import { reaches, shareOf } from '@/domain/goals/metrics';
import type { Goal } from '@/domain/model';
import { Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useGoalScope } from './useGoalScope';

interface GoalSummaryProps {
  goal: Goal;
  value: number | null;
  detail: string;
}

/** A goal's title, figure and bar. */
export const GoalSummary = observer(function GoalSummary({ goal, value, detail }: GoalSummaryProps) {
  const { sport, colors } = useGoalScope(goal);
  const isReached = reaches(goal, value);
  return (
    <Stack gap="md">
      <Row gap="md">
        <SportBadge type={sport} solid={isReached} />
        <Stack grow>
          <Row wrap gap="xxs" style={styles.titleAndFigure}>
            <Text variant="strong" style={styles.title}>
              {goal.title}
            </Text>
            <Text variant="strong" tabular style={styles.figure}>
              {formatProgress(goal, value)}
            </Text>
          </Row>
          <Text variant="caption" tone={isReached ? 'success' : 'muted'}>
            {detail}
          </Text>
        </Stack>
      </Row>
      <ProgressBar fraction={shareOf(goal, value)} colors={colors} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  titleAndFigure: { justifyContent: 'space-between' },
  // Without a least width, a browser keeps the text as wide as its longest word.
  title: { flexShrink: 1, minWidth: 0, marginRight: space.sm },
  figure: { flexShrink: 1 },
});
