import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { DEFAULT_TYPE_ID } from '@/domain/library/builtIn';
import { notesSchema, type WorkoutTemplate } from '@/domain/model';
import { Button } from '@/ui/Button';
import { useProblems } from '@/ui/fields/NumberField';
import { ProblemsContext } from '@/ui/fields/problems';
import { SavedTextField } from '@/ui/fields/SavedTextField';
import { TextField } from '@/ui/fields/TextField';
import { Card, Row } from '@/ui/layout';
import { Dock, Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import type { EntriesEditor } from '../entries';
import { CategoryField, TypeField } from '../kindFields';
import { useRoomFor } from '../paywall';
import type { ScreenProps } from '../routes';
import { useDiscardGuard, useLeaveWhen } from '../useLeaveGuard';
import { useStores } from '../useStores';
import { SortableEntries } from './SortableEntries';

const BLANK = { name: '', typeId: DEFAULT_TYPE_ID, categoryId: null, notes: '', entries: [] };

/** Unlike a workout, a template is saved by a button: it needs a name of its own, and a place in the free tier. */
export const TemplateScreen = observer(function TemplateScreen({
  navigation,
  route,
}: ScreenProps<'Template'>) {
  const { db, library, catalog } = useStores();
  const hasRoomFor = useRoomFor();
  const problems = useProblems();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [existing] = useState(() => db.get('templates').find(({ id }) => id === route.params.id));
  const [initial] = useState<WorkoutTemplate>(() => existing ?? { ...BLANK, ...library.stamp() });
  const [draft] = useState(() => observable.box(initial, { deep: false }));
  const [stage, setStage] = useState<'editing' | 'refused' | 'saved'>('editing');
  const template = draft.get();
  useDiscardGuard(stage !== 'saved' && template !== initial);
  useLeaveWhen(stage === 'saved');

  const { edit, editor } = useMemo(() => {
    const editValues = (values: Partial<WorkoutTemplate>): undefined =>
      void runInAction(() => draft.set({ ...draft.get(), ...values }));
    const change: EntriesEditor['change'] = (update) => {
      const before = draft.get();
      const entries = update(before.entries);
      const [first] = entries;
      const takesType = first && before.entries.length === 0 && before.typeId === DEFAULT_TYPE_ID;
      return editValues({ entries, ...(takesType && { typeId: catalog.exercise(first.exerciseId).typeId }) });
    };
    return { edit: editValues, editor: { entries: () => draft.get().entries, change } };
  }, [draft, catalog]);

  const nameProblem = library.problemWithName('templates', template);

  async function save(): Promise<void> {
    if (nameProblem) {
      scrollRef.current?.scrollTo({ y: 0 });
      return setStage('refused');
    }
    if (!existing && !(await hasRoomFor('templates'))) return undefined;
    library.saveTemplate(template);
    showToast({ title: 'Template saved' });
    return setStage('saved');
  }

  return (
    <Screen
      title={existing ? 'Edit template' : 'New template'}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <Dock>
          <Button large look="primary" label="Save" disabled={problems.first !== null} onPress={save} />
        </Dock>
      }
    >
      <ProblemsContext value={problems.of}>
        <Card gap="md">
          <TextField
            label="Name"
            value={template.name}
            error={stage === 'refused' || template.name !== initial.name ? nameProblem : null}
            onChangeText={(name) => edit({ name })}
          />
          <Row top wrap>
            <TypeField grow value={template.typeId} onChange={(typeId) => edit({ typeId })} />
            <CategoryField grow value={template.categoryId} onChange={(categoryId) => edit({ categoryId })} />
          </Row>
        </Card>
        <SortableEntries editor={editor} entries={template.entries} scrollRef={scrollRef} />
        <Card>
          <SavedTextField
            multiline
            label="Notes"
            value={template.notes}
            schema={notesSchema}
            onSave={(notes) => edit({ notes })}
          />
        </Card>
      </ProblemsContext>
    </Screen>
  );
});
