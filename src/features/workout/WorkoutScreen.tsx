import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { formatDate } from '@/domain/calendar';
import { nameSchema, notesSchema, type WorkoutStatus } from '@/domain/model';
import { joinDetails } from '@/domain/text';
import { workoutFromTemplate } from '@/domain/workout/workouts';
import { BelowTheFold } from '@/ui/belowTheFold';
import { Button, IconButton } from '@/ui/Button';
import { useProblems } from '@/ui/fields/NumberField';
import { ProblemsContext } from '@/ui/fields/problems';
import { SavedTextField } from '@/ui/fields/SavedTextField';
import { Card, Row } from '@/ui/layout';
import { Dock, Screen } from '@/ui/Screen';
import { DateField } from '../dates';
import { CategoryField, TypeField } from '../kindFields';
import { pickTemplate, useSaveAsTemplate } from '../library';
import { useNavigator, type ScreenProps } from '../routes';
import { useLeaveWhen, useProblemGuard } from '../useLeaveGuard';
import { useStores } from '../useStores';
import { ResultFields } from './ResultFields';
import { SortableEntries } from './SortableEntries';
import { useWorkoutActions } from './useWorkoutActions';
import { useWorkoutDraft } from './useWorkoutDraft';

const STATUSES: Record<WorkoutStatus, { label: string; start: string }> = {
  planned: { label: 'Planned', start: 'Start' },
  skipped: { label: 'Skipped', start: 'Start' },
  in_progress: { label: 'In progress', start: 'Resume' },
  completed: { label: 'Completed', start: 'Reopen' },
};

export const WorkoutScreen = observer(function WorkoutScreen({
  route,
}: Pick<ScreenProps<'Workout'>, 'route'>) {
  const { session, newId } = useStores();
  const { workout, isStored, isDeleted, isNamed, editor, save, rename, moveTo } = useWorkoutDraft(
    route.params,
  );
  const navigator = useNavigator();
  const actions = useWorkoutActions();
  const saveAsTemplate = useSaveAsTemplate();
  const problems = useProblems();
  const scrollRef = useAnimatedRef<ScrollView>();
  useProblemGuard(workout ? problems.first : null);
  useLeaveWhen(isDeleted);
  if (!workout) return null;

  const status = STATUSES[workout.status];
  const hasEntries = workout.entries.length > 0;

  async function fillFromTemplate(): Promise<void> {
    const template = await pickTemplate();
    if (!template) return;
    if (!isNamed) rename(template.name);
    save(({ id, date, name, notes }) => ({
      ...session.withLoads(workoutFromTemplate(template, date, newId)),
      id,
      name,
      notes: notes || template.notes,
    }));
  }

  return (
    <Screen
      title={route.params.id ? 'Workout' : 'New workout'}
      subtitle={joinDetails(formatDate(workout.date, 'weekdayAndDay'), isStored && status.label)}
      onBack={navigator.goBack}
      scrollRef={scrollRef}
      actions={
        isStored && (
          <IconButton label="Workout options" icon={Ellipsis} onPress={() => actions.showMenu(workout)} />
        )
      }
      footer={
        isStored && (
          <Dock>
            <Row>
              <Button
                large
                label="Save as template"
                disabled={!hasEntries}
                onPress={() => saveAsTemplate(workout)}
              />
              <Button
                large
                grow
                look={workout.status === 'completed' ? 'secondary' : 'primary'}
                label={status.start}
                icon={Play}
                disabled={problems.first !== null}
                onPress={() => actions.start(workout)}
              />
            </Row>
          </Dock>
        )
      }
    >
      <ProblemsContext value={problems.of}>
        <Card gap="md">
          <SavedTextField
            label="Name"
            placeholder={hasEntries ? workout.name : 'Leg day, Easy run…'}
            value={isNamed ? workout.name : ''}
            schema={nameSchema}
            onSave={rename}
          />
          <Row top wrap>
            <DateField grow label="Date" value={workout.date} onChange={moveTo} />
            <TypeField
              grow
              value={workout.typeId}
              onChange={(typeId) => save((current) => ({ ...current, typeId, typeChosen: true }))}
            />
          </Row>
        </Card>
        {workout.status === 'completed' && <ResultFields workout={workout} />}
        <SortableEntries
          editor={editor}
          entries={workout.entries}
          isCompleted={workout.status === 'completed'}
          scrollRef={scrollRef}
        />
        {!hasEntries && workout.status === 'planned' && (
          <Button large label="Use a template" icon={BookOpen} onPress={fillFromTemplate} />
        )}
        <BelowTheFold>
          <Card gap="md">
            <SavedTextField
              multiline
              label="Notes"
              value={workout.notes}
              schema={notesSchema}
              onSave={(notes) => save((current) => ({ ...current, notes }))}
            />
            <CategoryField
              value={workout.categoryId}
              onChange={(categoryId) => save((current) => ({ ...current, categoryId }))}
            />
          </Card>
        </BelowTheFold>
      </ProblemsContext>
    </Screen>
  );
});
