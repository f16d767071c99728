import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { memo, useCallback, useEffect, useState } from 'react';
import { notesSchema, type Workout } from '@/domain/model';
import { focusOf } from '@/domain/session/focus';
import { describeProgress } from '@/domain/workout/describe';
import { allSets } from '@/domain/workout/entries';
import { useKeepAwake } from '@/platform/keepAwake';
import { BelowTheFold, useHasPainted } from '@/ui/belowTheFold';
import { Button } from '@/ui/Button';
import { useProblems } from '@/ui/fields/NumberField';
import { ProblemsContext } from '@/ui/fields/problems';
import { SavedTextField } from '@/ui/fields/SavedTextField';
import { Row, Stack } from '@/ui/layout';
import { Dock, Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { AddExerciseButton, EntryCard, useWorkoutEditor } from '../entries';
import { PlayerDock } from '../player';
import { useNavigator, type ScreenProps } from '../routes';
import { useLeaveWhen, useProblemGuard } from '../useLeaveGuard';
import { useStores } from '../useStores';
import { useWorkoutActions } from '../workout';
import { AlertsOffer } from './AlertsOffer';
import { Elapsed } from './clocks';
import { RestBanner, hasRestBanner } from './RestAlerts';
import { RestBar } from './RestBar';
import { useFinish } from './useFinish';

/** The open card, and as many after it as reach the foot of a phone. */
const SCREENFUL = 3;

const SessionDock = observer(function SessionDock({
  workout,
  entryId,
}: {
  workout: Workout;
  entryId: string | undefined;
}) {
  const stores = useStores();
  const { timer } = stores.rest;
  const hasPlayer =
    stores.player.current?.workout.id === workout.id ||
    stores.player.startingStep(workout, entryId) !== undefined;
  if (!timer && !hasPlayer && !hasRestBanner(stores)) return null;
  return (
    <Dock>
      <RestBanner />
      {timer ? <RestBar timer={timer} /> : <PlayerDock workout={workout} entryId={entryId} />}
    </Dock>
  );
});

/** What sits under the exercises. It takes the notes alone, so that a tick does not redraw it. */
const WorkoutExtras = memo(function WorkoutExtras({ id, notes }: Pick<Workout, 'id' | 'notes'>) {
  const { workouts } = useStores();
  const actions = useWorkoutActions();
  const withWorkout = (act: (workout: Workout) => unknown) => (): unknown => {
    const workout = workouts.get(id);
    return workout && act(workout);
  };
  return (
    <>
      <SavedTextField
        bare
        multiline
        label="Notes"
        placeholder="Notes on this workout"
        value={notes}
        schema={notesSchema}
        onSave={(text) => workouts.update(id, (workout) => ({ ...workout, notes: text }))}
      />
      <Row>
        <Button grow look="plain" label="Edit details" icon={Pencil} onPress={withWorkout(actions.open)} />
        <Button grow look="plain" label="More" icon={Ellipsis} onPress={withWorkout(actions.showMenu)} />
      </Row>
    </>
  );
});

export const SessionScreen = observer(function SessionScreen({
  route,
}: Pick<ScreenProps<'Session'>, 'route'>) {
  const { id } = route.params;
  const { workouts, player, week } = useStores();
  const navigator = useNavigator();
  const workout = workouts.get(id);
  const isLive = workout?.status === 'in_progress';
  const editor = useWorkoutEditor(id, true);
  const problems = useProblems();
  const finish = useFinish(id);
  const shownCount = useHasPainted() ? Infinity : SCREENFUL;
  useKeepAwake(isLive);
  useProblemGuard(isLive ? problems.first : null);
  useLeaveWhen(!isLive);
  const date = workout?.date;
  useEffect(() => {
    if (date) week.hold(date);
    return () => week.release();
  }, [week, date]);

  // An exercise that the user opens stays open until the next tick, which hands the lead back to the workout.
  const [picked, setPicked] = useState<{ entryId: string; doneCount: number }>();
  const countDone = useCallback(() => allSets(editor.entries()).filter((set) => set.done).length, [editor]);
  const open = useCallback((entryId: string) => setPicked({ entryId, doneCount: countDone() }), [countDone]);
  if (!workout) return null;

  const pickedId = picked && picked.doneCount >= countDone() ? picked.entryId : undefined;
  const played = player.current?.workout.id === id ? player.current.step : undefined;
  const focus = focusOf(workout.entries, pickedId, played);
  const focusIndex = Math.max(
    0,
    workout.entries.findIndex((entry) => entry.id === focus.entryId),
  );
  const refuse = (): void => showToast({ title: 'One field is not saved', message: problems.first ?? '' });
  return (
    <Screen
      title={workout.name}
      subtitle={
        <>
          <Elapsed workout={workout} /> · {describeProgress(workout)}
        </>
      }
      backIcon={ChevronDown}
      onBack={navigator.goBack}
      actions={
        <Button
          leavesScreen
          label="Finish"
          look={focus.isAllDone ? 'primary' : 'secondary'}
          onPress={problems.first ? refuse : finish}
        />
      }
      footer={<SessionDock workout={workout} entryId={focus.entryId} />}
    >
      <ProblemsContext value={problems.of}>
        <AlertsOffer />
        <Stack gap="sm">
          {workout.entries.slice(0, focusIndex + shownCount).map((entry) => (
            <EntryCard
              key={entry.id}
              isLive
              editor={editor}
              entry={entry}
              isOpen={entry.id === focus.entryId}
              nextSetId={entry.id === focus.entryId ? focus.setId : undefined}
              onOpen={open}
            />
          ))}
        </Stack>
        <BelowTheFold>
          <AddExerciseButton editor={editor} onAdded={open} />
          <WorkoutExtras id={id} notes={workout.notes} />
        </BelowTheFold>
      </ProblemsContext>
    </Screen>
  );
});
