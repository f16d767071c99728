import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import type { WorkoutTemplate } from '@/domain/model';
import { blocksOf, type Block } from '@/domain/session/order';
import { joinDetails } from '@/domain/text';
import { describeEntry, describeWorkout } from '@/domain/workout/describe';
import { describeGroup } from '@/domain/workout/groups';
import { Button, IconButton } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { Divided } from '@/ui/ListRow';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { useTemplateActions } from './useTemplateActions';

const BlockLines = observer(function BlockLines({ block }: { block: Block }) {
  const { catalog, settings } = useStores();
  const styles = useStyles();
  const { group } = block[0];
  return (
    <Stack gap="sm" style={[styles.block, group && styles.group]}>
      {group && (
        <Text variant="label" tone="muted">
          {describeGroup(group)}
        </Text>
      )}
      {block.map((entry) => {
        const exercise = catalog.exercise(entry.exerciseId);
        return (
          <Row key={entry.id} wrap style={styles.line}>
            <Text style={styles.name}>{exercise.name}</Text>
            <Text variant="caption" tone="muted" tabular>
              {describeEntry(entry, exercise, settings.current.unitSystem)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
});

export const TemplatePreview = observer(function TemplatePreview({
  template,
}: {
  template: WorkoutTemplate;
}) {
  const { catalog, settings } = useStores();
  const { plan, edit, duplicate, remove } = useTemplateActions(template);
  const size = describeWorkout(template, catalog.exercise, settings.current.unitSystem);
  return (
    <Sheet
      title={template.name}
      subtitle={joinDetails(catalog.type(template.typeId).name, size)}
      actions={
        !template.isBuiltIn && (
          <IconButton label="Delete template" icon={Trash} tone="muted" onPress={remove} />
        )
      }
      footer={
        <>
          <Row>
            {!template.isBuiltIn && <Button grow label="Edit" icon={Pencil} onPress={edit} />}
            <Button grow label="Duplicate" icon={Copy} onPress={duplicate} />
          </Row>
          <Button large look="primary" label="Plan on a date" icon={CalendarPlus} onPress={plan} />
        </>
      }
    >
      {template.notes ? <Text>{template.notes}</Text> : null}
      <Divided>
        {blocksOf(template.entries).map((block) => (
          <BlockLines key={block[0].id} block={block} />
        ))}
      </Divided>
    </Sheet>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  block: { marginVertical: space.md },
  group: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.line },
  line: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
}));
