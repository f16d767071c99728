import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { MUSCLE_LABELS } from '@/domain/library/labels';
import { roundTo } from '@/domain/units';
import type { ProgressStore } from '@/state/ProgressStore';
import { Card, Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Heading, Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export const MusclesCard = observer(function MusclesCard({ progress }: { progress: ProgressStore }) {
  const { sports } = useTheme();
  const { muscles } = progress;
  const most = muscles[0]?.sets;
  if (!most) return null;
  return (
    <Card gap="sm">
      <Stack>
        <Heading>Sets per muscle</Heading>
        <Text variant="caption" tone="muted">
          Working sets a week. A muscle that assists gets half a set.
        </Text>
      </Stack>
      {muscles.map(({ muscle, sets }) => (
        <Row key={muscle} accessible>
          <Text variant="caption" style={styles.name}>
            {MUSCLE_LABELS[muscle]}
          </Text>
          <Stack grow>
            <ProgressBar fraction={sets / most} colors={sports.violet} />
          </Stack>
          <Text variant="label" tabular style={styles.sets}>
            {roundTo(progress.perWeek(sets), 0.1) || '<0.1'}
          </Text>
        </Row>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({ name: { width: '32%' }, sets: { minWidth: 34, textAlign: 'right' } });
