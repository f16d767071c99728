import { observer } from 'mobx-react-lite';
import { formatDuration } from '@/domain/duration';
import { EQUIPMENT_LABELS, MEASURE_LABELS, MUSCLE_LABELS } from '@/domain/library/labels';
import type { Exercise } from '@/domain/model';
import { joinDetails } from '@/domain/text';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { SportBadge } from '@/ui/sport';
import { Text } from '@/ui/Text';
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

/** What an exercise is, and how the user has set it up. */
export const ExerciseAbout = observer(function ExerciseAbout({ exercise }: { exercise: Exercise }) {
  const { catalog, settings } = useStores();
  const { typeId, measure, equipment, muscles = [], cue, aliases = [], notes } = exercise;
  const equipmentLabel =
    equipment && equipment !== 'other' && equipment !== 'none' && EQUIPMENT_LABELS[equipment];
  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <SportBadge type={catalog.type(typeId)} />
          <Stack grow>
            <Text variant="strong">
              {muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ') || exercise.name}
            </Text>
            <Text variant="caption" tone="muted">
              {joinDetails(equipmentLabel, MEASURE_LABELS[measure])}
            </Text>
          </Stack>
        </Row>
        {cue ? <Text>{cue}</Text> : null}
        {aliases.length > 0 && (
          <Text variant="caption" tone="muted">
            Also found under {aliases.slice(0, 3).join(', ')}
          </Text>
        )}
      </Card>
      <Card rows>
        <ListRow
          chevron
          title="Units, rest and notes"
          subtitle={describePreferences(exercise, settings.current.defaultRestSec)}
          onPress={() => editPreferences(exercise)}
        />
        {notes ? (
          <>
            <Divider />
            <ListRow title={notes} />
          </>
        ) : null}
      </Card>
    </>
  );
});
