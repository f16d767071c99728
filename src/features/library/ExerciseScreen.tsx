import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { joinDetails } from '@/domain/text';
import { Button, IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Screen } from '@/ui/Screen';
import { editExercise } from '../exercises';
import { ExerciseHistory } from '../progress';
import type { ScreenProps } from '../routes';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { ExerciseAbout } from './ExerciseAbout';

export const ExerciseScreen = observer(function ExerciseScreen({
  navigation,
  route,
}: ScreenProps<'Exercise'>) {
  const { catalog, library } = useStores();
  const offerUndo = useUndo();
  const exercise = catalog.exercise(route.params.id);
  const { id, name, typeId, categoryId, isBuiltIn, archived } = exercise;
  const isEditable = !isBuiltIn && !archived;

  async function duplicate(): Promise<void> {
    const copy = await editExercise(library.copyOfExercise(exercise));
    if (copy) navigation.setParams({ id: copy.id });
  }

  async function remove(): Promise<void> {
    navigation.goBack();
    const commit = await library.deleteExercise(id);
    offerUndo(
      catalog.exercise(id).archived ? `Deleted ${name}. Its history stays.` : `Deleted ${name}`,
      commit,
    );
  }

  return (
    <Screen
      title={name}
      subtitle={joinDetails(
        catalog.type(typeId).name,
        catalog.category(categoryId)?.name,
        isBuiltIn ? 'Built in' : 'Your own',
      )}
      onBack={navigation.goBack}
      actions={<IconButton label="Duplicate" icon={Copy} onPress={duplicate} />}
    >
      {archived && (
        <Banner title="Deleted from your library" message="It stays in the workouts that have it." />
      )}
      <ExerciseAbout exercise={exercise} />
      {isEditable && (
        <Row>
          <Button label="Edit" grow onPress={() => editExercise(exercise)} />
          <Button look="danger" label="Delete" grow onPress={remove} />
        </Row>
      )}
      <ExerciseHistory key={id} exerciseId={id} />
    </Screen>
  );
});
