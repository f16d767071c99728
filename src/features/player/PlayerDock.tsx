import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { Workout } from '@/domain/model';
import { describePlayer, describeStart } from '@/domain/player/describe';
import { Button, IconButton } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useStores } from '../useStores';
import { PlayerClock } from './PlayerClock';
import { PlayerControls } from './PlayerControls';
import { UnseenQuestion } from './UnseenQuestion';
import { useStop } from './useStop';

interface PlayerDockProps {
  workout: Workout;
  /** The exercise that is open. */
  entryId: string | undefined;
}

/** The player while it runs in this workout, and before that the button that starts it on timed work. */
export const PlayerDock = observer(function PlayerDock({ workout, entryId }: PlayerDockProps) {
  const { player, settings } = useStores();
  const stop = useStop(workout.id);
  const state = player.current?.workout.id === workout.id ? player.current.player : null;
  if (state?.askedAt) return <UnseenQuestion />;
  const view = state && describePlayer(state, workout.entries, player.rules, settings.current.unitSystem);

  if (!state || !view) {
    const step = player.startingStep(workout, entryId);
    return step ? (
      <Button
        large
        look="primary"
        icon={Play}
        label={describeStart(step)}
        onPress={() => player.start(workout, step.entry.id)}
      />
    ) : null;
  }

  return (
    <Stack role="region" aria-label="Player" gap="sm">
      <PlayerClock player={state} isWaiting={view.mode === 'wait'} notesAt={view.notesAt}>
        <Row gap="xs">
          <Stack grow aria-live="polite">
            <Text variant="heading" numberOfLines={1}>
              {view.title}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={view.mode === 'amrap' ? 3 : 1}>
              {view.detail || ' '}
            </Text>
          </Stack>
          <IconButton label="Stop" icon={X} tone="muted" onPress={stop} />
        </Row>
      </PlayerClock>
      <PlayerControls view={view} isPaused={state.pausedAt !== null} />
    </Stack>
  );
});
