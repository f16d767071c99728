import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { formatDuration } from '@/domain/duration';
import { equipmentLabelOf, MEASURE_LABELS, MUSCLE_LABELS } from '@/domain/library/labels';
import type { Exercise } from '@/domain/model';
import { joinDetails } from '@/domain/text';
import { Card, Row, Stack } from '@/ui/layout';
import { Divided, ListRow } from '@/ui/ListRow';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { editPreferences } from '../exercises';
import { useStores } from '../useStores';

const UNIT_LABELS = { inherit: 'Units as the app', metric: 'Metric', imperial: 'Imperial' };

function describePreferences({ unitOverride, defaultRestSec }: Exercise, appRestSec: number): string {
  const restSec = defaultRestSec ?? appRestSec;
  return joinDetails(
    UNIT_LABELS[unitOverride],
    restSec > 0 ? `${formatDuration(restSec)} rest` : 'No rest timer',
  );
}

/** What an exercise is, and how the user has set it up. Once it has a history, that matters more than its other names. */
export const ExerciseAbout = observer(function ExerciseAbout({ exercise }: { exercise: Exercise }) {
  const { catalog, db, settings } = useStores();
  const { id, typeId, measure, muscles = [], cue, aliases = [], notes } = exercise;
  const isTrained = id in db.exerciseSummaries;
  return (
    <Card rows>
      <Divided>
        <Stack gap="sm" style={styles.about}>
          <Row gap="md">
            <SportBadge type={catalog.type(typeId)} />
            <Stack grow>
              <Text variant="strong">
                {muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ') || exercise.name}
              </Text>
              <Text variant="caption" tone="muted">
                {joinDetails(equipmentLabelOf(exercise), MEASURE_LABELS[measure])}
              </Text>
            </Stack>
          </Row>
          {cue ? <Text>{cue}</Text> : null}
          {aliases.length > 0 && !isTrained && (
            <Text variant="caption" tone="muted">
              Also found under {aliases.slice(0, 3).join(', ')}
            </Text>
          )}
        </Stack>
        <ListRow
          chevron
          title="Units, rest and notes"
          subtitle={describePreferences(exercise, settings.current.defaultRestSec)}
          onPress={() => editPreferences(exercise)}
        />
        {notes ? <ListRow title={notes} /> : null}
      </Divided>
    </Card>
  );
});

const styles = StyleSheet.create({ about: { paddingVertical: space.md } });
