import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { IsoDate } from '@/domain/model';
import { describeHint } from '@/domain/planning/hints';
import { countOf } from '@/domain/text';
import { PlanningStore } from '@/state/planning/PlanningStore';
import type { Stores } from '@/state/Stores';
import { Button, IconButton } from '@/ui/Button';
import { Divider, Row, Stack } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { Heading, Text } from '@/ui/Text';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { useApply } from './useApply';
import { WorkoutList } from './WorkoutList';

const HintsSheet = observer(function HintsSheet({
  planning,
  firstDay,
}: {
  planning: PlanningStore;
  firstDay: IsoDate;
}) {
  const stores = useStores();
  const apply = useApply();
  const offerUndo = useUndo();
  const hints = stores.hints.inWeek(firstDay);
  if (hints.length === 0) {
    return (
      <Sheet title="Hints">
        <EmptyState
          icon={CircleCheck}
          title="Nothing to tidy"
          message="A hint shows when heavy legs crowd a hard or long run or ride, or when a run jumps in distance."
        />
      </Sheet>
    );
  }

  const { moves, cleared } = planning.tidy(firstDay);
  const tidy = (): Promise<void> => apply(`Moved ${countOf(moves.length, 'workout')}`, planning.move(moves));
  const share =
    cleared < hints.length ? `${cleared} of ${hints.length} hints` : cleared > 1 ? 'them all' : 'it';
  return (
    <Sheet
      title="Hints"
      subtitle="Only suggestions. You can turn them off in Settings."
      footer={moves.length > 0 && <Button large look="primary" label="Tidy my week" onPress={tidy} />}
    >
      {hints.map((hint) => {
        const { title, finding, reason } = describeHint(hint, stores.settings.units.distance);
        return (
          <Row key={hint.id} gap="xxs">
            <Stack grow gap="xxs">
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{finding}</Text>
              <Text variant="caption" tone="muted">
                {reason}
              </Text>
            </Stack>
            <IconButton
              label={`Dismiss hint: ${title}`}
              icon={X}
              tone="muted"
              onPress={() => offerUndo('Hint dismissed', stores.hints.dismiss(hint))}
            />
          </Row>
        );
      })}
      <Divider />
      {moves.length > 0 ? (
        <>
          <Heading>{`${moves.length === 1 ? 'One move clears' : `${moves.length} moves clear`} ${share}`}</Heading>
          <WorkoutList items={moves} />
        </>
      ) : (
        <Text variant="caption" tone="muted">
          No move helps without touching a rest day, a past day or a pinned workout. You could make a workout
          lighter or shorter, or keep the week as it is.
        </Text>
      )}
    </Sheet>
  );
});

export async function openHints(stores: Stores, firstDay: IsoDate): Promise<void> {
  await stores.hints.load(firstDay);
  await openOverlay(() => <HintsSheet planning={new PlanningStore(stores)} firstDay={firstDay} />);
}
