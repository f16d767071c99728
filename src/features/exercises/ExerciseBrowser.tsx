import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import type { Filter } from '@/domain/library/browse';
import { withTypeFollowed } from '@/domain/library/exerciseDraft';
import { createExerciseSearch } from '@/domain/library/exerciseSearch';
import { describeExercise } from '@/domain/library/labels';
import { exerciseSections } from '@/domain/library/sections';
import { STAPLE_IDS } from '@/domain/library/staples';
import type { Exercise } from '@/domain/model';
import { joinDetails } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Browser, BrowserRow } from '../browse';
import { useStores } from '../useStores';
import { openExerciseEditor } from './ExerciseEditor';

interface ExerciseBrowserProps {
  /** Called for an exercise that is tapped, or made from what was typed. */
  onPress: (id: string) => unknown;
  /** Turns the rows into checkboxes. */
  checkedIds?: readonly string[];
  chips?: ReactNode;
  header?: ReactElement;
  onCard?: boolean;
}

export const ExerciseBrowser = observer(function ExerciseBrowser({
  onPress,
  checkedIds,
  ...frame
}: ExerciseBrowserProps) {
  const { catalog, library } = useStores();
  const recent = library.recentExerciseIds;

  function renderItem(exercise: Exercise): ReactElement {
    const { id, typeId, categoryId, isBuiltIn } = exercise;
    const details = describeExercise(exercise, catalog.type(typeId).name, catalog.category(categoryId)?.name);
    return (
      <BrowserRow
        item={exercise}
        details={joinDetails(details, !isBuiltIn && 'Your own')}
        isChecked={checkedIds?.includes(id)}
        onPress={() => onPress(id)}
      />
    );
  }

  function renderOffer(name: string, { typeId, categoryId }: Filter, hasResults: boolean): ReactNode {
    if (library.hasExerciseNamed(name)) return null;
    async function create(): Promise<void> {
      const draft = library.newExercise({ name, categoryId });
      const saved = await openExerciseEditor(
        withTypeFollowed(draft, typeId ?? draft.typeId, catalog.exercises),
      );
      if (saved) onPress(saved.id);
    }
    return (
      <Button
        label={`Create “${name}”`}
        icon={Plus}
        look={hasResults ? 'plain' : 'primary'}
        onPress={create}
      />
    );
  }

  return (
    <Browser
      {...frame}
      noun="exercises"
      items={catalog.exercises}
      createSearch={createExerciseSearch}
      preferred={{ recent, common: STAPLE_IDS }}
      sectionsOf={(exercises, isFiltered) => exerciseSections(exercises, recent, isFiltered)}
      renderItem={renderItem}
      renderOffer={renderOffer}
    />
  );
});
