import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Segmented } from '@/ui/fields/Segmented';
import { Icon } from '@/ui/Icon';
import { Divider } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { openOverlay } from '@/ui/overlay/overlays';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/tokens';
import { editExercise, ExerciseBrowser } from '../exercises';
import { useRoomFor } from '../paywall';
import { useNavigator } from '../routes';
import { useStores } from '../useStores';
import { TemplateBrowser } from './TemplateBrowser';
import { TemplatePreview } from './TemplatePreview';

const SEGMENTS = [
  { value: 'exercises', label: 'Exercises' },
  { value: 'templates', label: 'Workout templates' },
] as const;

export function LibraryScreen(): ReactElement {
  const { library } = useStores();
  const navigator = useNavigator();
  const roomFor = useRoomFor();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('exercises');

  async function newExercise(): Promise<void> {
    const saved = await editExercise(library.newExercise());
    if (saved) navigator.navigate('Exercise', { id: saved.id });
  }

  async function newTemplate(): Promise<void> {
    if (await roomFor('templates')) navigator.navigate('Template', {});
  }

  const manageLink = (
    <>
      <ListRow
        chevron
        title="Manage types & categories"
        leading={<Icon glyph={Tags} tone="muted" />}
        onPress={() => navigator.navigate('ManageKinds')}
      />
      <Divider />
    </>
  );

  return (
    <Screen
      title="Library"
      scroll={false}
      actions={
        segment === 'exercises' ? (
          <IconButton label="New exercise" icon={Plus} onPress={newExercise} />
        ) : (
          <IconButton label="New template" icon={Plus} onPress={newTemplate} />
        )
      }
    >
      <Box style={styles.segments}>
        <Segmented tabs label="Library" options={SEGMENTS} value={segment} onChange={setSegment} />
      </Box>
      {segment === 'exercises' ? (
        <ExerciseBrowser
          onCard
          header={manageLink}
          onPress={(id) => navigator.navigate('Exercise', { id })}
        />
      ) : (
        <TemplateBrowser
          onCard
          header={manageLink}
          onPress={(template) => openOverlay(() => <TemplatePreview template={template} />)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
